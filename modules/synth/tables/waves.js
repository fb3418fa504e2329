import { LEVEL_HARMONICS, levelWithin } from '../kernel/protocol';
import { bandLimitedCycle } from './cycle';
import { cycleSpectrum, sawSpectrum, sineSpectrum, squareSpectrum } from './spectra';

// FM moves nothing where its sine crosses zero, so a square with its edges there would not change,
// and a saw would lose its fundamental. A twelfth of a cycle off, both answer from the first touch.
const OFF_THE_EDGE_CYCLES = -1 / 12;

/** A wave builds each of its band-limited cycles when it is first asked for, and keeps it. */
function createWave(findSpectrum, startCycles) {
  const cycles = new Map();
  let spectrum = null;
  return {
    startCycles,
    hasCycle: (harmonics) => cycles.has(harmonics),
    /** The fullest cycle with no harmonic above `limit`. `onBuild(cycle)` reports new work. */
    cycleWithin(limit, onBuild) {
      spectrum ??= findSpectrum();
      const harmonics = Math.min(LEVEL_HARMONICS[levelWithin(limit, 0)], spectrum.length / 2 - 1);
      if (!cycles.has(harmonics)) {
        cycles.set(harmonics, bandLimitedCycle(spectrum, harmonics));
        onBuild(cycles.get(harmonics));
      }
      return cycles.get(harmonics);
    },
  };
}

export const BUILT_IN_WAVES = {
  sine: createWave(sineSpectrum, 0),
  saw: createWave(sawSpectrum, OFF_THE_EDGE_CYCLES),
  square: createWave(squareSpectrum, OFF_THE_EDGE_CYCLES),
};

export const createCustomWave = (samples) =>
  createWave(() => cycleSpectrum(samples), OFF_THE_EDGE_CYCLES);
