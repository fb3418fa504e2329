import { readFileSync } from 'node:fs';

import { DEFAULT_MIDI_CONFIG } from '../../src/constants/midiConfig';
import { openFakeExportThread } from '../fakes/exportThread';
import { PHONES, startWorkletRuntime } from '../support/phoneBundle';
import { copyOnto } from '../support/phoneBundle/nativeSide';

const log = readFileSync(require.resolve('../fixtures/recording-v1/drone.take'), 'utf8');

async function fileFrom(thread, request) {
  const parts = [];
  for (let chunk = await thread.start(request); chunk; chunk = await thread.next()) {
    parts.push(Buffer.from(chunk.bytes ?? []));
  }
  thread.close();
  return Buffer.concat(parts);
}

/** The bundle's own export thread, with a second bare runtime behind it. */
function connectThreads(platform) {
  const { global: touch, exported } = startWorkletRuntime(platform);
  const native = touch.__workletsModuleProxy;
  // A function of the touch thread crosses as a number, which only `handlePromise` can use.
  const remotes = [];
  Object.assign(native, {
    createSerializableNonWorkletFunction: (remote) =>
      native.createSerializableNumber(remotes.push(remote) - 1),
    createWorkletRuntime(name, initializer) {
      const worker = startWorkletRuntime(platform).global;
      Object.assign(worker.__workletsModuleProxy, {
        handlePromise: (index, value) => remotes[index](copyOnto(touch, value)),
      });
      copyOnto(worker, initializer)();
      return worker;
    },
    scheduleOnRuntime: (worker, worklet) => setImmediate(() => copyOnto(worker, worklet)()),
  });
  return {
    open: exported('openExportThread'),
    own: (value) => touch.JSON.parse(JSON.stringify(value)),
  };
}

describe.each(PHONES)('the export thread in the exported %s bundle', (platform) => {
  let phone;
  beforeAll(() => {
    phone = connectThreads(platform);
  });

  test.each(['wav', 'midi'])('writes the same %s file as Node', async (format) => {
    const request = { format, log, seconds: 4.3, midiConfig: DEFAULT_MIDI_CONFIG };
    const inNode = await fileFrom(openFakeExportThread(), request);
    const onPhone = await fileFrom(phone.open(), phone.own(request));
    expect(inNode.length).toBeGreaterThan(400);
    expect(onPhone.equals(inNode)).toBe(true);
  });
});
