import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { AudioManager } from 'react-native-audio-api';

import { setPreferredBuffer } from '../../../quartal-io/deviceAudio';

const DEFAULT_BUFFER_FRAMES = 256;

const AUDIO_MODE = {
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
  // An Inter-App Audio host takes our sound while it is in front.
  shouldPlayInBackground: true,
};

// Android reports interruptions only to an app that holds audio focus. This kind stops no other app.
const MILDEST_FOCUS = 'gainTransientMayDuck';

/** The system's audio session. expo-audio owns it, and the audio library is told to keep off. */
export function createSystemSession() {
  let hasCategory = false;

  return {
    async activate(bufferFrames) {
      // Only once: on Android it also turns the speakerphone on, which would disturb a call.
      if (!hasCategory) {
        AudioManager.disableSessionManagement();
        await setAudioModeAsync(AUDIO_MODE);
        hasCategory = true;
      }
      setPreferredBuffer(bufferFrames || DEFAULT_BUFFER_FRAMES);
      AudioManager.observeAudioInterruptions(MILDEST_FOCUS);
      await setIsAudioActiveAsync(true);
    },

    async deactivate() {
      AudioManager.observeAudioInterruptions(false);
      await setIsAudioActiveAsync(false);
    },
  };
}
