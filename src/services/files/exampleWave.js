import { WAVE_FRAMES } from '../../constants/limits';
import { normalise } from './wav/cycle';

const HARMONICS = 24;

// The resonances of a sung "ah", as [harmonic, width, level] for a note near C3.
const FORMANTS = [
  [1, 1, 0.7],
  [5.5, 1.2, 1],
  [8.5, 1.2, 0.6],
  [19, 1.8, 0.16],
];

const levelOf = (harmonic) =>
  FORMANTS.reduce(
    (sum, [centre, width, level]) => sum + level / (1 + ((harmonic - centre) / width) ** 2),
    0
  );

export const EXAMPLE_SOURCE = 'Quartal example';

/** A wave for a player who has no file to import. */
export function createExampleWave() {
  const cycle = new Float64Array(WAVE_FRAMES);
  for (let harmonic = 1; harmonic <= HARMONICS; harmonic++) {
    const level = levelOf(harmonic);
    const radiansPerFrame = (2 * Math.PI * harmonic) / cycle.length;
    for (let frame = 0; frame < cycle.length; frame++) {
      cycle[frame] += level * Math.sin(radiansPerFrame * frame);
    }
  }
  // Engines differ in the last bit of a sine. Rounded, the wave is the same on every device.
  const rounded = cycle.map((sample) => Math.round(sample * 4096) + 0);
  return { name: 'Open Vowel', samples: normalise(rounded), sourceFileName: EXAMPLE_SOURCE };
}
