import { useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useStableCallback } from '../hooks/useStableCallback';
import { onTouchThread } from './onTouchThread';

const GLIDE_SECONDS = 0.3;
const SLOWEST_FLING = 200;

function createDrag({ readOffset, writeOffset }) {
  let startOffset = 0;
  let frame = 0;
  const stop = () => cancelAnimationFrame(frame);

  function glide(velocity) {
    const from = readOffset();
    const startMs = performance.now();
    const step = () => {
      const left = Math.exp((startMs - performance.now()) / 1000 / GLIDE_SECONDS);
      writeOffset(from - velocity * GLIDE_SECONDS * (1 - left));
      if (Math.abs(velocity * left) > 20) frame = requestAnimationFrame(step);
    };
    step();
  }

  const gesture = onTouchThread(Gesture.Pan().activeOffsetY([-8, 8]), {
    onBegin: stop,
    onStart() {
      startOffset = readOffset();
    },
    onUpdate: (event) => writeOffset(startOffset - event.translationY),
    onEnd: (event) => Math.abs(event.velocityY) > SLOWEST_FLING && glide(event.velocityY),
  });
  return { gesture, stop };
}

/** A browser will not scroll by touch while another finger is down, so a pan moves the view. */
export default function Scroller({ ref, ...props }) {
  const view = useRef(null);
  useImperativeHandle(ref, () => view.current);
  const readOffset = useStableCallback(() => view.current.getScrollableNode().scrollTop);
  const writeOffset = useStableCallback((y) => view.current?.scrollTo({ y, animated: false }));
  const drag = useMemo(() => createDrag({ readOffset, writeOffset }), [readOffset, writeOffset]);
  useEffect(() => drag.stop, [drag]);

  return (
    <GestureDetector gesture={drag.gesture}>
      <View style={styles.frame}>
        <ScrollView ref={view} style={styles.view} {...props} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, flexShrink: 1 },
  view: { touchAction: 'none', scrollbarWidth: 'thin' },
});
