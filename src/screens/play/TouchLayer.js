import { memo, useLayoutEffect, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { followTouches } from './followTouches';

// On the web gesture-handler drops the move that crosses its view's edge, which would leave a bend
// short. So that view reaches past any window, and a frame clips where it can be touched.
const REACH = Platform.OS === 'web' ? 8000 : 0;

/**
 * Covers its parent and `top` points above it, and reports its touches to the `down`, `move`, `up`
 * and `cancel` of `fingers`.
 */
function TouchLayer({ fingers, wake, top = 0 }) {
  const [renewals, setRenewals] = useState(0);
  const gesture = useMemo(() => {
    // iOS leaves the gesture open after a cancel, so it gets a new one.
    const onCancel = () => Platform.OS === 'ios' && setRenewals((count) => count + 1);
    return followTouches(fingers, { wake, left: REACH, top: REACH + top, onCancel });
  }, [fingers, wake, top]);
  useLayoutEffect(() => fingers.cancel, [fingers, renewals]);

  return (
    <View style={[StyleSheet.absoluteFill, styles.frame, { top: -top }]}>
      <GestureDetector key={renewals} gesture={gesture}>
        <View style={styles.layer} />
      </GestureDetector>
    </View>
  );
}

// Each render of a detector configures its gesture again, and Android drops a lift that comes meanwhile.
export default memo(TouchLayer);

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  layer: { position: 'absolute', inset: -REACH },
});
