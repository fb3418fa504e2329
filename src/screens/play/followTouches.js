import { Gesture } from 'react-native-gesture-handler';

import { onTouchThread } from '../../components/controls/onTouchThread';

/**
 * A gesture that reports each finger to `down`, `move` and `up` as `(id, x, y)`. It never
 * activates, so it takes no touch from a control. Each landing also wakes the audio.
 */
export function followTouches({ down, move, up }, { wake, top = 0 }) {
  const each = (report) => (event) => {
    for (const { id, x, y } of event.changedTouches) report(id, x, y - top);
  };
  const land = each(down);
  return onTouchThread(Gesture.Manual(), {
    onTouchesDown(event) {
      land(event);
      wake();
    },
    onTouchesMove: each(move),
    onTouchesUp: each(up),
    onTouchesCancelled: each(up),
  });
}
