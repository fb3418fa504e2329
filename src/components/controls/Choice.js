import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import Button from './Button';

const HALF_GAP = 3;

/** Buttons of which one is on. Each option is `{ value, label }`, and gets `testID-value`. */
export default function Choice({
  label,
  options,
  value,
  onChange,
  perRow = options.length,
  testID,
}) {
  const width = `${Math.floor(1e4 / perRow) / 100}%`;
  return (
    <View role="radiogroup" aria-label={label} testID={testID} style={styles.group}>
      {options.map((option) => (
        <Button
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          testID={testID && `${testID}-${option.value}`}
          title={option.label}
          tone={option.value === value ? 'active' : 'plain'}
          onPress={() => onChange(option.value)}
          style={[styles.option, { width }]}
          faceStyle={styles.face}
          titleStyle={styles.title}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -HALF_GAP },
  option: { paddingHorizontal: HALF_GAP },
  face: { flexGrow: 1, paddingHorizontal: SPACE.xs },
  title: { letterSpacing: 0.6 },
});
