import { LEVEL_HARMONICS } from '../kernel/protocol';
import { fftOfSize } from './fft';

/**
 * A spectrum is a Float64Array with a pair for each harmonic from 0 up: the amplitudes of its
 * cosine and of its sine.
 */

const HIGHEST_HARMONIC = LEVEL_HARMONICS[LEVEL_HARMONICS.length - 1];
// A full-scale square would be 3 dB louder than a sine.
const SQUARE_LEVEL = 0.7;

function spectrumOf(harmonics, cosineOf, sineOf) {
  const spectrum = new Float64Array(2 * (harmonics + 1));
  for (let harmonic = 1; harmonic <= harmonics; harmonic++) {
    spectrum[2 * harmonic] = cosineOf(harmonic);
    spectrum[2 * harmonic + 1] = sineOf(harmonic);
  }
  return spectrum;
}

const sineSeries = (harmonics, sineOf) => spectrumOf(harmonics, () => 0, sineOf);

export const sineSpectrum = () => sineSeries(1, () => 1);

export const sawSpectrum = () => sineSeries(HIGHEST_HARMONIC, (n) => 2 / (Math.PI * n));

export const squareSpectrum = () =>
  sineSeries(HIGHEST_HARMONIC, (n) => ((n % 2) * SQUARE_LEVEL * 4) / (Math.PI * n));

/** The spectrum of one cycle of samples, without its offset. */
export function cycleSpectrum(samples) {
  const size = samples.length;
  const bins = new Float64Array(2 * size);
  fftOfSize(size).realTransform(bins, samples);
  // One NaN among the samples would stay in every filter and echo for good.
  if (!Number.isFinite(bins[0])) return sawSpectrum();
  return spectrumOf(
    Math.min(HIGHEST_HARMONIC, size / 2 - 1),
    (n) => (2 * bins[2 * n]) / size,
    (n) => (-2 * bins[2 * n + 1]) / size
  );
}
