// The fixture is storage as version 1 wrote it. Never change it: players' devices hold the same.
import { createFakeKeyValue } from '../../fakes/keyValue';
import frozen from '../../fixtures/storage-version-1.json';
import { openExchangeRig } from '../../support/exchangeRig';
import { testWave } from '../../support/library';

const dataOf = (start) =>
  frozen[Object.keys(frozen).find((key) => key.startsWith(`quartal/${start}`))].data;

test('every record of version 1 opens with each value that it holds', async () => {
  const data = new Map(Object.entries(frozen).map(([key, it]) => [key, JSON.stringify(it)]));
  const app = await openExchangeRig({ keyValue: createFakeKeyValue({ data }) });
  await app.loadAll();
  const { user, stars, lastUnsaved } = app.presets.getState();

  expect(app.told()).toEqual([]);
  expect(user).toMatchObject([dataOf('preset/')]);
  expect(stars).toEqual(dataOf('stars').ids);
  expect(lastUnsaved).toMatchObject(dataOf('app-state').lastUnsaved);
  expect(app.patch.getState()).toMatchObject(dataOf('app-state').sound);
  expect(app.waves.getState().items).toMatchObject([dataOf('wave/')]);
  expect(app.performanceList.getState()).toMatchObject(dataOf('performance'));
  expect(app.preferences.getState()).toMatchObject(dataOf('preferences'));
  expect(app.midi.getState().config).toMatchObject(dataOf('midi'));
  expect(app.audio.getState().settings).toMatchObject(dataOf('audio'));

  app.presets.load(user[0].id);
  expect(app.patch.getState()).toMatchObject({
    params: dataOf('preset/').params,
    waveform: testWave(3),
  });
});
