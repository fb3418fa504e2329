/**
 * The C++ half of react-native-worklets, as far as we use it; the JavaScript half in the bundle is
 * the real one. A serialised value is an opaque handle, here to the function that copies it onto a
 * runtime, given that runtime's global object.
 */
const copiers = new WeakMap();
const cells = new WeakMap();

export const copyOnto = (target, handle) => copiers.get(handle)(target);

function copyFields(target, fields) {
  const copy = new target.Object();
  Object.entries(fields).forEach(([key, handle]) => (copy[key] = copyOnto(target, handle)));
  return copy;
}

function copyBytes(target, bytes) {
  return new target.Uint8Array(bytes).buffer;
}

export function createHandle(owner, copier) {
  const handle = Object.assign(new owner.Object(), { __serializableRef: true });
  copiers.set(handle, copier);
  return handle;
}

function createCellHandle(owner, cell) {
  const handle = createHandle(owner, (target) =>
    target.__synchronizableUnpacker(createCellHandle(target, cell))
  );
  cells.set(handle, cell);
  return handle;
}

export function createModuleProxy(owner) {
  const handleOf = (copier) => createHandle(owner, copier);
  const constant = (value) => handleOf(() => value);
  return {
    getStaticFeatureFlag: () => false,
    setDynamicFeatureFlag() {},
    createSerializableUndefined: () => constant(undefined),
    createSerializableNull: () => constant(null),
    createSerializableBoolean: constant,
    createSerializableNumber: constant,
    createSerializableString: constant,
    createSerializableImport: (moduleId, name) => handleOf((target) => target.__r(moduleId)[name]),
    createSerializableObject: (fields) => handleOf((target) => copyFields(target, fields)),
    createSerializableArray: (items) =>
      handleOf((target) => target.Array.from(items, (item) => copyOnto(target, item))),
    createSerializableWorklet: (fields) =>
      handleOf((target) => target.__valueUnpacker(copyFields(target, fields))),
    createSerializableArrayBuffer(buffer) {
      const bytes = new Uint8Array(buffer).slice();
      return handleOf((target) => copyBytes(target, bytes));
    },
    createSerializableArrayBufferView(type, buffer, byteOffset, length) {
      const bytes = new Uint8Array(buffer).slice();
      return handleOf((target) => new target[type](copyBytes(target, bytes), byteOffset, length));
    },
    createSerializableNonWorkletFunction(captured) {
      throw new Error(`A worklet captured the function ${captured.name}, which it cannot call`);
    },
    createSynchronizable: (value) => createCellHandle(owner, { value }),
    synchronizableGetBlocking: (handle) => copyOnto(owner, cells.get(handle).value),
    synchronizableSetBlocking(handle, value) {
      cells.get(handle).value = value;
    },
  };
}
