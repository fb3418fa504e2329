import { isObject } from '../../utils/objects';

/** Raise this when a record changes shape, and have `unwrap` upgrade the older shapes. */
const VERSION = 1;

export const wrap = (data) => JSON.stringify({ version: VERSION, data });

/**
 * Gives `{ value }`, or `{ fault }` for a record that is damaged or newer than this release.
 * `read` turns the record's data into its value, and gives nothing for data that it cannot use.
 */
export function unwrap(text, read, key) {
  try {
    const { version, data } = JSON.parse(text);
    if (version > VERSION) return { fault: 'newer' };
    const value = version === VERSION && isObject(data) && read(data, key);
    return value ? { value } : { fault: 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}
