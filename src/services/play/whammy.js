import { clamp } from '../../utils/numbers';

const CENTRE = 0.5;
const DETENT = 0.04;

// Flat within the detent, then twice as steep until it meets the straight line, so it has no jump.
function withDetent(amount) {
  const size = Math.abs(amount);
  if (size <= DETENT) return 0;
  return Math.sign(amount) * Math.min(size, 2 * (size - DETENT));
}

/** The whammy strip. Positions run from 0 at its bottom to 1 at its top. */
export function createWhammy(initialMode) {
  let mode = initialMode;
  let touched = false;
  let landing = CENTRE;
  let position = CENTRE;
  let amount = 0;

  function press(at) {
    touched = true;
    landing = at;
    slide(at);
  }

  function slide(to) {
    if (!touched) return press(to);
    position = to;
    amount =
      mode === 'relative'
        ? clamp(2 * (to - landing), -1, 1)
        : withDetent(clamp(2 * (to - CENTRE), -1, 1));
  }

  return {
    /** From −1 to 1. */
    amount: () => amount,
    press,
    slide,
    release() {
      touched = false;
      if (mode === 'relative') amount = 0;
    },
    /** A finger that is still on the strip bends on from where it is. */
    recentre(nextMode = mode) {
      if (nextMode !== mode) touched = false;
      mode = nextMode;
      landing = position;
      amount = 0;
    },
    /** The events that bring a new strip to this one's state. */
    snapshot() {
      if (amount === 0 && !(touched && mode === 'relative')) return [];
      return [
        { type: 'whammyDown', position: landing },
        { type: 'whammyMove', position },
        ...(touched ? [] : [{ type: 'whammyUp' }]),
      ];
    },
  };
}
