import { StyleSheet, View } from 'react-native';

import Label from '../../components/Label';
import { COLOR, SPACE } from '../../constants/theme';

/** `children` sit at its right end. */
export default function ListHeading({ text, count, children }) {
  return (
    <View style={styles.row}>
      <View role="heading" aria-level={2} accessible style={styles.heading}>
        <Label kind="title">{text}</Label>
        {count > 0 && (
          <Label kind="label" style={styles.count}>
            {count}
          </Label>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  count: { color: COLOR.teal },
});
