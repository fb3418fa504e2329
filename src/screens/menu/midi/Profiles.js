import Choice from '../../../components/controls/Choice';
import Label from '../../../components/Label';
import { MIDI_PROFILES } from '../../../constants/midiConfig';
import { useMidi, useStoreValue } from '../../../contexts';
import { profileOf } from '../../../services/midi/config';

const OPTIONS = MIDI_PROFILES.map(({ id, label }) => ({ value: id, label }));

export default function Profiles() {
  const midi = useMidi();
  const profile = useStoreValue(midi, ({ config }) => profileOf(config));
  return (
    <>
      <Choice
        label="Kind of synth"
        testID="midi-profile"
        options={OPTIONS}
        perRow={2}
        value={profile?.id}
        onChange={midi.applyProfile}
      />
      <Label kind="note">{profile?.help ?? 'Your own options are in use. They are below.'}</Label>
    </>
  );
}
