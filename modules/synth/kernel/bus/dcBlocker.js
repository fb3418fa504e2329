import { BLOCK_FRAMES } from '../block';

const CORNER_HZ = 10;

/** Removes the offset that a lopsided wave gains from FM or drive. A sine is never lopsided. */
export function createDcBlocker(sampleRate) {
  const state = new Float64Array(1);
  return {
    isWanted: ({ wave, fmAmount, touchFmAmount, gain }) =>
      (wave !== 'sine' && fmAmount + touchFmAmount > 0) || (wave === 'custom' && gain > 0),
    set() {},
    reset: () => state.fill(0),
    render(signal) {
      const frames = BLOCK_FRAMES;
      const share = (2 * Math.PI * CORNER_HZ) / sampleRate;
      let offset = state[0];
      for (let i = 0; i < frames; i++) {
        const centred = signal[i] - offset;
        signal[i] = centred;
        offset += share * centred;
      }
      state[0] = offset;
    },
  };
}
