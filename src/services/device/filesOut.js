import { FileMode } from 'expo-file-system';
import * as Sharing from 'expo-sharing';
import { refusal } from '../../utils/refusal';
import { createScratchFile } from './filesScratch';

/** A file written in chunks, then handed to the share sheet or discarded. */
export function createWriter({ name, mimeType }) {
  const file = createScratchFile(name);
  let handle = file.open(FileMode.WriteOnly);

  function close() {
    handle?.close();
    handle = null;
  }

  return {
    write: async (bytes) => handle.writeBytes(bytes),
    async share() {
      close();
      if (!(await Sharing.isAvailableAsync())) {
        throw refusal('Sharing is not available on this device');
      }
      await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: name });
    },
    async discard() {
      close();
      if (file.exists) file.delete();
    },
  };
}
