import { Linking, Platform } from 'react-native';

import { files } from '../../src/services/device/files';
import { disk, DOCUMENTS } from '../fakes/phoneFiles/fileSystem';
import { ExpoSharing, sheets } from '../fakes/phoneFiles/sheets';

jest.mock('expo-modules-core', () => require('../fakes/phoneFiles').mockExpoModules());

const BYTES = [10, 11, 12, 13, 14];
const preset = (name) => ({
  name,
  mimeType: 'application/octet-stream',
  bytes: Uint8Array.from(BYTES),
});
const settle = () => new Promise((resolve) => setTimeout(resolve));

/** Launches with `initialLink`. `open(link)` sends another to the running app. */
async function launch(initialLink = null) {
  const [arrived, errors, listeners] = [[], [], new Set()];
  Linking.getInitialURL.mockResolvedValue(initialLink);
  Linking.addEventListener.mockImplementation((type, listener) => {
    expect(type).toBe('url');
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const stop = files.onIncoming(
    (file) => arrived.push(file),
    (error) => errors.push(error.message)
  );
  await settle();
  const open = (url) => {
    listeners.forEach((listener) => listener({ url }));
    return settle();
  };
  return { arrived, errors, open, stop };
}

async function expectReadable(file, name) {
  expect(file).toMatchObject({ name, size: BYTES.length });
  expect([...(await file.read())]).toEqual(BYTES);
  expect([...(await file.read(1, 3))]).toEqual([11, 12]);
  file.release();
}

beforeEach(() => {
  disk.reset();
  sheets.reset();
});

afterEach(() => {
  expect(disk.openHandles).toBe(0);
  delete ExpoSharing.isAvailableAsync;
});

test('a picked file is read whole or in part, and leaves no copy behind', async () => {
  expect(await files.pick()).toBeNull();
  sheets.picked = { name: 'Saw.WAV', bytes: BYTES };
  const [file, secondTap] = await Promise.all([files.pick(), files.pick()]);
  expect(secondTap).toBeNull();
  await expectReadable(file, 'Saw.WAV');
  expect(disk.ownFiles()).toEqual([]);
});

test.each(['Lead.quartal', 'Uşşak 🎸 [live] ^{50%} #2 `x` %41.quartal'])(
  '%s reaches the share sheet under its name, twice running',
  async (name) => {
    await files.share(preset(name));
    await files.share(preset(name));
    expect(sheets.sent).toEqual(Array(2).fill({ ...preset(name), bytes: BYTES }));
  }
);

test('a file written in chunks from one reused buffer is shared whole', async () => {
  const writer = files.createWriter({ name: 'Take.wav', mimeType: 'audio/wav' });
  const buffer = new Uint8Array(3);
  await writer.write(buffer.fill(1));
  await writer.write(buffer.fill(2).subarray(1));
  await writer.share();
  expect(sheets.sent).toEqual([
    { name: 'Take.wav', mimeType: 'audio/wav', bytes: [1, 1, 1, 2, 2] },
  ]);
});

test('a shared file stays for the other app, and is cleared the next day', async () => {
  await files.share(preset('Monday.quartal'));
  expect(disk.ownFiles()).toHaveLength(1);
  const tomorrow = jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 24 * 3600 * 1000);
  await files.share(preset('Tuesday.quartal'));
  tomorrow.mockRestore();
  expect(disk.ownFiles()).toEqual([expect.stringMatching(/Tuesday/)]);
});

test('a share that is unavailable, or does not fit the disk, says so and leaves no file', async () => {
  ExpoSharing.isAvailableAsync = async () => false;
  await expect(files.share(preset('a'))).rejects.toThrow('Sharing is not available');
  disk.isFull = true;
  await expect(files.share(preset('a'))).rejects.toThrow('No space left');
  expect(disk.ownFiles()).toEqual([]);
});

test('links that are no file are ignored', async () => {
  const app = await launch('quartal://');
  await app.open('quartal://expo-development-client/?url=x');
  expect([app.arrived, app.errors]).toEqual([[], []]);
});

const OPEN_WITH = Platform.select({
  ios: `${DOCUMENTS.replace('/var', '/private/var')}Inbox/`,
  android: 'content://com.example.files/external/',
});

test('"Open with" works at a cold start and while running, until we stop listening', async () => {
  const links = ['Bright%20S%C3%A4ge.wav', 'Lead.quartal', 'Late.wav'].map((it) => OPEN_WITH + it);
  links.slice(0, 2).forEach((link) => disk.put(link, BYTES));
  const app = await launch(links[0]);
  await app.open(links[1]);
  await expectReadable(app.arrived[0], 'Bright Säge.wav');
  await expectReadable(app.arrived[1], 'Lead.quartal');
  expect(disk.ownFiles()).toEqual([]);

  app.stop();
  disk.put(links[2], BYTES);
  await app.open(links[2]);
  expect(app.arrived).toHaveLength(2);
});

if (Platform.OS === 'ios') {
  test('a file outside our own folders is never deleted', async () => {
    const link = 'file:///private/var/mobile/Library/Mobile%20Documents/Documents/Inbox/Saw.wav';
    disk.put(link, BYTES);
    await expectReadable((await launch(link)).arrived[0], 'Saw.wav');
    expect(disk.get(link)).toHaveLength(BYTES.length);
  });

  test('the launch link is ignored once its file has been imported', async () => {
    expect(await launch(`${OPEN_WITH}Gone.wav`)).toMatchObject({ arrived: [], errors: [] });
  });
} else {
  const SHARE_LINK = 'quartal://expo-sharing';

  function receive(...names) {
    sheets.received = names.map((name, index) => ({ name, value: `content://media/${index}` }));
    sheets.received.forEach(({ value }) => disk.put(value, BYTES));
  }

  test('shares arrive once each, under their own names, at a cold start and while running', async () => {
    receive('Saw [soft].wav');
    const app = await launch(SHARE_LINK);
    receive('A.quartal', 'B.quartal');
    await app.open(SHARE_LINK);
    await app.open(SHARE_LINK);

    expect([app.arrived.length, app.errors]).toEqual([3, []]);
    for (const name of ['Saw [soft].wav', 'A.quartal', 'B.quartal']) {
      await expectReadable(app.arrived.shift(), name);
    }
    expect(disk.ownFiles()).toEqual([]);
    expect(disk.get('content://media/0')).toHaveLength(BYTES.length);
  });

  test('a shared web address is never fetched', async () => {
    sheets.received = [{ value: 'https://example.com/saw.wav' }];
    expect((await launch(SHARE_LINK)).arrived).toEqual([]);
    expect(sheets.fetched).toEqual([]);
  });

  test('a file that its app will not hand over is reported', async () => {
    expect((await launch(`${OPEN_WITH}Secret.wav`)).errors).toEqual(['Permission Denial']);
  });
}
