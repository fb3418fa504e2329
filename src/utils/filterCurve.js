import { PARAMETERS } from '../constants/parameters';

const COMMON_RATE = 48000;

const warp = (hz) => Math.tan(Math.PI * Math.min(hz / COMMON_RATE, 0.499));

/** The gain of the synthesizer's lowpass at `hz`, for drawing. Fully open, it is out of the way. */
export function filterGainDb(hz, cutoffHz, resonance) {
  if (cutoffHz >= PARAMETERS.filterCutoffHz.max && resonance === 0) return 0;
  const ratio = warp(hz) / warp(cutoffHz);
  const q = Math.SQRT1_2 * 16 ** resonance;
  return -10 * Math.log10((1 - ratio ** 2) ** 2 + (ratio / q) ** 2);
}
