import { waveFromText, waveToText } from '../../utils/waveText';
import { createShelf, readTimestamp, timestamp } from './shelf';

// Samples stay as text until a wave is played or drawn: decoding them all would slow the launch.
const readWave = ({ name, sourceFileName, importedAt, samples }, id) =>
  typeof samples === 'string' && {
    id,
    name,
    sourceFileName: typeof sourceFileName === 'string' ? sourceFileName : '',
    importedAt: readTimestamp(importedAt),
    samples,
  };

export const createWaveShelf = ({ records, newId }) =>
  createShelf({ records, newId, noun: 'wave', dateKey: 'importedAt', read: readWave });

/** The player's imported waves. */
export function createWaves({ waveShelf }) {
  const withText = (text) => waveShelf.getState().items.find(({ samples }) => samples === text);
  const decoded = new WeakMap();

  /** The same array each time, so its tables are built once. Null if the wave is gone or damaged. */
  function samplesOf(id) {
    const wave = waveShelf.get(id);
    if (wave && !decoded.has(wave)) decoded.set(wave, waveFromText(wave.samples));
    return decoded.get(wave) ?? null;
  }

  return {
    getState: waveShelf.getState,
    subscribe: waveShelf.subscribe,
    find: (samples) => withText(waveToText(samples)),
    samplesOf,

    /** Samples that the library already holds give the wave that holds them. */
    add: ({ name, samples, sourceFileName = '' }) =>
      waveShelf.inTurn(() => {
        const wave = {
          name,
          sourceFileName,
          importedAt: timestamp(),
          samples: waveToText(samples),
        };
        return withText(wave.samples) ?? waveShelf.insert(wave);
      }),

    rename: (id, name) => waveShelf.change(id, { name }),
    remove: waveShelf.remove,
  };
}
