import { Gesture } from 'react-native-gesture-handler';

import { onTouchThread } from './onTouchThread';

const EDGE = 28;
const POINTS_PER_FRAME = 5;

/** A vertical drag that scrolls `area` while the finger is near its edge, and counts that too. */
export function createRowDrag({ area, onTravel, onDrop }) {
  let view = { top: -Infinity, bottom: Infinity };
  let startY = 0;
  let fingerY = 0;
  let frame = 0;

  function scrollAtEdge() {
    const direction = (fingerY > view.bottom - EDGE) - (fingerY < view.top + EDGE);
    // A row that starts at the edge must not run away from a finger that leaves it.
    if (direction * (fingerY - startY) > 0) {
      startY -= area.scrollBy(direction * POINTS_PER_FRAME);
      onTravel(fingerY - startY);
    }
    frame = requestAnimationFrame(scrollAtEdge);
  }

  const stop = () => cancelAnimationFrame(frame);
  // It claims the finger as it lands: a quick first move would otherwise scroll the list.
  const gesture = onTouchThread(Gesture.Pan().minDistance(0), {
    onBegin(event) {
      startY = fingerY = event.absoluteY;
      area.measureInWindow((x, top, width, height) => {
        view = { top, bottom: top + height };
      });
    },
    onStart() {
      onTravel(0);
      scrollAtEdge();
    },
    onUpdate(event) {
      fingerY = event.absoluteY;
      onTravel(fingerY - startY);
    },
    onEnd: (event, succeeded) => onDrop(succeeded ? event.absoluteY - startY : 0),
    onFinalize: stop,
  });
  return { gesture, stop };
}
