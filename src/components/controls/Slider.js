import { useMemo } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { systemClock } from '../../services/device/clock';
import { nudge, positionOf, valueAt, valueText } from '../../utils/fieldDisplay';
import { useStableCallback } from '../hooks/useStableCallback';
import { stepProps, valueProps } from './assist';
import { createDoubleTapReset } from './doubleTap';
import SliderTrack from './SliderTrack';
import { onTouchThread } from './onTouchThread';

const NEVER_MS = 1e9;

/** A number field's slider. It follows the field's curve, and a double tap resets it. */
export default function Slider({ field, value, onChange, style, testID }) {
  const change = (next) => next !== value && onChange(next);
  const onSlide = useStableCallback((position) => change(valueAt(field, position)));
  const onReset = useStableCallback(() => change(field.default));
  const taps = useMemo(() => createDoubleTapReset({ onSlide, onReset }), [onSlide, onReset]);
  // This one fails when the finger moves or lifts. A manual gesture never does, and iOS keeps each
  // lift from the slider until the gestures around it have failed.
  const watch = useMemo(
    () =>
      onTouchThread(Gesture.LongPress().minDuration(NEVER_MS), {
        onTouchesDown: (event) => taps.touch(event.changedTouches[0], systemClock.now()),
      }),
    [taps]
  );

  return (
    <GestureDetector gesture={watch}>
      <View
        testID={testID}
        aria-label={field.label}
        style={style}
        {...valueProps({
          min: field.min,
          max: field.max,
          now: value,
          text: valueText(field, value),
        })}
        {...stepProps((direction) => change(nudge(field, value, direction)))}
      >
        <SliderTrack position={positionOf(field, value)} onSlide={taps.slide} />
      </View>
    </GestureDetector>
  );
}
