import { readFileSync } from 'node:fs';
import { strToU8, unzipSync, zipSync } from 'fflate';

import { MAX_BACKUP_PART_BYTES, MAX_IMPORT_BYTES, MEGABYTE } from '../../../src/constants/limits';
import { MAX_TAKE_BYTES } from '../../../src/constants/takes';
import { writeBackup } from '../../../src/services/files/backup/backupFile';
import { createFakeFiles, incomingFile } from '../../fakes/files';
import { openExchangeRig } from '../../support/exchangeRig';
import { causeOf, readIncoming } from '../../support/importing';
import { testWave } from '../../support/library';
import { largestError, sineCycle } from '../../support/waveFiles';

const CONTENTS = 'quartal-backup.json';
const frozen = readFileSync(require.resolve('../../fixtures/files/version-1.quartalbackup'));

async function furnishedApp() {
  const app = await openExchangeRig();
  await app.loadAll();
  const wave = await app.waves.add({ name: 'Reed', samples: testWave(2), sourceFileName: 'r.wav' });
  await app.waves.add({ name: 'Unused', samples: testWave(3) });
  const params = { wave: 'custom', customWaveId: wave.id };
  const lead = await app.presets.add({ name: 'Ney 🎶', params });
  await app.presets.add({ name: 'Bass', params: { gain: 0.7 } });
  ['organ', lead.id].forEach((id) => app.presets.toggleStar(id));
  ['releaseMs', 'delayMix'].forEach((key) => app.performanceList.toggle(key));
  app.preferences.update({ keepTuning: true });
  app.midi.update({ mode: 'single', bendRangeSemis: 2 });
  app.audio.setSetting('monoOut', true);
  await app.record();
  await app.record(0.2);
  return app;
}

async function belongings({ library, recordings, preferences, midi, audio }) {
  const takes = {};
  for (const item of recordings.getState().items) {
    takes[item.id] = { ...item, take: JSON.parse(Buffer.from(await recordings.readFile(item.id))) };
  }
  const settings = [
    preferences.getState().keepTuning,
    midi.getState().config,
    audio.getState().settings,
  ];
  return { ...(await library.snapshot()), takes, settings };
}

function withContents(edit) {
  const parts = unzipSync(frozen);
  const contents = JSON.parse(Buffer.from(parts[CONTENTS]));
  edit(contents);
  return zipSync({ ...parts, [CONTENTS]: strToU8(JSON.stringify(contents)) });
}

let source;
let backup;
let target;

beforeEach(async () => {
  source = await furnishedApp();
  backup = await source.backUp();
  target = await openExchangeRig();
});

test('a backup restored into an empty install is equal, and restoring it again adds nothing', async () => {
  expect(backup.name).toMatch(/^Quartal \d{4}-\d\d-\d\d\.quartalbackup$/);
  expect(await target.open(backup)).toMatchObject({ holds: '2 presets, 2 waves, 2 recordings' });
  await target.confirm();
  expect(await belongings(target)).toEqual(await belongings(source));
  expect(target.told()).toEqual([['Backup restored', 'Added 2 presets, 2 waves, 2 recordings.']]);

  await target.importFile(backup);
  expect(await belongings(target)).toEqual(await belongings(source));
  expect(target.told()).toEqual([['Backup restored', 'No preset, wave or recording was added.']]);
});

test('restoring keeps later edits and changed settings, and brings back what was deleted', async () => {
  const named = (name) => source.presets.getState().user.find((preset) => preset.name === name);
  source.patch.edit({ gain: 0.1 });
  await source.presets.overwrite(named('Bass').id);
  await source.waves.remove(named('Ney 🎶').params.customWaveId);
  source.midi.update({ bendRangeSemis: 12 });

  await source.importFile(backup);
  await source.importFile(backup);
  expect(source.presets.getState().user).toHaveLength(3);
  expect([named('Bass').params.gain, named('Bass (2)').params.gain]).toEqual([0.1, 0.7]);
  expect(source.waves.samplesOf(named('Ney 🎶').params.customWaveId)).toEqual(testWave(2));
  expect(source.midi.getState().config.bendRangeSemis).toBe(12);
});

test('a restore that fails at any one write can be finished by trying again', async () => {
  for (let failing = 1; failing <= 4; failing++) {
    const app = await openExchangeRig();
    await app.open(backup);
    const earlier = app.keyValue.writes.length;
    app.keyValue.failsAt = (count) => count === earlier + failing;
    await expect(app.confirm()).rejects.toMatchObject({ name: 'Refusal' });
    await app.confirm();
    expect(await belongings(app)).toEqual(await belongings(source));
  }
});

test('closing the dialog in the middle of a restore lets it finish', async () => {
  const { id } = await target.open(backup);
  await Promise.all([target.exchange.accept(), target.exchange.dismiss(id)]);
  expect(await belongings(target)).toEqual(await belongings(source));
});

test('a backup that was unzipped and zipped again as a folder still restores', async () => {
  await target.importFile({
    name: 'Archive.zip',
    bytes: zipSync({ Mine: { ...unzipSync(backup.bytes) } }),
  });
  expect(await belongings(target)).toEqual(await belongings(source));
});

test('a damaged take is named, and everything else is restored', async () => {
  backup.bytes[200] ^= 1;
  await target.importFile(backup);
  expect(target.told()).toEqual([
    [
      '1 recording could not be restored',
      expect.stringMatching(/^Recording \d: .*damaged.*\nAdded 2 presets, 2 waves, 1 recording\.$/),
    ],
  ]);
});

test('a recording that cannot be read is named, and everything else is backed up', async () => {
  jest.spyOn(source.takeStore, 'read').mockRejectedValueOnce(new Error('I/O error'));
  const partial = await source.backUp();
  expect(source.told()).toEqual([
    ['The backup lacks 1 recording', expect.stringMatching(/^Recording \d: /)],
  ]);
  expect(await target.open(partial)).toMatchObject({ holds: '2 presets, 2 waves, 1 recording' });
});

test('a backup that the disk cannot hold is discarded and reported', async () => {
  const { createWriter } = source.files;
  const write = () => Promise.reject(new Error('No space left'));
  source.files.createWriter = (file) => ({ ...createWriter(file), write });
  expect(await source.backUp()).toBeUndefined();
  expect(source.files.discarded).toHaveLength(1);
  expect(source.told()).toEqual([['The backup could not be made', 'No space left']]);
});

test('a backup of version 1 opens', async () => {
  await target.importFile({ bytes: frozen });
  const { presets, stars, performance, takes } = await belongings(target);
  const params = { wave: 'custom', temperament: 53, tuningA4Hz: 415.3, polyMode: 'string' };
  expect(presets).toMatchObject([{ name: 'Flûte 🎶', params }]);
  expect(
    largestError(target.waves.samplesOf(presets[0].params.customWaveId), sineCycle(3))
  ).toBeLessThan(1e-4);
  expect([stars, performance]).toEqual([
    [presets[0].id, 'organ'],
    ['delayMix', 'releaseMs'],
  ]);
  expect(Object.values(takes)[0].take.events.filter(({ type }) => type === 'move')).toHaveLength(6);
  expect(target.midi.getState().config.bendRangeSemis).toBe(24);
  expect(target.audio.getState().settings.monoOut).toBe(true);
  expect(target.preferences.getState().keepLayout).toBe(true);
});

test('dates in another time zone are stored in UTC, which the library sorts by', async () => {
  const bytes = withContents((it) => (it.presets[0].createdAt = '2026-03-01T05:30:00+05:30'));
  await target.importFile({ bytes });
  expect(target.presets.getState().user[0].createdAt).toBe('2026-03-01T00:00:00.000Z');
});

test('one unreadable value is named, and does not cost the player the backup', async () => {
  const bytes = withContents((contents) => (contents.presets[0].params.gain = 'loud'));
  expect((await target.open({ bytes })).notes[0]).toMatch(/Flûte 🎶: gain must be a number/);
  await target.confirm();
  expect(target.presets.getState().user[0].params).toMatchObject({ gain: 0, temperament: 53 });
});

test.each([
  [/newer Quartal/, withContents((it) => (it.version = 2))],
  [/"recordings.0.id" must be letters/, withContents((it) => (it.recordings[0].id = '../x'))],
  [/"waves.0.samples" must be/, withContents((it) => (it.waves[0].samples = ''))],
  [/"presets" is missing/, withContents((it) => delete it.presets)],
  [/damaged or cut short/, frozen.subarray(0, -100)],
])('a backup is refused whole, %#: %s', async (cause, bytes) => {
  const message = 'This backup cannot be restored';
  expect(await causeOf(bytes, { name: 'a.quartalbackup', message })).toMatch(cause);
});

describe('any backup that can be written can be read', () => {
  async function written(count, take) {
    const files = createFakeFiles();
    const { write, share } = files.createWriter({});
    const recordings = Array.from({ length: count }, (_, n) => ({ id: `r${n}`, name: `R${n}` }));
    const contents = { ...(await source.snapshot()), settings: {}, recordings };
    await writeBackup({ contents, readTake: () => take, write, pace() {} });
    await share();
    return incomingFile('a', files.shared[0].bytes);
  }

  test('one larger than an import may be, and without holding it whole', async () => {
    const file = await written(3, new Uint8Array(11 * MEGABYTE));
    expect(file.size).toBeGreaterThan(MAX_IMPORT_BYTES);
    const { contents, readTake } = (await readIncoming(file)).backup;
    expect(file.bytesRead).toBeLessThan(MEGABYTE);
    expect((await readTake(contents.recordings[2])).length).toBe(11 * MEGABYTE);
  });

  test('one with the most recordings; one more is refused when writing', async () => {
    const { backup: read } = await readIncoming(await written(9999, strToU8('{}')));
    expect(read.contents.recordings).toHaveLength(9999);
    await expect(written(10000, strToU8('{}'))).rejects.toThrow('too large to back up');
  });

  test('one with the largest take', () => {
    expect(MAX_BACKUP_PART_BYTES).toBeGreaterThanOrEqual(MAX_TAKE_BYTES);
  });
});
