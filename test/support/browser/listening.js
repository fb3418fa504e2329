import { centsBetween, partials, peak, pitchHz } from '../measure';

const FINE = { frames: 16384 };

/** MIDI note numbers, with fractions, so that a test can name a pitch. */
const noteOf = (hz) => 69 + centsBetween(hz, 440) / 100;

export async function hearNote(app) {
  const { left, sampleRate } = await app.ear.hear(FINE);
  return noteOf(pitchHz(left, sampleRate));
}

/** Each pitch in a chord of plain sines, lowest first, to a tenth of a semitone. */
export async function hearChord(app) {
  const { left, sampleRate } = await app.ear.hear({ frames: 32768 });
  return partials(left, sampleRate, 15)
    .map(({ hz }) => Math.round(noteOf(hz) * 10) / 10)
    .sort((a, b) => a - b);
}

export const hearPeak = async (app, options) => peak((await app.ear.hear(options)).left);

/** Takes the first preset down to a dry sine through the menu, and leaves the menu open. */
export async function choosePlainSine(app) {
  const zero = async (keys) => {
    for (const key of keys) await app.fingers.tap(await app.pointIn(`control-${key}`, 0.01));
  };
  await app.openTab('sound');
  await app.tap('control-wave-sine');
  await zero(['octaveHarmonic', 'fifthHarmonic', 'fmAmount', 'touchFmAmount', 'gain', 'body']);
  await app.openTab('effects');
  await zero(['delayMix', 'reverbMix']);
}
