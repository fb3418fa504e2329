import FieldControl from '../../../components/controls/FieldControl';
import { AUDIO_SETTINGS } from '../../../constants/audioSettings';
import { useAudio, useStoreValue } from '../../../contexts';

export default function AudioSetting({ name }) {
  const audio = useAudio();
  const value = useStoreValue(audio, (state) => state.settings[name]);
  return (
    <FieldControl
      explained
      field={AUDIO_SETTINGS[name]}
      value={value}
      onChange={(next) => audio.setSetting(name, next)}
    />
  );
}
