import { createStore, del, keys, promisifyRequest } from 'idb-keyval';

const store = createStore('quartal-recordings', 'parts');

const partsOf = (name) => IDBKeyRange.bound([name, 0], [name, Infinity]);

/** Named texts that only grow, in IndexedDB. Each appended part has the key `[name, index]`. */
export const takeStore = {
  names: async () => [...new Set((await keys(store)).map(([name]) => name))],
  async read(name) {
    const texts = await store('readonly', (parts) => promisifyRequest(parts.getAll(partsOf(name))));
    return texts.join('');
  },
  append: async (name, text) =>
    store('readwrite', (parts) => {
      const count = parts.count(partsOf(name));
      count.onsuccess = () => parts.put(text, [name, count.result]);
      return promisifyRequest(parts.transaction);
    }),
  remove: async (name) => del(partsOf(name), store),
};
