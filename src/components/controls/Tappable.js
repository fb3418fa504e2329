import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, PointerType } from 'react-native-gesture-handler';

import { TOUCH_SIZE } from '../../constants/theme';
import { useStableCallback } from '../hooks/useStableCallback';
import { pressProps } from './assist';
import { onTouchThread } from './onTouchThread';

const LONGEST_TAP_MS = 10000;
const TAP_SLOP = 16;

/**
 * The base of every button. Unlike Pressable it answers while other fingers hold notes. `children`
 * may be a function of whether it is pressed; otherwise a press dims it. Do not nest two.
 */
export default function Tappable({
  onPress,
  label,
  role = 'button',
  disabled = false,
  style,
  children,
  ...props
}) {
  const [pressed, setPressed] = useState(false);
  const press = useStableCallback(() => !disabled && onPress());
  const tap = useMemo(
    () =>
      onTouchThread(Gesture.Tap().maxDuration(LONGEST_TAP_MS).maxDistance(TAP_SLOP), {
        onBegin: () => setPressed(true),
        onEnd(event, succeeded) {
          // A browser's own button turns a key into a click, which `pressProps` answers.
          const clicks = role === 'button' && event.pointerType === PointerType.KEY;
          if (succeeded && !clicks) press();
        },
        onFinalize: () => setPressed(false),
      }),
    [press, role]
  );
  const drawsPress = typeof children === 'function';

  return (
    <GestureDetector gesture={tap}>
      <View
        role={role}
        aria-label={label}
        aria-disabled={disabled}
        style={[
          styles.target,
          style,
          pressed && !drawsPress && styles.pressed,
          disabled && styles.disabled,
        ]}
        {...pressProps(press)}
        {...props}
      >
        {drawsPress ? children(pressed && !disabled) : children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_SIZE,
    minHeight: TOUCH_SIZE,
    cursor: 'pointer',
    pointerEvents: 'box-only',
  },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4, cursor: 'auto' },
});
