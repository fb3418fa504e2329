import { StyleSheet } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR, RADIUS } from '../../constants/theme';
import { useInstrument, useParam, useStoreValue } from '../../contexts';

/** How many octaves rounding has moved the notes. A tap puts them back. */
export default function OctaveShift() {
  const instrument = useInstrument();
  const octaves = useStoreValue(instrument, (state) => state.octaveShift);
  if (!useParam('octaveRounding')) return null;
  const text = octaves > 0 ? `+${octaves}` : String(octaves);

  return (
    <Tappable
      testID="octave-shift"
      label={`Octave shift ${text}. Reset`}
      onPress={() => instrument.handle({ type: 'forgetOctave' })}
      style={[styles.chip, octaves !== 0 && styles.shifted]}
    >
      <Label kind="note">OCT</Label>
      <Label kind="value">{text}</Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLOR.buttonEdge,
    backgroundColor: COLOR.button,
  },
  shifted: { borderColor: COLOR.teal },
});
