import { StyleSheet } from 'react-native';

import Label from '../../components/Label';
import { COLOR } from '../../constants/theme';
import { useParam } from '../../contexts';

export default function NoScaleNote() {
  const padSpan = useParam('padSpan');
  const scale = useParam('scale');
  if (padSpan !== 'scale' || scale !== 'off') return null;
  return (
    <Label kind="note" role="status" testID="no-scale-note" style={styles.text}>
      Pads stay one step wide until you choose a scale on the Tuning tab.
    </Label>
  );
}

const styles = StyleSheet.create({ text: { color: COLOR.gold } });
