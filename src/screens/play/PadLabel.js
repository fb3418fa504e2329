import { StyleSheet, Text } from 'react-native';

import { FONT } from '../../constants/theme';
import { fitLabel } from './padMetrics';

export default function PadLabel({ pad, metrics, color }) {
  const label = fitLabel(pad, metrics);
  if (!label) return null;
  const { lines, octave, fontSize, octaveSize } = label;
  const size = { fontSize, lineHeight: fontSize * 1.15, width: 2 * metrics.padWidth };
  return (
    <Text allowFontScaling={false} style={[styles.name, size, { color }]}>
      {lines.join('\n')}
      {octave !== '' && <Text style={{ fontSize: octaveSize }}>{octave}</Text>}
    </Text>
  );
}

const styles = StyleSheet.create({ name: { fontFamily: FONT.strong, textAlign: 'center' } });
