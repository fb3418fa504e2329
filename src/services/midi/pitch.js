import { A4_NOTE } from '../../constants/notes';
import { clamp } from '../../utils/numbers';

export const BEND_CENTRE = 8192;
const BEND_TOP = 16383;

// A bend may overshoot its limit by this much and still be in tune, so a whammy that goes exactly as
// far as the range starts no new note.
const SLACK_SEMIS = 0.0075;

const semisAbove = (noteNumber, pitchCents) => A4_NOTE + pitchCents / 100 - noteNumber;

export const nearestNote = (pitchCents) => clamp(Math.round(semisAbove(0, pitchCents)), 0, 127) + 0;

/** The 14-bit bend that takes a note to a pitch, or as near as the range allows. */
export function bendValue(noteNumber, pitchCents, rangeSemis) {
  const offset = Math.round((BEND_CENTRE * semisAbove(noteNumber, pitchCents)) / rangeSemis);
  return clamp(BEND_CENTRE + offset, 0, BEND_TOP);
}

/** Whether a pitch lies past a note's bend range, and another note would come nearer. */
export function needsAnotherNote(noteNumber, pitchCents, rangeSemis) {
  const semis = semisAbove(noteNumber, pitchCents);
  const topSemis = (rangeSemis * (BEND_TOP - BEND_CENTRE)) / BEND_CENTRE;
  const isPast = semis > topSemis + SLACK_SEMIS || semis < -rangeSemis - SLACK_SEMIS;
  return isPast && nearestNote(pitchCents) !== noteNumber;
}
