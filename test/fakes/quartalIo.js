import { createSignal } from '../../src/utils/signal';

const TYPES = {
  string: (value) => typeof value === 'string',
  number: Number.isFinite,
  bytes: (value) => value instanceof Uint8Array,
};

const SHARED = {
  functions: {
    connectMidi: ['string'],
    disconnectMidi: ['string'],
    sendMidi: ['string', 'bytes'],
    getOutputInfo: [],
  },
  asyncFunctions: { openMidi: [], refreshRouting: [], guardGestures: [] },
  events: ['onMidiChange', 'onMidiFailure', 'onRoutingChange'],
};

/** What each platform's module declares. `npm run check:native` holds Swift and Kotlin to it. */
export const NATIVE_SURFACE = {
  ios: {
    functions: { ...SHARED.functions, setPreferredBuffer: ['number'] },
    asyncFunctions: { ...SHARED.asyncFunctions, openNetworkMidi: [] },
    events: [...SHARED.events, 'onLocalNetworkChange'],
  },
  android: {
    ...SHARED,
    asyncFunctions: {
      ...SHARED.asyncFunctions,
      excludeFromBack: ['number', 'number', 'number', 'number'],
    },
  },
};

/**
 * A stand-in for the native module, which throws on a name or an argument that the real one would
 * not take. Its `phone` is the test's side: what is plugged in, and what the device has received.
 *
 *     jest.mock('../../modules/quartal-io/nativeIo', () => require('../fakes/quartalIo').mockNativeIo());
 */
function createFakeQuartalIo(platform) {
  const { functions, asyncFunctions, events } = NATIVE_SURFACE[platform];
  const signals = Object.fromEntries(events.map((name) => [name, createSignal()]));
  const emit = (name, payload) => signals[name].emit(payload);

  const phone = {
    calls: [],
    hasMidi: true,
    midiOpen: false,
    endpoints: [],
    connected: new Set(),
    received: {},
    waitedMs: {},
    output: { sampleRate: 48000, bufferFrames: platform === 'ios' ? 1024 : 192 },
    routing: platform === 'ios' ? 'published' : 'capturable',
    emit,
    setEndpoints(endpoints) {
      phone.endpoints = endpoints;
      if (phone.midiOpen) emit('onMidiChange', { endpoints });
    },
    setRouting(kind) {
      phone.routing = kind;
      emit('onRoutingChange', { kind });
    },
  };

  const effects = {
    openMidi() {
      if (!phone.hasMidi) throw new Error('This device has no MIDI');
      phone.midiOpen = true;
      return phone.endpoints;
    },
    connectMidi(handle) {
      if (!phone.midiOpen) throw new Error('MIDI is not open');
      if (phone.connected.has(handle)) throw new Error(`${handle} is already connected`);
      phone.connected.add(handle);
    },
    disconnectMidi(handle) {
      if (!phone.connected.delete(handle)) throw new Error(`${handle} is not connected`);
    },
    sendMidi(handle, bytes) {
      if (!phone.connected.has(handle)) throw new Error(`${handle} is not connected`);
      (phone.received[handle] ??= []).push(...bytes);
      return phone.waitedMs[handle] ?? 0;
    },
    getOutputInfo: () => ({ ...phone.output }),
    setPreferredBuffer(frames) {
      phone.output.bufferFrames = frames;
    },
    refreshRouting: () => phone.setRouting(phone.routing),
  };

  function call(name, types, args) {
    if (args.length !== types.length || !types.every((type, at) => TYPES[type](args[at]))) {
      throw new TypeError(`${name} takes (${types.join(', ')}), not ${JSON.stringify(args)}`);
    }
    phone.calls.push([name, ...args]);
    return effects[name]?.(...args);
  }

  const nativeIo = { phone, addListener: (name, cb) => ({ remove: signals[name].subscribe(cb) }) };
  for (const [name, types] of Object.entries(functions)) {
    nativeIo[name] = (...args) => call(name, types, args);
  }
  for (const [name, types] of Object.entries(asyncFunctions)) {
    nativeIo[name] = async (...args) => call(name, types, args);
  }
  return nativeIo;
}

/** The exports of modules/quartal-io/nativeIo, for `jest.mock`. */
export const mockNativeIo = (platform = require('react-native').Platform.OS) => ({
  nativeIo: createFakeQuartalIo(platform),
  isIos: platform === 'ios',
});
