import { createTestLibrary, openLibrary, testWave } from '../../support/library';

let library, patch, presets, waves, wave, preset;
const use = (next) => ({ patch, presets, waves } = library = next);

const SAW = { waveform: null, params: { wave: 'saw', customWaveId: null } };
const MISSING = 'The wave of “Reedy” is missing. It plays saw instead.';

beforeEach(async () => {
  use(await openLibrary());
  wave = await waves.add({ name: 'Reed', samples: testWave(3), sourceFileName: 'reed.wav' });
  patch.edit({ wave: 'custom', customWaveId: wave.id });
  preset = await presets.saveAsNew('Reedy');
});

test('the first note after a restart has its wave, sample for sample', async () => {
  await library.records.flush();
  use(createTestLibrary({ keyValue: library.keyValue }));
  await library.loadSound();
  expect(patch.getState().waveform).toEqual(testWave(3));
});

test('the waveform stays the same array through edits and loads', () => {
  const { waveform } = patch.getState();
  patch.edit({ gain: 0.5 });
  presets.load(preset.id);
  expect(patch.getState().waveform).toBe(waveform);
});

test('the same samples are stored once, and other samples get a free name', async () => {
  expect(await waves.add({ name: 'Again', samples: testWave(3) })).toBe(wave);
  expect(waves.find(testWave(4))).toBeUndefined();
  await waves.add({ name: 'reed', samples: testWave(4) });
  expect(waves.find(testWave(4)).name).toBe('reed (2)');
});

test('a renamed wave keeps its samples, its source and its presets', async () => {
  await waves.rename(wave.id, 'Oboe');
  use(await library.restart());
  expect(waves.getState().items).toEqual([{ ...wave, name: 'Oboe' }]);
  expect(patch.getState().params.wave).toBe('custom');
});

test('deleting the wave that is playing falls back to saw with a notice', async () => {
  await waves.remove(wave.id);
  expect(patch.getState()).toMatchObject(SAW);
  expect(library.told()).toEqual([MISSING]);
});

test.each([
  ['deleted', (data, key) => data.delete(key)],
  [
    'damaged within its samples',
    (data, key) => data.set(key, data.get(key).replace(/.{9}="/, '"')),
  ],
])('a preset whose wave is %s plays saw with a notice, and keeps its link', async (_, harm) => {
  presets.load('lead');
  harm(library.keyValue.data, `quartal/wave/${wave.id}`);
  use(await library.restart());
  presets.load(preset.id);
  expect(patch.getState()).toMatchObject({ ...SAW, dirty: false });
  expect(library.told()).toEqual([MISSING]);
  use(await library.restart());
  expect(patch.getState().dirty).toBe(false);
  expect(presets.get(preset.id).params.customWaveId).toBe(wave.id);
});

test('a sine that once had a custom wave stays a sine when that wave goes', async () => {
  patch.edit({ wave: 'sine' });
  await waves.remove(wave.id);
  expect(patch.getState().params).toMatchObject({ wave: 'sine', customWaveId: null });
  expect(library.told()).toEqual([]);
});
