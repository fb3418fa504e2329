import { openLibrary, testSnapshot, testWave } from '../../support/library';

const BACKUP = testSnapshot([{ gain: 0.1 }, { gain: 0.2 }, { gain: 0.3 }], 2);
const [FIRST] = BACKUP.presets;

let library;
beforeEach(async () => {
  library = await openLibrary();
});

test('a snapshot restored into an empty library is equal', async () => {
  await library.restore({ ...BACKUP, stars: [FIRST.id, 'lute'], performance: ['body', 'gain'] });
  await library.presets.duplicate(FIRST.id);
  const snapshot = await library.snapshot();
  const empty = await openLibrary();
  expect(await empty.restore(snapshot)).toEqual({ presets: 4, waves: 2 });
  expect(await (await empty.restart()).snapshot()).toEqual(snapshot);
});

test('a preset that changed since the backup stays, beside its older self, once', async () => {
  await library.restore(BACKUP);
  library.patch.edit({ gain: 0.9 });
  await library.presets.overwrite(FIRST.id);
  expect(await library.restore({ ...BACKUP, stars: [FIRST.id] })).toEqual({ presets: 1, waves: 0 });
  expect(await library.restore(BACKUP)).toEqual({ presets: 0, waves: 0 });

  const [olderId] = library.presets.getState().stars;
  expect(library.presets.get(FIRST.id)).toMatchObject({ name: FIRST.name, params: { gain: 0.9 } });
  expect(library.presets.get(olderId)).toMatchObject({
    name: `${FIRST.name} (2)`,
    params: FIRST.params,
  });
});

test('a preset is linked to the wave here that has the same samples', async () => {
  const wave = await library.waves.add({ name: 'Mine', samples: testWave(1) });
  expect(await library.restore(BACKUP)).toEqual({ presets: 3, waves: 1 });
  expect(library.presets.get(FIRST.id).params.customWaveId).toBe(wave.id);
});

test('a restored wave mends the presets that had lost it', async () => {
  await library.restore(BACKUP);
  await library.waves.remove(FIRST.params.customWaveId);
  expect(await library.restore(BACKUP)).toEqual({ presets: 0, waves: 1 });
  library.presets.load(FIRST.id);
  expect(library.patch.getState().waveform).toEqual(testWave(1));
});

test("a backup cannot take a factory preset's place", async () => {
  await library.restore({ ...BACKUP, presets: [{ ...FIRST, id: 'lead' }] });
  expect(library.presets.get('lead').isFactory).toBe(true);
  expect(library.presets.getState().user).toHaveLength(1);
});

test('restoring again finishes a restore that storage cut short', async () => {
  library.keyValue.failsAt = (write) => write === 4;
  await expect(library.restore(BACKUP)).rejects.toThrow('Could not save all of the presets');
  expect(await library.restore(BACKUP)).toEqual({ presets: 1, waves: 0 });
});
