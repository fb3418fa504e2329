import { powerOfTwoFrom } from '../../block';

/**
 * Delay lines laid end to end in one circular `memory`. The first is written at the head, and line
 * n is read `ends[n]` frames behind it. The next line is written to the cell just read, so a line
 * costs one index.
 */
export function createRing(lengthsMs, sampleRate) {
  let total = 0;
  const ends = lengthsMs.map((ms) => (total += Math.round((ms * sampleRate) / 1000)));
  const memory = new Float32Array(powerOfTwoFrom(total + 1));
  let head = 0;
  return {
    memory,
    ends,
    clear: () => memory.fill(0),
    /** Returns the head for a block of `frames`, a power of two, within which it will not wrap. */
    advance: (frames) => (head = (head + frames) & (memory.length - 1)),
  };
}
