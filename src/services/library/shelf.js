import { createNamer, readName } from '../../utils/names';
import { createCollection } from '../storage/collection';

export const timestamp = () => new Date().toISOString();

/** A record that has lost its date still opens, as the oldest. */
export const readTimestamp = (raw) => (typeof raw === 'string' ? raw : new Date(0).toISOString());

const compare = (a, b) => (a < b ? -1 : a > b ? 1 : 0);

/** A collection whose items have unique names, newest first by `dateKey`. */
export function createShelf({ records, newId, noun, dateKey, read }) {
  const collection = createCollection({
    records,
    noun,
    read: (data, id) => typeof data.name === 'string' && data.name && read(data, id),
    order: (a, b) => compare(b[dateKey], a[dateKey]) || compare(a.name, b.name),
  });

  function namer(exceptId) {
    const others = collection.getState().items.filter(({ id }) => id !== exceptId);
    return createNamer(others.map(({ name }) => name));
  }

  async function putOne(item) {
    await collection.put([item]);
    return item;
  }

  return {
    ...collection,
    namer,

    /** Call this within `inTurn`. */
    insert: (fields) => putOne({ id: newId(), ...fields, name: namer()(readName(fields.name)) }),

    change: (id, fields) =>
      collection.inTurn(async () => {
        const item = { ...(await collection.current(id)), ...fields };
        if ('name' in fields) item.name = namer(id)(readName(fields.name));
        return putOne(item);
      }),
  };
}
