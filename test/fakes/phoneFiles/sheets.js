import { Platform } from 'react-native';

import { CACHE, disk } from './fileSystem';

// The native halves of expo-sharing and expo-document-picker, after their sources.

/** `picked` is `{ name, bytes }` or null, and `received` lists `{ value, name }` of a share to us. */
export const sheets = {
  reset: () => Object.assign(sheets, { sent: [], received: [], picked: null, fetched: [] }),
};

const COPIES = `${CACHE}expo-sharing/`;

function received() {
  // We ship no share extension, so iOS has no app group to read.
  if (Platform.OS === 'ios') throw new Error('Failed to resolve the app group id');
  return sheets.received;
}

export const ExpoSharing = {
  async shareAsync(uri, { mimeType }) {
    if (!uri.startsWith('file:') || !disk.get(uri)) throw new Error('Not allowed to read file');
    const name = decodeURIComponent(new URL(uri).pathname.split('/').pop());
    sheets.sent.push({ name, mimeType, bytes: [...disk.get(uri)] });
  },
  getSharedPayloads: () => received().map(({ value }) => ({ value })),
  getResolvedSharedPayloadsAsync: async () =>
    received().map(({ value, name }, index) => {
      if (!value.startsWith('content:')) {
        sheets.fetched.push(value);
        return { value, contentUri: value, originalName: null };
      }
      // java.io.File.toURI writes one slash.
      const contentUri = encodeURI(`${COPIES}${index}/${name}`).replace('///', '/');
      disk.put(contentUri, disk.get(value));
      return { value, contentUri, originalName: name };
    }),
  clearSharedPayloads() {
    received().length = 0;
    disk.remove(COPIES);
  },
};

let isPicking = false;

export const ExpoDocumentPicker = {
  async getDocumentAsync({ type, copyToCacheDirectory }) {
    if (isPicking) throw new Error('Different document picking in progress');
    if (!Array.isArray(type) || !type.length) throw new Error('The list of types is empty');
    isPicking = true;
    await Promise.resolve();
    isPicking = false;
    if (!sheets.picked) return { canceled: true, assets: null };
    const { name, bytes } = sheets.picked;
    const uri = copyToCacheDirectory ? `${CACHE}DocumentPicker/5f2c.bin` : 'content://documents/7';
    disk.put(uri, bytes);
    // A provider need not know a file's size.
    return { canceled: false, assets: [{ uri, name, size: null }] };
  },
};
