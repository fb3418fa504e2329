import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { COLOR, TOUCH_SIZE } from '../../constants/theme';
import { clamp } from '../../utils/numbers';
import { useStableCallback } from '../hooks/useStableCallback';
import { onTouchThread } from './onTouchThread';
import { LONGEST_TAP_MS } from './Tappable';

const THUMB = 18;

/** A slider from 0 to 1. The community slider ignores a second finger in a browser. */
export default function SliderTrack({ position, onSlide }) {
  const area = useRef(null);
  const slideTo = useStableCallback(({ x, pointerType }) => {
    if (pointerType === PointerType.KEY) return;
    onSlide(clamp((x - THUMB / 2) / (area.current.offsetWidth - THUMB), 0, 1));
  });
  const gesture = useMemo(
    () =>
      Gesture.Race(
        onTouchThread(Gesture.Pan().activeOffsetX([-5, 5]), { onUpdate: slideTo }),
        onTouchThread(Gesture.Tap().maxDistance(8).maxDuration(LONGEST_TAP_MS), {
          onStart: slideTo,
        })
      ),
    [slideTo]
  );
  const travel = `${position * 100}%`;

  return (
    <GestureDetector gesture={gesture}>
      <View ref={area} style={styles.area}>
        <View style={styles.track}>
          <View style={[styles.fill, { width: travel }]} />
          <View style={[styles.thumb, { left: travel }]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: {
    height: TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
    cursor: 'pointer',
  },
  track: { height: 4, borderRadius: 2, backgroundColor: COLOR.track, pointerEvents: 'none' },
  fill: { height: 4, borderRadius: 2, backgroundColor: COLOR.teal },
  thumb: {
    position: 'absolute',
    top: 2 - THUMB / 2,
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: THUMB / 2,
    backgroundColor: COLOR.teal,
  },
});
