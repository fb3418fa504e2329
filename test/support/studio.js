import { DEFAULT_MIDI_CONFIG } from '../../src/constants/midiConfig';
import { createInstrument } from '../../src/services/play/instrument';
import { connectKeyboard } from '../../src/services/play/keyboard';
import { createRecordings } from '../../src/services/recording/recordings';
import { createFakeEngine } from '../fakes/engine';
import { openFakeExportThread } from '../fakes/exportThread';
import { createFakeFiles } from '../fakes/files';
import { createFakeKeys } from '../fakes/keys';
import { createFakeTakeStore } from '../fakes/takeStore';
import { openLibrary } from './library';
import { gesturesOn } from './playRules';
import { createVoiceLedger } from './voiceLedger';

/** The instrument with its patch, keyboard and recordings: a sine, from middle C, with no snap. */
export async function openStudio({
  takeStore = createFakeTakeStore(),
  openExportThread = openFakeExportThread,
} = {}) {
  const library = await openLibrary();
  const { clock, patch, notices } = library;
  patch.edit({ wave: 'sine', fmAmount: 0, baseNote: 60, snapSpeed: 0 });
  const engine = createFakeEngine();
  const files = createFakeFiles();
  const keys = createFakeKeys();
  const ledger = createVoiceLedger();
  const instrument = createInstrument({ clock, engine, patch });
  instrument.listen(ledger.listener);
  connectKeyboard({ keys, instrument, patch });
  const parts = { instrument, patch, takeStore, files, openExportThread, clock, notices };
  const recordings = createRecordings({
    ...parts,
    midi: { getState: () => ({ config: DEFAULT_MIDI_CONFIG }) },
    newId: () => crypto.randomUUID(),
  });
  await recordings.load();

  return {
    ...library,
    ...parts,
    ...ledger,
    ...gesturesOn(instrument.handle),
    engine,
    keys,
    recordings,
    wait: clock.advance,
    items: () => recordings.getState().items,
    /** Records what `perform` does, and resolves to the recording once it is stored. */
    async record(perform) {
      recordings.start();
      await perform();
      await recordings.stop();
      return recordings.getState().items[0];
    },
    async play(id) {
      await recordings.play(id);
      clock.advance(0);
    },
    restart: () => openStudio({ takeStore: createFakeTakeStore(takeStore.texts) }),
  };
}
