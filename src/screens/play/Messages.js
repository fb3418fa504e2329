import { StyleSheet, View } from 'react-native';

import Label from '../../components/Label';
import { COLOR, RADIUS, SPACE } from '../../constants/theme';
import { useHints, useNotices, useStoreValue } from '../../contexts';
import Notice from './Notice';

const MOST_SHOWN = 2;

/** Notices, or else the first-run hint, over the foot of the grid. Touches pass through them. */
export default function Messages({ hinting }) {
  const notices = useNotices();
  const items = useStoreValue(notices, (state) => state.items);
  const hint = useStoreValue(useHints(), (state) => state.hint);

  return (
    <View style={styles.stack}>
      {items.slice(-MOST_SHOWN).map((notice) => (
        <Notice key={notice.id} notice={notice} onDismiss={() => notices.dismiss(notice.id)} />
      ))}
      {hinting && hint && items.length === 0 && (
        <View testID="hint" role="status" style={styles.hint}>
          <Label kind="value">
            {hint.number}/{hint.count}
          </Label>
          <Label kind="note" style={styles.hintText}>
            {hint.text}
          </Label>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: SPACE.sm,
    right: SPACE.sm,
    bottom: -2,
    alignItems: 'center',
    gap: SPACE.xs,
    pointerEvents: 'box-none',
  },
  hint: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: 12,
    paddingVertical: 1,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLOR.teal,
    backgroundColor: COLOR.stageTop,
    pointerEvents: 'none',
  },
  hintText: { flexShrink: 1, color: COLOR.text },
});
