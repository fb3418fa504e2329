import { A4_NOTE } from '../../constants/notes';
import { clamp } from '../../utils/numbers';

const LOWEST_CENTS = -100 * A4_NOTE;
const HIGHEST_CENTS = 100 * (127 - A4_NOTE);

// A hair over six semitones, so that rounding error never moves an exact tritone.
const REACH_CENTS = 600 + 1e-6;

/** The step that a finger stands for, with its octave shift, in cents from A4's step. */
export const noteCents = (finger) =>
  finger.targetStep * finger.layout.centsPerStep + 1200 * finger.octaves;

/** The octaves that bring a new finger nearest the last note, within MIDI notes 0 to 127. */
export function octavesToward(lastCents, finger) {
  const cents = noteCents(finger);
  const distance = lastCents - cents;
  const octaves = Math.sign(distance) * Math.ceil((Math.abs(distance) - REACH_CENTS) / 1200);
  const pitchCents = cents + finger.tuningCents;
  const fewest = Math.ceil((LOWEST_CENTS - pitchCents) / 1200);
  const most = Math.floor((HIGHEST_CENTS - pitchCents) / 1200);
  return clamp(octaves, fewest, most) + 0;
}
