import { fromByteArray, toByteArray } from 'base64-js';
import { WAVE_FRAMES } from '../constants/limits';

const WAVE_BYTES = WAVE_FRAMES * Float32Array.BYTES_PER_ELEMENT;
const TEXT_LENGTH = 4 * Math.ceil(WAVE_BYTES / 3);

/** A wave's 32-bit floats as base64. Nothing is lost, so equal waves have equal text. */
export const waveToText = (samples) =>
  fromByteArray(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));

/** The samples that `waveToText` wrote, or null if `text` is not a whole wave within ±1. */
export function waveFromText(text) {
  if (typeof text !== 'string' || text.length !== TEXT_LENGTH) return null;
  // The decoder would read a stray character as zeros.
  if (!/^[A-Za-z0-9+/]+=$/.test(text)) return null;
  const samples = new Float32Array(toByteArray(text).buffer);
  for (let frame = samples.length - 1; frame >= 0; frame--) {
    if (!(samples[frame] >= -1 && samples[frame] <= 1)) return null;
  }
  return samples;
}
