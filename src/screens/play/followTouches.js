import { Gesture } from 'react-native-gesture-handler';

import { onTouchThread } from '../../components/controls/onTouchThread';

/**
 * A gesture that reports each finger to `down`, `move` and `up` as `(id, x, y)`. It never
 * activates, so it takes no touch from a control. Each landing also wakes the audio.
 */
export function followTouches({ down, move, up }, { wake, left, top, onCancel }) {
  const each = (report) => (event) => {
    for (const { id, x, y } of event.changedTouches) report(id, x - left, y - top);
  };
  const land = each(down);
  const lift = each(up);
  // Manual activation makes iOS close the gesture at the last lift. An open one can freeze the rest.
  return onTouchThread(Gesture.Manual().manualActivation(true), {
    onTouchesDown(event) {
      land(event);
      wake();
    },
    onTouchesMove: each(move),
    onTouchesUp: lift,
    onTouchesCancelled(event) {
      lift(event);
      onCancel();
    },
  });
}
