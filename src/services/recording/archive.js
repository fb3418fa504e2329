import { MAX_TAKE_SECONDS } from '../../constants/takes';
import { createNamer, readName } from '../../utils/names';
import { refusal } from '../../utils/refusal';
import { createTurns, once } from '../../utils/turns';
import { unwrap, wrap } from '../storage/envelope';

const INFO = '.info';
const LOG = '.take';

const FAULT_TEXTS = {
  damaged: 'A recording could not be read',
  newer: 'A recording needs a newer version of Quartal',
};

const readInfo = ({ name, createdAt, seconds }, id) =>
  Date.parse(createdAt) >= 0 &&
  seconds > 0 &&
  seconds <= MAX_TAKE_SECONDS && { id, name: readName(name), createdAt, seconds };

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

/**
 * The stored recordings. Each has a log of its events and a log of its name and length, whose
 * last whole line counts. Both only grow, so a write that is cut short spoils nothing.
 */
export function createArchive({ takeStore, notices, newId, onChange }) {
  let items = [];
  // The logs that storage refused, which last until the app closes.
  const unsavedLogs = new Map();

  function show(next) {
    items = next.sort(newestFirst);
    onChange(items);
  }

  const without = (id) => items.filter((item) => item.id !== id);
  const put = (item) => show([item, ...without(item.id)]);

  function find(id) {
    const item = items.find((candidate) => candidate.id === id);
    if (!item) throw refusal('This recording has been deleted');
    return item;
  }

  async function readItem(id) {
    const lines = (await takeStore.read(id + INFO).catch(() => '')).split('\n');
    for (const line of lines.reverse()) {
      const result = unwrap(line, readInfo, id);
      if (result.fault !== 'damaged') return result;
    }
    return { fault: 'damaged' };
  }

  async function readAll() {
    const names = (await takeStore.names()).filter((name) => name.endsWith(INFO));
    const results = await Promise.all(names.map((name) => readItem(name.slice(0, -INFO.length))));
    for (const { fault } of results) {
      if (fault) notices.warn(FAULT_TEXTS[fault], 'It was left untouched, and the others loaded.');
    }
    const stored = results.flatMap(({ value }) => value ?? []);
    show([...items, ...stored.filter(({ id }) => !items.some((item) => item.id === id))]);
  }

  const load = once(() =>
    readAll().catch((error) => notices.report(error, 'Your recordings could not be opened'))
  );

  const { inTurn, settled } = createTurns(load);

  async function write({ id, name, createdAt, seconds }, text) {
    try {
      const info = [id + INFO, `\n${wrap({ name, createdAt, seconds })}`];
      await takeStore.append(text ? [[id + LOG, text], info] : [info]);
    } catch {
      throw refusal('The recording could not be saved', 'Storage is full or unavailable.');
    }
  }

  async function erase(id) {
    await takeStore.remove(id + LOG);
    await takeStore.remove(id + INFO);
  }

  async function writeWhole(item, log) {
    try {
      await write(item, log);
    } catch (error) {
      await erase(item.id).catch(() => {});
      throw error;
    }
    put(item);
  }

  async function remove(id) {
    await erase(id);
    unsavedLogs.delete(id);
    show(without(id));
  }

  return {
    load,

    /** Stores a recording part by part. `finish` lists it at once, ahead of its last write. */
    begin() {
      const id = newId();
      const createdAt = new Date().toISOString();
      const parts = [];
      let failed = false;

      function itemOf(seconds) {
        const numbers = without(id).map(
          ({ name }) => /^Recording (\d{1,9})$/i.exec(name)?.[1] ?? 0
        );
        return { id, name: `Recording ${Math.max(0, ...numbers) + 1}`, createdAt, seconds };
      }

      async function store({ text, seconds }) {
        parts.push(text);
        if (failed) return;
        await write(itemOf(seconds), text).catch((error) => {
          failed = true;
          notices.warn(error.message, `${error.detail} You can export it until Quartal closes.`);
        });
      }

      return {
        append: (part) => inTurn(() => store(part)),
        finish(part) {
          put(itemOf(part.seconds));
          inTurn(async () => {
            await store(part);
            if (failed) unsavedLogs.set(id, parts.join(''));
            put({ ...itemOf(part.seconds), ...(failed && { unsaved: true }) });
          });
          return find(id);
        },
      };
    },

    /** Resolves once every write so far has ended. */
    settled,

    open: (id) =>
      inTurn(async () => ({
        ...find(id),
        log: unsavedLogs.get(id) ?? (await takeStore.read(id + LOG)),
      })),

    /** Adds a recording unless it is here. One that is stored but unreadable is left alone. */
    add: (item, log) =>
      inTurn(async () => {
        if (items.some(({ id }) => id === item.id)) return false;
        const isTaken = (await takeStore.names()).some((name) => name.startsWith(`${item.id}.`));
        await writeWhole({ ...item, id: isTaken ? newId() : item.id }, log);
        return true;
      }),

    // Under a new id, so that the part which was stored stays until the whole is.
    saveAgain: (id) =>
      inTurn(async () => {
        const { unsaved, ...item } = find(id);
        if (!unsaved) return;
        await writeWhole({ ...item, id: newId() }, unsavedLogs.get(id));
        await remove(id);
      }),

    rename: (id, text) =>
      inTurn(async () => {
        const claimName = createNamer(without(id).map(({ name }) => name));
        const item = { ...find(id), name: claimName(readName(text)) };
        if (!item.unsaved) await write(item);
        put(item);
      }),

    remove: (id) => inTurn(() => remove(id)),
  };
}
