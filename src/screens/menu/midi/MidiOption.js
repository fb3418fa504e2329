import FieldControl from '../../../components/controls/FieldControl';
import { MIDI_FIELDS } from '../../../constants/midiConfig';
import { useMidi, useStoreValue } from '../../../contexts';

/** One field of MidiConfig with `children` below it, unless the output mode has no use for it. */
export default function MidiOption({ name, children }) {
  const midi = useMidi();
  const field = MIDI_FIELDS[name];
  const value = useStoreValue(midi, ({ config }) => config[name]);
  const isUnused = useStoreValue(
    midi,
    ({ config }) => field.perNoteOnly && config.mode === 'single'
  );
  if (isUnused) return null;
  return (
    <>
      <FieldControl
        explained
        field={field}
        value={value}
        onChange={(next) => midi.update({ [name]: next })}
      />
      {children}
    </>
  );
}
