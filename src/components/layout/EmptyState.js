import { StyleSheet, View } from 'react-native';

import { COLOR, SPACE } from '../../constants/theme';
import Label from '../Label';

/** What stands in for an empty list. `children` are what the player can do about it. */
export default function EmptyState({ icon: Icon, text, note, children }) {
  return (
    <View style={styles.box}>
      {Icon && <Icon size={24} color={COLOR.activeEdge} />}
      <Label style={styles.centred}>{text}</Label>
      {note ? (
        <Label kind="note" style={styles.centred}>
          {note}
        </Label>
      ) : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
  },
  centred: { textAlign: 'center' },
});
