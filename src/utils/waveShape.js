import { modulo } from './numbers';

const POINTS = 256;
const CYCLES = 2;
const FULL_FM_RADIANS = 2;

const SHAPES = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  saw: (phase) => 1 - 2 * phase,
  square: (phase) => (phase < 0.5 ? 1 : -1),
};

/** A sketch of two cycles of a voice, with its harmonics and FM, scaled to a peak of 1. */
export function sketchWave({ wave, octaveHarmonic, fifthHarmonic, fmAmount }, waveform) {
  const custom = waveform ? (phase) => waveform[Math.floor(phase * waveform.length)] : SHAPES.saw;
  const read = (phase) => (SHAPES[wave] ?? custom)(modulo(phase, 1));
  const samples = Array.from({ length: POINTS }, (_, index) => {
    const even = (CYCLES * index) / POINTS;
    const phase = even + (fmAmount * FULL_FM_RADIANS * SHAPES.sine(even)) / (2 * Math.PI);
    return read(phase) + octaveHarmonic * read(2 * phase) + fifthHarmonic * read(1.5 * phase);
  });
  const peak = Math.max(...samples.map(Math.abs)) || 1;
  return samples.map((sample) => sample / peak);
}
