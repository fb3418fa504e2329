// Safari asks before it downloads, and the address must last until the player has answered.
const KEEP_MS = 5 * 60 * 1000;

/** A file written in chunks, then downloaded or discarded. */
export function createWriter({ name, mimeType }) {
  // As blobs, which the browser may keep on disk.
  const parts = [];
  return {
    async write(bytes) {
      parts.push(new Blob([bytes]));
    },
    async share() {
      const href = URL.createObjectURL(new Blob(parts.splice(0), { type: mimeType }));
      Object.assign(document.createElement('a'), { href, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
    },
    async discard() {
      parts.length = 0;
    },
  };
}
