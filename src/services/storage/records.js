import { unwrap, wrap } from './envelope';
import { readRefusal, writeRefusal } from './refusals';

const PREFIX = 'quartal/';

/** A dragged slider is written once, when it has rested this long. */
const REST_MS = 400;

/** Versioned JSON records, one to a key. Settings and collections are built on these. */
export function createRecords({ keyValue, notices, clock }) {
  const waiting = new Set();
  let cancelTimer;

  const open = (text, readData, key) => (text == null ? {} : unwrap(text, readData, key));

  /** Gives `{ value }`, `{ fault }`, or neither where there is no record. Never rejects. */
  const read = (key, readData) =>
    keyValue.get(PREFIX + key).then(
      (text) => open(text, readData, key),
      () => ({ fault: 'unavailable' })
    );

  /** On Android one bad row fails the whole call, so a failure is retried key by key. */
  const readMany = (keys, readData) =>
    keyValue.getMany(keys.map((key) => PREFIX + key)).then(
      (texts) => texts.map((text, index) => open(text, readData, keys[index])),
      () => Promise.all(keys.map((key) => read(key, readData)))
    );

  /** Starts every waiting write before it returns, as a closing page gets no later turn. */
  async function flush() {
    cancelTimer?.();
    const saves = [...waiting];
    waiting.clear();
    const retryLater = (save, error) => {
      waiting.add(save);
      notices.report(error);
    };
    await Promise.all(saves.map((save) => save().catch((error) => retryLater(save, error))));
  }

  return {
    read,
    readMany,
    flush,

    async keysIn(folder) {
      const start = PREFIX + folder;
      const keys = await keyValue.keys();
      return keys.filter((key) => key.startsWith(start)).map((key) => key.slice(PREFIX.length));
    },

    /** Writes `[key, data]` pairs, or rejects with a refusal that names `label`. */
    write: (pairs, label) =>
      keyValue.setMany(pairs.map(([key, data]) => [PREFIX + key, wrap(data)])).catch((error) => {
        throw writeRefusal(`Could not save ${label}`, error);
      }),

    remove: (key, label) =>
      keyValue.remove(PREFIX + key).catch((error) => {
        throw writeRefusal(`Could not delete ${label}`, error);
      }),

    /** Calls `save` once changes have rested. If it fails, the next flush calls it again. */
    later(save) {
      waiting.add(save);
      cancelTimer?.();
      cancelTimer = clock.after(REST_MS, flush);
    },

    /** Calls back with each key that another browser tab writes or removes. */
    onChange: (listener) =>
      keyValue.onChange((key) => key.startsWith(PREFIX) && listener(key.slice(PREFIX.length))),

    reportFault: (label, fault, outcome) => notices.report(readRefusal(label, fault, outcome)),
  };
}
