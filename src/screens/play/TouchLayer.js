import { memo, useLayoutEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { followTouches } from './followTouches';

/**
 * Covers its parent and `top` points above it, and reports its touches to the `down`, `move`, `up`
 * and `cancel` of `fingers`.
 */
function TouchLayer({ fingers, wake, top = 0 }) {
  const [renewals, setRenewals] = useState(0);
  const gesture = useMemo(() => {
    // iOS leaves the gesture open after a cancel, so it gets a new one.
    const onCancel = () => Platform.OS === 'ios' && setRenewals((count) => count + 1);
    return followTouches(fingers, { wake, top, onCancel });
  }, [fingers, wake, top]);
  useLayoutEffect(() => fingers.cancel, [fingers, renewals]);

  return (
    <GestureDetector key={renewals} gesture={gesture}>
      <View style={[StyleSheet.absoluteFill, { top: -top }]} />
    </GestureDetector>
  );
}

// Each render of a detector configures its gesture again, and Android drops a lift that comes meanwhile.
export default memo(TouchLayer);
