import { WaveFile } from 'wavefile';
import { unsupported } from '../refusals';
import { readLayout } from './layout';

// The rate does not matter to a single cycle, but wavefile wants one.
const ANY_RATE = 48000;

// Dither moves a silent integer file by a step or two, and normalising would make that loud noise.
const DITHER_STEPS = 2.5;
const FLOAT_SILENCE = 1e-9;

function decode(bytes, { encoding, channels, littleEndian, start, end }) {
  const wav = new WaveFile();
  wav.fromScratch(channels, ANY_RATE, encoding, [], { container: littleEndian ? 'RIFF' : 'RIFX' });
  wav.data.samples = bytes.subarray(start, end);
  if (encoding === '8a') wav.fromALaw();
  if (encoding === '8m') wav.fromMuLaw();
  return wav.getSamples(true);
}

function mixDown(interleaved, channels) {
  const mono = new Float64Array(interleaved.length / channels);
  interleaved.forEach((sample, index) => {
    mono[Math.floor(index / channels)] += sample / channels;
  });
  return mono;
}

/** The cycle with no DC and a peak of 1. It is refused if it never moves by more than `silence`. */
export function normalise(samples, silence = FLOAT_SILENCE) {
  const mean = samples.reduce((sum, sample) => sum + sample, 0) / samples.length;
  const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample - mean)), 0);
  if (!Number.isFinite(peak)) throw unsupported('Some of its samples are not finite numbers');
  if (peak <= silence) throw unsupported('It is silent, once mixed to mono');
  return Float32Array.from(samples, (sample) => (sample - mean) / peak);
}

/** The single cycle in a WAV file. */
export function readCycle(bytes) {
  const layout = readLayout(bytes, bytes.length);
  const mono = mixDown(decode(bytes, layout), layout.channels);
  return normalise(mono, ['32f', '64'].includes(layout.encoding) ? FLOAT_SILENCE : DITHER_STEPS);
}
