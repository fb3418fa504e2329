import { countOf } from '../../utils/counts';
import { inBatches } from '../../utils/lists';
import { refusal } from '../../utils/refusal';
import { createStore } from '../../utils/store';
import { createTurns, once } from '../../utils/turns';
import { readRefusal } from './refusals';

// AsyncStorage's multiGet is quadratic in its keys, and touches are served between batches.
const BATCH_SIZE = 100;

/**
 * Items with an `id`, each in a record of its own, with no index that could fall out of step.
 * `read(data, id)` gives an item, or nothing for data that it cannot use.
 */
export function createCollection({ records, noun, read, order }) {
  const { getState, setState, subscribe } = createStore({ items: [], damagedIds: [] });
  const folder = `${noun}/`;
  const byId = new Map();
  const faults = new Map();

  const idOf = (key) => key.slice(folder.length);
  const readData = (data, key) => read(data, idOf(key));
  const idsWith = (fault) => [...faults.keys()].filter((id) => faults.get(id) === fault);
  const publish = () =>
    setState({ items: [...byId.values()].sort(order), damagedIds: idsWith('damaged') });

  function note(id, { value, fault }) {
    if (value) byId.set(id, value);
    else if (fault !== 'unavailable') byId.delete(id);
    if (fault) faults.set(id, fault);
    else faults.delete(id);
  }

  /** Makes the items under `keys` match what is stored. */
  async function takeIn(keys) {
    for (const batch of inBatches(keys, BATCH_SIZE)) {
      const results = await records.readMany(batch, readData);
      results.forEach((result, index) => note(idOf(batch[index]), result));
    }
    publish();
  }

  async function readAll() {
    await takeIn(await records.keysIn(folder));
    for (const fault of new Set(faults.values())) {
      const label = countOf(idsWith(fault).length, noun);
      records.reportFault(label, fault, 'It was left untouched, and the others loaded.');
    }
  }

  const load = once(() =>
    readAll().catch(() =>
      records.reportFault(`your ${noun}s`, 'unavailable', 'Nothing was changed.')
    )
  );

  const { inTurn } = createTurns(load);

  records.onChange((key) => key.startsWith(folder) && inTurn(() => takeIn([key])));

  return {
    getState,
    subscribe,
    load,
    inTurn,
    get: (id) => byId.get(id),

    /** Reads one item ahead of the rest. */
    preload: (id) => takeIn([folder + id]),

    /** Every id in storage, those of unreadable records too. */
    storedIds: async () => (await records.keysIn(folder)).map(idOf),

    /** The item as it is stored now, for a change to build on. Another tab may have been first. */
    async current(id) {
      const { value, fault } = await records.read(folder + id, readData);
      if (value) return value;
      note(id, { fault });
      publish();
      throw fault
        ? readRefusal(`the ${noun}`, fault, 'It was left untouched.')
        : refusal(`This ${noun} has been deleted`);
    },

    /** An item appears only once it is stored. */
    async put(items) {
      const label = items.length === 1 ? `the ${noun}` : `all of the ${noun}s`;
      for (const batch of inBatches(items, BATCH_SIZE)) {
        const pairs = batch.map(({ id, ...data }) => [folder + id, data]);
        try {
          await records.write(pairs, label);
        } catch (error) {
          // Part of a batch may have landed.
          await takeIn(pairs.map(([key]) => key));
          throw error;
        }
        batch.forEach((item) => byId.set(item.id, item));
      }
      publish();
    },

    remove: (id) =>
      inTurn(async () => {
        await records.remove(folder + id, `the ${noun}`);
        note(id, {});
        publish();
      }),
  };
}
