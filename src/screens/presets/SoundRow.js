import { StyleSheet, View } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR, RADIUS, SPACE } from '../../constants/theme';

/** A sound that a tap loads. `children` are its buttons. */
export default function SoundRow({
  name,
  icon: Icon,
  iconLabel,
  tag,
  note,
  noteLines = 1,
  current = false,
  children,
  ...props
}) {
  const label = [name, current && 'loaded', iconLabel, tag, note].filter(Boolean).join(', ');
  return (
    <View style={[styles.row, current && styles.current]}>
      <Tappable label={label} style={styles.target} {...props}>
        <View style={styles.title}>
          <Label kind="label" numberOfLines={1} style={styles.name}>
            {name}
          </Label>
          {Icon && <Icon size={12} color={COLOR.quiet} style={styles.icon} />}
          {tag ? (
            <Label kind="note" numberOfLines={1} style={styles.tag}>
              {tag}
            </Label>
          ) : null}
        </View>
        {note ? (
          <Label kind="note" numberOfLines={noteLines}>
            {note}
          </Label>
        ) : null}
      </Tappable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  current: { borderColor: COLOR.activeEdge, backgroundColor: COLOR.padTop },
  target: { flex: 1, justifyContent: 'center', gap: 1, paddingLeft: SPACE.sm - 1 },
  title: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flexShrink: 1, color: COLOR.bright },
  icon: { flexShrink: 0 },
  tag: { flexShrink: 0, color: COLOR.teal },
});
