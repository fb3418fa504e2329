import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';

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

const BUNDLE = Platform.select({
  ios: { given: '/Bundle/Quartal.app', root: 'file:///Bundle/Quartal.app/' },
  android: { given: 'asset://', root: 'asset:///' },
});

class BundlePath {
  constructor(uri) {
    this.uri = uri.startsWith('/') ? `file://${uri}` : uri;
  }

  validatePath() {}

  async text() {
    if (this.uri !== `${BUNDLE.root}factory-presets.json`)
      throw new Error(`No file at ${this.uri}`);
    return readFileSync(require.resolve('../../assets/factory-presets.json'), 'utf8');
  }
}

/** The native half of expo-file-system, as far as the app's own bundle goes. */
export const FileSystem = {
  FileSystemFile: BundlePath,
  FileSystemDirectory: BundlePath,
  bundleDirectory: BUNDLE.given,
};
