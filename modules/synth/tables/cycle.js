import { powerOfTwoFrom } from '../kernel/block';
import { fftOfSize } from './fft';

// From 8 samples to a cycle of the top harmonic, doubling errs by less than −80 dB of that harmonic.
const FFT_OVERSAMPLING = 8;
const SMALLEST_FFT = 256;

/**
 * Reading a saw of H harmonics from N samples along straight lines leaves an error power of about
 * 0.44 H³ / N⁴. These sizes keep that under −100 dB.
 */
function sizeFor(harmonics) {
  if (harmonics > 64) return 16384;
  if (harmonics > 16) return 8192;
  return harmonics > 4 ? 4096 : 2048;
}

// Transforming real numbers takes half the time, and Re − Im of the result is their Hartley
// transform, Σ x[k] (cos + sin). So the spectrum goes in with its sines' signs mirrored.
function synthesize(spectrum, harmonics, size) {
  const weights = new Float64Array(size);
  for (let n = 1; n <= harmonics; n++) {
    weights[n] = (spectrum[2 * n] + spectrum[2 * n + 1]) / 2;
    weights[size - n] = (spectrum[2 * n] - spectrum[2 * n + 1]) / 2;
  }
  const bins = new Float64Array(2 * size);
  fftOfSize(size).realTransform(bins, weights);
  const samples = new Float32Array(size + 1);
  for (let i = 0; i <= size / 2; i++) {
    const real = bins[2 * i];
    const imaginary = bins[2 * i + 1];
    samples[i] = real - imaginary;
    samples[size - i] = real + imaginary;
  }
  return samples;
}

/** Puts a sample between each two, on the polynomial through the eight around it. */
function doubled(samples) {
  const size = samples.length - 1;
  const mask = size - 1;
  const result = new Float32Array(2 * size + 1);
  let [a, b, c] = samples.subarray(size - 3);
  let [d, e, f, g] = samples;
  for (let i = 0, j = 0; i < size; i++) {
    const h = samples[(i + 4) & mask];
    result[j++] = d;
    result[j++] = (1225 * (d + e) - 245 * (c + f) + 49 * (b + g) - 5 * (a + h)) / 2048;
    a = b;
    b = c;
    c = d;
    d = e;
    e = f;
    f = g;
    g = h;
  }
  result[2 * size] = result[0];
  return result;
}

/**
 * One cycle of the spectrum's first `harmonics`, with the first sample again at the end. A small
 * FFT and a few doublings cost a fraction of one FFT of the full size.
 */
export function bandLimitedCycle(spectrum, harmonics) {
  const fftSize = Math.max(SMALLEST_FFT, powerOfTwoFrom(FFT_OVERSAMPLING * harmonics));
  let samples = synthesize(spectrum, harmonics, fftSize);
  while (samples.length < sizeFor(harmonics)) samples = doubled(samples);
  return samples;
}
