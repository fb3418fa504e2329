import { centsBetween, partials, peak } from '../measure';
import { pickFile } from './files';
import { eventually } from './index';

/** Imports a preset of plain sines, with middle C on the first pad, so each partial is a note. */
export async function loadSines(app, params) {
  const sines = { wave: 'sine', baseNote: 60, startInTune: true, releaseMs: 20, ...params };
  const preset = { format: 'quartal-preset', version: 1, name: 'Sines', params: sines };
  await app.tap('open-presets');
  await pickFile(app, 'import-file', { name: 'Sines.quartal', bytes: JSON.stringify(preset) });
  await app.tap('confirm');
  await app.find('confirm').waitFor({ state: 'detached' });
  await closePanel(app);
}

export async function closePanel(app) {
  await app.tap('close-panel');
  await app.find('close-panel').waitFor({ state: 'detached' });
}

/** Waits until the page sounds these MIDI notes, lowest first, each within half a cent. */
export const expectNotes = (app, notes) =>
  eventually(async () => {
    const { left, sampleRate } = await app.ear.hear({ afterSeconds: 0.05 });
    const found = peak(left) < 1e-4 ? [] : partials(left, sampleRate);
    const heard = found.map(({ hz }) => 69 + centsBetween(hz, 440) / 100).sort((a, b) => a - b);
    expect(heard).toEqual(notes.map((note) => expect.closeTo(note, 2)));
  });
