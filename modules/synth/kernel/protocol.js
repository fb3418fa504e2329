/** What the engine sends and the kernel receives. Each channel carries its whole present state. */

/**
 * The highest harmonic of the note that the table of each level holds. Neighbours lie within 3:2,
 * so the fullest table that fits below 22.05 kHz still reaches past 14 kHz.
 */
export const LEVEL_HARMONICS = [
  1, 2, 3, 4, 6, 8, 12, 16, 24, 32, 48, 64, 96, 128, 192, 256, 384, 512,
];

/** The fullest level with no harmonic above `harmonics`, or the lowest. The search starts `near`. */
export function levelWithin(harmonics, near) {
  let level = near;
  while (level > 0 && LEVEL_HARMONICS[level] > harmonics) level--;
  while (level < LEVEL_HARMONICS.length - 1 && LEVEL_HARMONICS[level + 1] <= harmonics) level++;
  return level;
}

/**
 * One channel for each level, so that no delivery copies much on the audio thread. The payload is
 * `{ samples, cycles, startCycles }`: a power of two of samples that span `cycles` of the note,
 * then the first again, and where in them the note stands when its FM sine crosses zero.
 */
export const TABLE_CHANNELS = LEVEL_HARMONICS.map((harmonics) => `table${harmonics}`);

/**
 * `params` carries the PatchParams that shape the sound, and `monoOut`. `voices` carries
 * `{ notes, newestSerial, silences }`: a Float64Array of note slots, the count of notes so far, and
 * the count of calls for silence.
 */
export const CHANNELS = ['params', 'voices', ...TABLE_CHANNELS];

/** A slot outlives its note's release, so that the kernel sees even a tap between two blocks. */
export const NOTE_SLOTS = 32;

/** The fields of a slot. Serials count notes from 1; an unused slot has 0. */
export const SERIAL = 0;
export const STATE = 1;
export const HZ = 2;
export const VELOCITY = 3;
export const HEIGHT = 4;
export const SLOT_SIZE = 5;

/** A note's state only ever moves down this list. */
export const HELD = 0;
export const RELEASED = 1;
export const CUT = 2;
