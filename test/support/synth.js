import { createOfflineSynth } from '../../modules/synth/offline';
import { aliasingDb, amplitudeAt, powerWhere, spectrum, toDb } from './measure';

export const RATE = 48000;

export const noteHz = (midiNote) => 440 * 2 ** ((midiNote - 69) / 12);

/** A custom wave far brighter than a saw. */
export const NARROW_PULSE = Float32Array.from({ length: 2048 }, (_, i) => (i < 128 ? 1 : -1 / 15));

/** Gives `play(seconds)` -> `{ left, right }` for a kernel's `render`. */
export const playerOf = (render, sampleRate) => (seconds) => {
  const frames = Math.round(seconds * sampleRate);
  const left = new Float32Array(frames).fill(NaN);
  const right = new Float32Array(frames).fill(NaN);
  render(left, right, frames);
  return { left, right };
};

/** A synthesizer with these params, and the narrow pulse as its custom wave. */
export function openSynth(params, sampleRate = RATE) {
  const { engine, render } = createOfflineSynth(sampleRate);
  engine.setWaveform(NARROW_PULSE);
  engine.setParams(params);
  return { engine, play: playerOf(render, sampleRate) };
}

/** The left channel of a held note or chord, once it has settled. */
export function steadySound(params, pitchesHz, { seconds = 0.5, sampleRate = RATE } = {}) {
  const { engine, play } = openSynth(params, sampleRate);
  [pitchesHz].flat().forEach((hz, index) => engine.noteOn(index + 1, hz, 1));
  play(0.3);
  return play(seconds).left;
}

/** The frequencies of the notes from one MIDI number to another, in steps of `semitones`. */
export const notesHz = (from, to, semitones = 1) =>
  Array.from({ length: (to - from) / semitones + 1 }, (_, i) => noteHz(from + i * semitones));

/** The aliasing of the worst of these notes, in dB. */
export function worstAliasingDb(params, pitchesHz, sampleRate) {
  const each = pitchesHz.map((hz) => {
    // With the fifth, the wave repeats after two cycles of the note.
    const repeatHz = params.fifthHarmonic ? hz / 2 : hz;
    const seconds = Math.max(0.3, 150 / repeatHz);
    return aliasingDb(steadySound(params, hz, { seconds, sampleRate }), sampleRate, repeatHz);
  });
  return Math.max(...each);
}

/** How far, in dB, any harmonic up to 14 kHz of these saws strays from an ideal saw's. */
export function worstSawDullnessDb(pitchesHz, sampleRate) {
  const each = pitchesHz.flatMap((hz) => {
    const heard = spectrum(steadySound({ wave: 'saw' }, hz, { sampleRate }), sampleRate);
    const strayOf = (n) =>
      Math.abs(toDb((n * amplitudeAt(heard, n * hz)) / amplitudeAt(heard, hz)));
    return Array.from({ length: 14000 / hz }, (_, index) => strayOf(index + 1));
  });
  return Math.max(...each);
}

/** The amplitude of what lies above a sine at `hz`, as a share of the sine's. A square has 0.48. */
export function harmonicDistortion(samples, hz) {
  const heard = spectrum(samples, RATE);
  const above = powerWhere(heard, (binHz) => binHz > 1.5 * hz);
  return Math.sqrt(above / powerWhere(heard, (binHz) => binHz <= 1.5 * hz));
}
