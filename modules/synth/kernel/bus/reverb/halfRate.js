/**
 * Halving and doubling the rate through the binomial lowpass (1 5 10 10 5 1) / 32. Its slope is
 * gentle, 3 dB at an eighth of the full rate, so it also serves as the room's soft top end.
 */

/** `halve(fast, slow)` fills `slow` from `fast`, which has twice as many frames. */
export function createHalver() {
  const state = new Float64Array(2);
  return {
    clear: () => state.fill(0),
    halve(fast, slow) {
      // What the frames so far give to the next output and to the one after it.
      let { 0: next, 1: afterNext } = state;
      for (let i = 0, frames = slow.length; i < frames; i++) {
        const early = fast[i + i];
        const late = fast[i + i + 1];
        slow[i] = (next + 5 * early + late) * (1 / 32);
        next = afterNext + 10 * (early + late);
        afterNext = early + 5 * late;
      }
      state[0] = next;
      state[1] = afterNext;
    },
  };
}

/** `addDoubled(slow, fast)` adds `slow` to `fast`, which has twice as many frames. */
export function createDoubler() {
  const state = new Float64Array(2);
  return {
    clear: () => state.fill(0),
    addDoubled(slow, fast) {
      let { 0: last, 1: beforeLast } = state;
      for (let i = 0, frames = slow.length; i < frames; i++) {
        const sample = slow[i] * (1 / 16);
        const shared = sample + 10 * last + beforeLast;
        fast[i + i] += shared + 4 * beforeLast;
        fast[i + i + 1] += shared + 4 * sample;
        beforeLast = last;
        last = sample;
      }
      state[0] = last;
      state[1] = beforeLast;
    },
  };
}
