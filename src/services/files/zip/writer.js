import { Zip, ZipPassThrough } from 'fflate';
import { SLICE_BYTES } from './unpack';

/** Writes a zip through `write`, a slice at a time. Entries are stored: phones deflate slowly. */
export function createZipWriter(write, pace) {
  const waiting = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    waiting.push(chunk);
  });

  async function flush() {
    for (const chunk of waiting.splice(0)) await write(chunk);
    await pace();
  }

  return {
    async add(path, bytes) {
      const entry = new ZipPassThrough(path);
      zip.add(entry);
      for (let start = 0; start <= bytes.length; start += SLICE_BYTES) {
        const end = start + SLICE_BYTES;
        entry.push(bytes.subarray(start, end), end > bytes.length);
        await flush();
      }
    },
    end() {
      zip.end();
      return flush();
    },
  };
}
