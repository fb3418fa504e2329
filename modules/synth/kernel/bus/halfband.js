/**
 * Doubling and halving the rate with a polyphase half-band filter: two paths of first-order
 * allpasses, y = a (x − y₁) + x₁, whose outputs agree below 0.42 of the lower rate and cancel, by
 * 49 dB, above 0.58. Unlike an FIR it delays the sound by only a frame or so.
 */
const FIRST = 0.143324;
const SECOND = 0.810409;
const OTHER = 0.461605;

/** `addDoubled(slow, fast)` adds `slow` to `fast`, which has twice as many frames. */
export function createUpsampler() {
  const state = new Float64Array(4);
  return {
    reset: () => state.fill(0),
    addDoubled(slow, fast) {
      let input = state[0];
      let first = state[1];
      let second = state[2];
      let other = state[3];
      for (let i = 0, j = 0, frames = slow.length; i < frames; i++) {
        const nextInput = slow[i];
        const nextFirst = FIRST * (nextInput - first) + input;
        second = SECOND * (nextFirst - second) + first;
        other = OTHER * (nextInput - other) + input;
        first = nextFirst;
        input = nextInput;
        fast[j++] += second;
        fast[j++] += other;
      }
      state[0] = input;
      state[1] = first;
      state[2] = second;
      state[3] = other;
    },
  };
}

/** `halve(fast, slow)` fills `slow` from `fast`, which has twice as many frames. */
export function createDownsampler() {
  const state = new Float64Array(5);
  return {
    reset: () => state.fill(0),
    halve(fast, slow) {
      let early = state[0];
      let late = state[1];
      let first = state[2];
      let second = state[3];
      let other = state[4];
      for (let i = 0, j = 0, frames = slow.length; i < frames; i++) {
        const nextEarly = fast[j++];
        const nextLate = fast[j++];
        const nextFirst = FIRST * (nextLate - first) + late;
        second = SECOND * (nextFirst - second) + first;
        other = OTHER * (nextEarly - other) + early;
        first = nextFirst;
        early = nextEarly;
        late = nextLate;
        slow[i] = 0.5 * (second + other);
      }
      state[0] = early;
      state[1] = late;
      state[2] = first;
      state[3] = second;
      state[4] = other;
    },
  };
}
