import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useContext, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { COLOR, RADIUS, TOUCH_SIZE } from '../../constants/theme';
import { clamp } from '../../utils/numbers';
import { useStableCallback } from '../hooks/useStableCallback';
import { stepProps, valueProps } from './assist';
import { createRowDrag } from './rowDrag';
import { ScrollHandle } from './ScrollArea';

export default function ReorderRow({
  label,
  index,
  count,
  height,
  shift,
  lifted,
  onHover,
  onDrop,
  children,
}) {
  const area = useContext(ScrollHandle);
  const travel = useSharedValue(0);
  const follow = useStableCallback((points) => {
    travel.set(clamp(points, -index * height, (count - 1 - index) * height));
    onHover(points);
  });
  const drop = useStableCallback((points) => {
    travel.set(0);
    onDrop(points);
  });
  const drag = useMemo(
    () => createRowDrag({ area, onTravel: follow, onDrop: drop }),
    [area, follow, drop]
  );
  useEffect(() => drag.stop, [drag]);
  const place = useAnimatedStyle(() => ({ transform: [{ translateY: travel.get() + shift }] }));

  return (
    <Animated.View style={[styles.row, { height }, lifted && styles.lifted, place]}>
      <GestureDetector gesture={drag.gesture}>
        <View
          testID={`reorder-${index}`}
          aria-label={`Move ${label}`}
          style={styles.grip}
          {...valueProps({ min: 1, max: count, now: index + 1, text: `${index + 1} of ${count}` })}
          {...stepProps((direction) => drop(-direction * height))}
        >
          <GripVertical size={18} color={lifted ? COLOR.teal : COLOR.quiet} />
        </View>
      </GestureDetector>
      <View style={styles.content}>{children}</View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginLeft: -12, borderRadius: RADIUS.md },
  lifted: { zIndex: 1, backgroundColor: COLOR.pressed },
  grip: {
    width: TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  content: { flex: 1, justifyContent: 'center' },
});
