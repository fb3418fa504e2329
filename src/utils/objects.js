/** True for what JSON calls an object: not null, and not a list. */
export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const pick = (source, keys) => Object.fromEntries(keys.map((key) => [key, source[key]]));

/** True when `other` holds the same value as `values` under each of its keys. */
export const matches = (values, other) =>
  Object.keys(values).every((key) => values[key] === other[key]);
