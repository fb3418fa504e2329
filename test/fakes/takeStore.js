/** Set `roomFor` to the number of appends that succeed. A later one writes half and then fails. */
export function createFakeTakeStore(entries = []) {
  const texts = new Map(entries);
  const store = {
    texts,
    roomFor: Infinity,
    names: async () => [...texts.keys()],
    read: async (name) => texts.get(name) ?? '',
    async append(pairs) {
      for (const [name, text] of pairs) {
        const fits = store.roomFor-- > 0;
        texts.set(name, (texts.get(name) ?? '') + (fits ? text : text.slice(0, text.length / 2)));
        if (!fits) throw new Error('No space left on device');
      }
    },
    async remove(name) {
      texts.delete(name);
    },
  };
  return store;
}
