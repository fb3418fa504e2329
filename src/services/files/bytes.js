export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** The four characters at `offset`, as file signatures and chunk ids are written. */
export const tagAt = (bytes, offset) =>
  String.fromCharCode(bytes[offset], bytes[offset + 1], bytes[offset + 2], bytes[offset + 3]);

/** Bytes that are read in ranges, as an incoming file is. */
export const inMemory = (bytes) => ({
  size: bytes.length,
  read: async (start, end) => bytes.subarray(start, end),
});
