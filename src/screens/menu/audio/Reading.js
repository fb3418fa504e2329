import { StyleSheet, View } from 'react-native';

import Label from '../../../components/Label';
import { COLOR, SPACE } from '../../../constants/theme';

/** A value that the player can read but not set. `note` is a quiet line under it. */
export default function Reading({ label, value, note, alarming = false, testID, children }) {
  return (
    <View accessible style={styles.reading}>
      <View style={styles.line}>
        <Label kind="label">{label}</Label>
        {children}
        <Label kind="value" testID={testID} style={[styles.value, alarming && styles.alarming]}>
          {value}
        </Label>
      </View>
      {note ? <Label kind="note">{note}</Label> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  reading: { paddingVertical: 6, gap: 2 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  value: { flexShrink: 1, minWidth: 44, textAlign: 'right' },
  alarming: { color: COLOR.danger },
});
