import { countOf } from '../../utils/counts';
import { refusal } from '../../utils/refusal';
import { createStore } from '../../utils/store';
import { createBackups } from './backup/backups';
import { createExampleWave } from './exampleWave';
import { createImports } from './imports';
import { addAndPlayWave } from './offers/waveOffer';
import { writePresetFile } from './presetFile';
import { listFaults } from './refusals';

// Work that ends sooner is not worth a word.
const SLOW_MS = 400;

/**
 * Everything that enters or leaves as a file. `pending` is what the import dialog offers, and
 * `working` names a slow task. Only `accept` rejects; the other actions report by themselves.
 */
export function createExchange({ files, library, settings, recordings, notices, clock }) {
  const { getState, setState, subscribe } = createStore({ pending: null, working: null });
  const backups = createBackups({ files, library, settings, recordings, clock });

  async function work(label, task) {
    const cancel = clock.after(SLOW_MS, () => setState({ working: label }));
    try {
      return await task();
    } finally {
      cancel();
      if (getState().working === label) setState({ working: null });
    }
  }

  const { fail, ...imports } = createImports({
    library,
    backups,
    notices,
    clock,
    work,
    show: (pending) => setState({ pending }),
  });

  /** A button's action. A second tap while it runs does nothing, as phones open one sheet at a time. */
  function action(failure, task) {
    let running = null;
    return (...args) =>
      (running ??= task(...args)
        .catch((error) => notices.report(error, failure))
        .finally(() => (running = null)));
  }

  return {
    getState,
    subscribe,
    ...imports,

    /** Takes shared, opened and dropped files until the function that it returns is called. */
    listen: () => files.onIncoming(imports.receive, fail),

    pickFile: () => files.pick().then((incoming) => incoming && imports.receive(incoming), fail),

    addExampleWave: action('The example wave could not be added', async () => {
      await library.loadAll();
      await addAndPlayWave(library, createExampleWave());
    }),

    sharePreset: action('The preset could not be shared', async (id) => {
      await library.loadAll();
      const { presets, waves } = library;
      const preset = presets.get(id);
      if (!preset) throw refusal('This preset has been deleted');
      const wave = waves.getState().items.find((item) => item.id === preset.params.customWaveId);
      const samples = wave && waves.samplesOf(wave.id);
      await files.share(writePresetFile(preset, samples && { name: wave.name, samples }));
    }),

    backUp: action('The backup could not be made', async () => {
      const { share, faults } = await work('Backing up', backups.write);
      await share();
      if (faults.length) {
        notices.warn(`The backup lacks ${countOf(faults.length, 'recording')}`, listFaults(faults));
      }
    }),
  };
}
