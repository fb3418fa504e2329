import { createStore, del, keys, promisifyRequest } from 'idb-keyval';

const store = createStore('quartal-recordings', 'parts');

const partsOf = (name) => IDBKeyRange.bound([name, 0], [name, Infinity]);

// Parts are ordered by the time, which tabs share, but never run backward when the clock does.
let lastOrder = 0;
const nextOrder = () => (lastOrder = Math.max(Date.now(), lastOrder + 1));

/** Named texts that only grow, in IndexedDB. Each appended part has the key `[name, order]`. */
export const takeStore = {
  async names() {
    const all = await keys(store);
    lastOrder = all.reduce((last, [, order]) => Math.max(last, order), lastOrder);
    return [...new Set(all.map(([name]) => name))];
  },
  async read(name) {
    const texts = await store('readonly', (parts) => promisifyRequest(parts.getAll(partsOf(name))));
    return texts.join('');
  },
  /** It waits for no answer before it commits, so it lands even if the page closes at once. */
  append: async (pairs) =>
    store('readwrite', (parts) => {
      pairs.forEach(([name, text]) => parts.add(text, [name, nextOrder()]));
      parts.transaction.commit();
      return promisifyRequest(parts.transaction);
    }),
  remove: async (name) => del(partsOf(name), store),
};
