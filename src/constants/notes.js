export const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];

export const A4_NOTE = 69;

/** Every `pitchCents` counts from this frequency, as MIDI receivers do. */
export const REFERENCE_HZ = 440;
