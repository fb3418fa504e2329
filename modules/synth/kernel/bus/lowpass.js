import { BLOCK_FRAMES } from '../block';
import { createRamp } from '../ramp';

// The tangent below has its pole at half the rate.
const HIGHEST_SHARE_OF_RATE = 0.47;

/**
 * A two-pole state-variable lowpass with trapezoidal integrators. Its state is the integrators'
 * own, so it stays stable however fast the cutoff moves.
 */
export function createLowpass(sampleRate) {
  const logCutoff = createRamp(sampleRate);
  const damping = createRamp(sampleRate);
  const state = new Float64Array(2);
  const warp = (logHz) => Math.tan((Math.PI * Math.exp(logHz)) / sampleRate);

  return {
    tune(cutoffHz, q) {
      logCutoff.moveTo(Math.log(Math.min(cutoffHz, HIGHEST_SHARE_OF_RATE * sampleRate)));
      damping.moveTo(1 / q);
    },

    reset() {
      logCutoff.settle();
      damping.settle();
      state.fill(0);
    },

    render(signal) {
      const frames = BLOCK_FRAMES;
      logCutoff.advance();
      damping.advance();
      let g = warp(logCutoff.start);
      const gStep = (warp(logCutoff.value) - g) / frames;
      let k = damping.start;
      const kStep = damping.step;
      let bandState = state[0];
      let lowState = state[1];
      for (let i = 0; i < frames; i++) {
        const band = (bandState + g * (signal[i] - lowState)) / (1 + g * (g + k));
        const rise = g * band;
        const low = lowState + rise;
        signal[i] = low;
        bandState = band + band - bandState;
        lowState = low + rise;
        g += gStep;
        k += kStep;
      }
      state[0] = bandState;
      state[1] = lowState;
    },
  };
}
