import { createMidiOutput } from '../../src/services/midi/midiOutput';
import { createNotices } from '../../src/services/notices';
import { createInstrument } from '../../src/services/play/instrument';
import { createRecords } from '../../src/services/storage/records';
import { editParams, readParams } from '../../src/utils/params';
import { createSteppedClock } from '../../src/utils/steppedClock';
import { createStore } from '../../src/utils/store';
import { createFakeEngine } from '../fakes/engine';
import { createFakeKeyValue } from '../fakes/keyValue';
import { createFakeLifecycle } from '../fakes/lifecycle';
import { createFakeMidiPort } from '../fakes/midiPort';

/**
 * The real play rules and MIDI output on a fake port. Unless `params` says otherwise, the first pad
 * is middle C and nothing snaps. Columns and rows count from that pad's centre.
 */
export function createMidiRig({
  params,
  port = createFakeMidiPort(),
  keyValue = createFakeKeyValue(),
  engine = createFakeEngine(),
} = {}) {
  const clock = createSteppedClock();
  const notices = createNotices({ clock });
  const records = createRecords({ keyValue, notices, clock });
  const lifecycle = createFakeLifecycle();
  const patch = createStore({
    params: readParams({ baseNote: 60, snapSpeed: 0, ...params }).params,
    waveform: null,
    loadCount: 0,
  });
  const instrument = createInstrument({ clock, engine, patch });
  const midi = createMidiOutput({ port, instrument, records, notices, clock, lifecycle });
  const touch =
    (type) =>
    (id, column, row = 0) =>
      instrument.handle({ type, id, x: column + 0.5, y: row + 0.5 });

  return {
    ...{ clock, engine, instrument, keyValue, lifecycle, midi, notices, port, records },
    getParams: () => patch.getState().params,
    down: touch('down'),
    move: touch('move'),
    up: (id) => instrument.handle({ type: 'up', id }),
    edit: (changes) => patch.setState({ params: editParams(patch.getState().params, changes) }),
    loadPreset: (raw) =>
      patch.setState({ params: readParams(raw).params, loadCount: patch.getState().loadCount + 1 }),
  };
}

/** A rig with every destination enabled and set up, an idle cable and nothing in `port.sent`. */
export async function connectMidiRig({ config = {}, ...options } = {}) {
  const rig = createMidiRig(options);
  const { midi, clock, port } = rig;
  await midi.load();
  await midi.open();
  midi.update(config);
  midi.getState().destinations.forEach(({ id }) => midi.setDestination(id, true));
  clock.advance(1000);
  port.sent.length = 0;
  return rig;
}
