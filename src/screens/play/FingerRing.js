import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { COLOR, FONT, SPACE } from '../../constants/theme';
import { clamp } from '../../utils/numbers';

const RING = 42;
const READOUT_WIDTH = 88;
const READOUT_HEIGHT = 18;

// Far enough from the touch to be seen past the fingertip.
const READOUT_LIFT = 50;
const READOUT_ASIDE = 66;

const at = (x, y) => ({ transform: [{ translateX: x }, { translateY: y }] });

/** A ring under a finger, with its note and cents above it, or beside it at the grid's top. */
function FingerRing({ x, y, gridWidth, text }) {
  const inward = x < gridWidth / 2 ? 1 : -1;
  const aside = y < READOUT_HEIGHT + RING / 2 ? inward * READOUT_ASIDE : 0;
  const left = clamp(
    x + aside - READOUT_WIDTH / 2,
    -SPACE.md,
    gridWidth - READOUT_WIDTH + SPACE.sm
  );
  return (
    <>
      <View style={[styles.ring, at(x - RING / 2, y - RING / 2)]} />
      <View style={[styles.readout, at(left, Math.max(0, y - READOUT_LIFT))]}>
        <Text testID="readout" allowFontScaling={false} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </>
  );
}

export default memo(FingerRing);

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    width: RING,
    height: RING,
    borderRadius: RING / 2,
    borderWidth: 2,
    borderColor: COLOR.teal,
    boxShadow: `0 0 8px ${COLOR.teal}`,
  },
  readout: { position: 'absolute', width: READOUT_WIDTH, alignItems: 'center' },
  text: {
    paddingHorizontal: SPACE.sm,
    overflow: 'hidden',
    borderRadius: READOUT_HEIGHT / 2,
    backgroundColor: COLOR.teal,
    fontFamily: FONT.strong,
    fontSize: 11,
    lineHeight: READOUT_HEIGHT,
    fontVariant: ['tabular-nums'],
    color: COLOR.onTeal,
  },
});
