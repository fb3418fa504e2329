import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MAX_RECORDING_BYTES, MAX_TAKE_BYTES } from '../../../src/constants/takes';
import { createFakeTakeStore } from '../../fakes/takeStore';
import { openStudio } from '../../support/studio';

const FIXTURE = path.join(__dirname, '../../fixtures/recording-v1');

const namesIn = (studio) =>
  studio
    .items()
    .map(({ name }) => name)
    .sort();

const recordNote = (studio, ms = 500) =>
  studio.record(() => {
    studio.down(1, 0);
    studio.wait(ms);
    studio.up(1);
  });

test('recordings, their names and their deletion survive a restart', async () => {
  const studio = await openStudio();
  const ids = [];
  for (let count = 0; count < 4; count++) ids.push((await recordNote(studio)).id);
  await studio.recordings.rename(ids[0], '  Taksim\u00a0<b>🎻 ');
  await studio.recordings.rename(ids[1], 'recording 4');
  await studio.recordings.remove(ids[2]);
  await expect(studio.recordings.rename(ids[0], ' ')).rejects.toThrow('Enter a name');
  expect(namesIn(await studio.restart())).toEqual([
    'Recording 4',
    'Taksim\u00a0<b>🎻',
    'recording 4 (2)',
  ]);
  expect(studio.takeStore.texts.size).toBe(6);
});

test('a recording is listed by the time that its stop is announced', async () => {
  const { recordings, items } = await openStudio();
  const listed = [];
  recordings.onStopped((item) => listed.push(items().includes(item)));
  recordings.start();
  recordings.stop();
  recordings.stop();
  expect(listed).toEqual([true]);
});

test('at ten minutes recording stops, says so and keeps all of it', async () => {
  const studio = await openStudio();
  const item = await studio.record(() => {
    studio.wait(599000);
    studio.down(1, 4);
    studio.wait(5000);
    expect(studio.recordings.getState().recording).toBe(false);
  });
  expect(studio.told()).toEqual([expect.stringContaining('limit of 10 minutes')]);
  expect(item.seconds).toBeCloseTo(600.3, 0);
  studio.up(1);
  await studio.play(item.id);
  studio.wait(599900);
  expect(studio.notes()).toEqual([64]);
});

test('recording stops at its limit of size too', async () => {
  const studio = await openStudio();
  const hugeId = 'x'.repeat(100000);
  studio.recordings.start();
  for (let count = 0; count < 1100; count++) studio.up(hugeId);
  expect(studio.told()).toEqual([expect.stringContaining('limit of 96 MB')]);
  const { length } = await studio.recordings.readFile(studio.items()[0].id);
  expect(length).toBeGreaterThan(MAX_RECORDING_BYTES);
  expect(length).toBeLessThan(MAX_TAKE_BYTES);
});

test('an app that is killed while recording has lost only the last seconds', async () => {
  const studio = await openStudio();
  studio.recordings.start();
  studio.down(1, 2);
  studio.wait(7000);
  await new Promise(setImmediate);
  const next = await studio.restart();
  expect(next.items()).toMatchObject([{ name: 'Recording 1', seconds: 6 }]);
  await next.play(next.items()[0].id);
  expect(next.notes()).toEqual([62]);
  next.wait(6000);
  expect(next.notes()).toEqual([]);
});

test.each([0, 1, 2, 3, 4, 5])('storage that fails at write %i loses nothing', async (roomFor) => {
  const studio = await openStudio();
  await recordNote(studio);
  studio.takeStore.roomFor = roomFor;
  const item = await studio.record(() => {
    for (const column of [0, 1, 2]) {
      studio.down(1, column);
      studio.wait(1900);
    }
    studio.up(1);
  });
  expect(item.unsaved).toBe(true);
  expect(studio.told()).toEqual([expect.stringContaining('could not be saved')]);
  expect(namesIn(await studio.restart())).toContain('Recording 1');

  const whole = await studio.recordings.readFile(item.id);
  studio.takeStore.roomFor = Infinity;
  await studio.recordings.saveAgain(item.id);
  const next = await studio.restart();
  expect([namesIn(next), next.told()]).toEqual([['Recording 1', 'Recording 2'], []]);
  const saved = next.items().find(({ name }) => name === item.name);
  expect(await next.recordings.readFile(saved.id)).toEqual(whole);
});

test('a rename that is cut short is refused, and keeps the old name', async () => {
  const studio = await openStudio();
  const { id } = await recordNote(studio);
  studio.takeStore.roomFor = 0;
  await expect(studio.recordings.rename(id, 'Solo')).rejects.toThrow('could not be saved');
  expect(namesIn(await studio.restart())).toEqual(['Recording 1']);
});

test('a damaged recording and a newer one are reported and left alone', async () => {
  const studio = await openStudio();
  await recordNote(studio);
  studio.takeStore.texts.set('a.info', '{"vers').set('b.info', '\n{"version":2,"data":{}}');
  const next = await studio.restart();
  expect([namesIn(next), next.told().length]).toEqual([['Recording 1'], 2]);
  expect(next.takeStore.texts).toEqual(studio.takeStore.texts);
});

test('a recording restored from its file is equal, and is added once', async () => {
  const studio = await openStudio();
  const item = await recordNote(studio);
  const bytes = await studio.recordings.readFile(item.id);
  const { recordings, items } = await openStudio();
  await expect(recordings.restore(item, bytes.slice(0, 99))).rejects.toThrow('not a valid take');
  expect(await Promise.all([1, 2].map(() => recordings.restore(item, bytes)))).toEqual([
    true,
    false,
  ]);
  expect(items()).toEqual([item]);
  expect(await recordings.readFile(item.id)).toEqual(bytes);
});

// The fixture is what version 1 stored. It must never be regenerated.
test('a recording of version 1 plays as it did', async () => {
  const files = readdirSync(FIXTURE).map((name) => [
    name,
    readFileSync(path.join(FIXTURE, name), 'utf8'),
  ]);
  const { items, play, wait, notes, engine } = await openStudio({
    takeStore: createFakeTakeStore(files),
  });
  expect(items()).toMatchObject([{ name: 'Drone and solo' }]);
  await play(items()[0].id);
  const heard = Array.from({ length: 8 }, () => {
    wait(400);
    const now = notes();
    wait(100);
    return now;
  });
  expect(heard).toEqual([[48, 62], [48, 64], [48, 65], [48, 59], [48, 71], [48, 63.5], [], [60]]);
  expect(engine.callsOf('setWaveform').some(([samples]) => samples?.length === 2048)).toBe(true);
});
