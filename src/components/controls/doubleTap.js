const WITHIN_MS = 350;
const WITHIN_POINTS = 20;
const DRAG_TRAVEL = 0.06;

/**
 * Adds "a double tap resets" to a slider that also jumps to each tap. It watches touches without
 * claiming them, and after a reset it drops the second tap's jump, unless that becomes a drag.
 */
export function createDoubleTapReset({ onSlide, onReset }) {
  let last = null;
  let resetting = false;
  let tappedPosition = null;

  return {
    touch({ x, y }, nowMs) {
      resetting =
        last !== null &&
        nowMs - last.nowMs < WITHIN_MS &&
        Math.hypot(x - last.x, y - last.y) < WITHIN_POINTS;
      last = resetting ? null : { x, y, nowMs };
      tappedPosition = null;
      if (resetting) onReset();
    },
    slide(position) {
      tappedPosition ??= position;
      if (Math.abs(position - tappedPosition) > DRAG_TRAVEL) {
        resetting = false;
        last = null;
      }
      if (!resetting) onSlide(position);
    },
  };
}
