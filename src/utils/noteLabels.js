import { A4_NOTE, NOTE_NAMES, REFERENCE_HZ } from '../constants/notes';
import { modulo } from './numbers';
import { stepOfRoot } from './scales';
import { midiNoteName } from './tuning';

const NATURALS = [...'CDEFGAB'];

/** Names an octave from C, given the names from one natural (L) up to the next (H). */
const spell = (wholeTone, semitone) =>
  NATURALS.flatMap((low, index) =>
    ('EB'.includes(low) ? semitone : wholeTone)
      .replace(/L/g, low)
      .replace(/H/g, NATURALS[(index + 1) % NATURALS.length])
      .split(' ')
  );

// The font has no musical signs: ‡ stands for the half sharp, and ƀ for the slashed half flat.
const STEP_NAMES = {
  12: NOTE_NAMES,
  24: spell('L L‡ L# Hƀ', 'L L‡'),
  53: spell('L ^L ^^L vHb Hb L# ^L# vvH vH', 'L ^L ^^L vH'),
};

function nearestNote(centsFromA4) {
  const semitones = Math.round(centsFromA4 / 100);
  const cents = Math.round(centsFromA4 - 100 * semitones);
  const deviation = cents === 0 ? '' : `${cents > 0 ? '+' : '−'}${Math.abs(cents)}`;
  return { note: A4_NOTE + semitones, deviation };
}

/** How far the player's A4 lies from 440 Hz. */
export const a4Cents = (params) => 1200 * Math.log2(params.tuningA4Hz / REFERENCE_HZ);

/** A step's name without its octave: "F#", "Eƀ", "vE" or "A+14". */
export function nameStep(step, divisions) {
  const names = STEP_NAMES[divisions];
  if (names) return names[modulo(step - stepOfRoot(0, divisions), divisions)];
  const { note, deviation } = nearestNote((step * 1200) / divisions);
  return NOTE_NAMES[modulo(note, 12)] + deviation;
}

export const octaveOfStep = (step, divisions) =>
  Math.floor(nearestNote((step * 1200) / divisions).note / 12) - 1;

/** What a tuner set to the player's A4 would show: "D4 +31¢", or "F#3" when in tune. */
export function describePitch(pitchCents, params) {
  const { note, deviation } = nearestNote(pitchCents - a4Cents(params));
  return deviation ? `${midiNoteName(note)} ${deviation}¢` : midiNoteName(note);
}
