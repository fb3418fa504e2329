import { createLowpass } from './lowpass';

const OPEN_HZ = 20000;

/** The player's lowpass. Resonance raises the cutoff's level evenly, by 24 dB from 0 to 1. */
export function createFilter(sampleRate) {
  const { tune, reset, render } = createLowpass(sampleRate);
  return {
    isWanted: (params) => params.filterCutoffHz < OPEN_HZ || params.filterResonance > 0,
    set: (params) => tune(params.filterCutoffHz, Math.SQRT1_2 * 16 ** params.filterResonance),
    reset,
    render,
  };
}
