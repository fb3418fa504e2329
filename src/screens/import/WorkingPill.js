import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useScreenSize } from '../../components/hooks/useScreenSize';
import Label from '../../components/Label';
import { COLOR, RADIUS, SPACE } from '../../constants/theme';

/** Says that a file is being read or written. Touches pass through it. */
export default function WorkingPill({ text }) {
  const { insets } = useScreenSize();
  return (
    <View role="status" style={[styles.pill, { bottom: insets.bottom + SPACE.lg }]}>
      <ActivityIndicator aria-hidden color={COLOR.teal} />
      <Label kind="label">{text}…</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: COLOR.glow,
    backgroundColor: COLOR.panel,
    pointerEvents: 'none',
  },
});
