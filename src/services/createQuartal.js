import { createAudioSession } from './audio/audioSession';
import { createExchange } from './files/exchange';
import { createHints } from './hints';
import { createLibrary } from './library';
import { createMidiOutput } from './midi/midiOutput';
import { createNotices } from './notices';
import { createInstrument } from './play/instrument';
import { createRecordings } from './recording/recordings';
import { createRecords } from './storage/records';

/** Builds every service on the given backings and joins them up. Each takes those that it needs. */
export function createQuartal(backings) {
  const notices = createNotices(backings);
  const records = createRecords({ ...backings, notices });
  const common = { ...backings, notices, records };

  const library = createLibrary(common);
  const { patch } = library;
  const instrument = createInstrument({ ...common, engine: backings.host.engine, patch });
  const audio = createAudioSession(common);
  const midi = createMidiOutput({ ...common, port: backings.midiPort, instrument });
  const recordings = createRecordings({ ...common, instrument, patch, midi });
  const exchange = createExchange({ ...common, library, settings: { midi, audio }, recordings });
  const hints = createHints({ instrument, preferences: library.preferences });

  audio.onInterruption(() => instrument.handle({ type: 'releaseAll' }));
  midi.subscribe(({ config }) => audio.setSoundWanted(config.builtInSound));
  backings.lifecycle.onBackground(() => records.flush());

  return {
    notices,
    library,
    patch,
    instrument,
    audio,
    midi,
    recordings,
    exchange,
    hints,

    /** Loads what the first note needs. */
    async start() {
      await Promise.all([library.loadSound(), midi.load()]);
      audio.load();
      hints.begin();
    },

    /** Loads what can wait until the grid is playing. */
    loadRest: () => Promise.all([library.loadAll(), recordings.load()]),
  };
}
