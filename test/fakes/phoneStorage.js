export const database = { rows: new Map(), badKey: null, isFull: false };

/** The native half of AsyncStorage, with the failures of its Android source. */
export const RNCAsyncStorage = {
  getAllKeys: (callback) => callback(null, [...database.rows.keys()]),
  multiGet(keys, callback) {
    if (keys.includes(database.badKey))
      callback({ message: 'Row too big to fit into CursorWindow' }, null);
    else callback(null, keys.map((key) => [key, database.rows.get(key) ?? null]).reverse());
  },
  multiSet(pairs, callback) {
    if (database.isFull)
      return callback({ message: 'database or disk is full (code 13 SQLITE_FULL)' });
    pairs.forEach(([key, text]) => database.rows.set(key, text));
    return callback();
  },
};
