import FFT from 'fft.js';

const bySize = new Map();

/** Setting up a transform costs about as much as running it, so each size is set up once. */
export function fftOfSize(size) {
  if (!bySize.has(size)) bySize.set(size, new FFT(size));
  return bySize.get(size);
}
