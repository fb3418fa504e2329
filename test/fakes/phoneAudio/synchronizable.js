const cells = new WeakSet();
const serialized = new WeakMap();

const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

function snapshot(value) {
  if (Array.isArray(value)) {
    const items = value.map(serialize);
    return () => items.map((unpack) => unpack());
  }
  if (ArrayBuffer.isView(value) || value.constructor?.name === 'ArrayBuffer') {
    const copy = value.slice(0);
    return () => copy.slice(0);
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new TypeError(`A ${value.constructor?.name} cannot be used on another runtime`);
  }
  const fields = mapValues(value, serialize);
  return () => mapValues(fields, (unpack) => unpack());
}

/**
 * Freezes a value for another runtime, and returns the function that makes a copy there. As in
 * react-native-worklets, an object that was sent before, at any depth, keeps its first contents.
 */
export function serialize(value) {
  if (Object(value) !== value || cells.has(value)) return () => value;
  if (!serialized.has(value)) serialized.set(value, snapshot(value));
  return serialized.get(value);
}

/** It has no `getDirty`, which is a data race in the real one. */
export function createSynchronizable(initial) {
  let unpack = serialize(initial);
  const cell = {
    getBlocking: () => unpack(),
    setBlocking(value) {
      unpack = serialize(value);
    },
  };
  cells.add(cell);
  return cell;
}
