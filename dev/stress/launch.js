import factoryPresets from '../../assets/factory-presets.json';
import { createEngine } from '../../modules/synth/engine';
import { createKernel } from '../../modules/synth/kernel';
import { createQuartal } from '../../src/services/createQuartal';
import { connectKeyboard } from '../../src/services/play/keyboard';
import { createTouchTracker } from '../../src/services/play/touchTracker';
import { createSteppedClock } from '../../src/utils/steppedClock';
import { createFakeFiles } from '../../test/fakes/files';
import { createFakeHost, createFakeRouting } from '../../test/fakes/host';
import { createFakeKeys } from '../../test/fakes/keys';
import { createFakeKeyValue } from '../../test/fakes/keyValue';
import { createFakeLifecycle } from '../../test/fakes/lifecycle';
import { createFakeMidiPort } from '../../test/fakes/midiPort';
import { createFakeTakeStore } from '../../test/fakes/takeStore';
import { createMidiReceiver } from '../../test/support/midiReceiver';
import { createVoiceLedger } from '../../test/support/voiceLedger';

export const GRID = { width: 780, height: 330 };

export const DESTINATIONS = ['hardware', 'network', 'virtual'].map((kind) => ({
  id: kind,
  name: kind,
  kind,
}));

/**
 * The app's own services and kernel on fake devices, with a model synth behind each destination.
 * `damage(backings)` lets a test break one, to show that the run notices.
 */
export async function launch(sampleRate, damage) {
  const clock = createSteppedClock();
  const kernel = createKernel(sampleRate);
  const engine = createEngine({ send: kernel.receive, defer: (task) => clock.after(2, task) });
  const synths = {};
  let lastId = 0;
  const backings = {
    clock,
    host: createFakeHost({ engine, sampleRate }),
    routing: createFakeRouting(),
    midiPort: createFakeMidiPort({
      destinations: DESTINATIONS,
      hasVirtualSource: true,
      deliver: (bytes, id) => (synths[id] ??= createMidiReceiver()).receive(bytes),
    }),
    keyValue: createFakeKeyValue(),
    takeStore: createFakeTakeStore(),
    files: createFakeFiles(),
    lifecycle: createFakeLifecycle(),
    readFactoryPresets: async () => factoryPresets,
    haptics: { tap() {} },
    newId: () => `id-${++lastId}`,
  };
  damage?.(backings);

  const app = createQuartal(backings);
  const { instrument, patch, midi } = app;
  const ledger = createVoiceLedger();
  const keys = createFakeKeys();
  const touches = createTouchTracker(instrument.handle);
  instrument.listen(ledger.listener);
  connectKeyboard({ keys, instrument, patch, wake: app.audio.wake });
  patch.subscribe(({ params: { rows, columns } }) =>
    touches.setGeometry({ ...GRID, rows, columns })
  );
  await app.start();
  await app.loadRest();
  await midi.open();
  DESTINATIONS.forEach(({ id }) => midi.setDestination(id, true));

  return { ...backings, ...app, sampleRate, kernel, synths, ledger, keys, touches };
}
