import Button from '../../../components/controls/Button';
import { useAudio, useStoreValue } from '../../../contexts';
import AudioSetting from './AudioSetting';
import Reading from './Reading';

const STATUS_WORDS = {
  locked: { value: 'Waiting', note: 'A browser starts the sound after the first tap.' },
  interrupted: { value: 'Interrupted', note: 'A call or another app has taken the sound.' },
  suspended: { value: 'Off', note: 'The built-in sound is turned off on the MIDI tab.' },
  failed: { value: 'Stopped', alarming: true },
};

const describeBuffer = (frames, sampleRate) =>
  frames ? `${frames} frames, ${((1000 * frames) / sampleRate).toFixed(1)} ms` : 'Not reported';

/** What the device really gives, and why it is silent when it is. */
export default function OutputInfo() {
  const audio = useAudio();
  const { status, problem, sampleRate, bufferFrames, canChooseBuffer } = useStoreValue(audio);
  return (
    <>
      {status in STATUS_WORDS && (
        <Reading label="Sound" testID="audio-status" note={problem} {...STATUS_WORDS[status]} />
      )}
      {['failed', 'interrupted'].includes(status) && (
        <Button title="Start the sound" testID="restart-audio" onPress={audio.wake} />
      )}
      {sampleRate > 0 && (
        <>
          <Reading label="Sample rate" testID="sample-rate" value={`${sampleRate / 1000} kHz`} />
          <Reading
            label="Buffer in use"
            testID="buffer-in-use"
            value={describeBuffer(bufferFrames, sampleRate)}
          />
        </>
      )}
      {canChooseBuffer && <AudioSetting name="bufferFrames" />}
    </>
  );
}
