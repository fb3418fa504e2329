import { getDocumentAsync } from 'expo-document-picker';

const asIncoming = (file, release = () => {}) => ({
  name: file.name,
  size: file.size,
  read: async (start, end) => new Uint8Array(await file.slice(start, end).arrayBuffer()),
  release,
});

export async function pick() {
  // With base64 on, the picker reads the whole file before we can check its size.
  const { assets } = await getDocumentAsync({ type: '*/*', base64: false });
  const [asset] = assets ?? [];
  return asset ? asIncoming(asset.file, () => URL.revokeObjectURL(asset.uri)) : null;
}

/** Hands over the files that are dropped anywhere on the page. */
export function onIncoming(onFile) {
  function onDrag(event) {
    if (!event.dataTransfer?.types.includes('Files')) return;
    // The browser would otherwise leave the app to show the file.
    event.preventDefault();
    if (event.type !== 'drop') return;
    Array.from(event.dataTransfer.files).forEach((file) => onFile(asIncoming(file)));
  }
  const types = ['dragover', 'drop'];
  types.forEach((type) => window.addEventListener(type, onDrag));
  return () => types.forEach((type) => window.removeEventListener(type, onDrag));
}
