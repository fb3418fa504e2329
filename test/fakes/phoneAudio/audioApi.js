import { device } from './device';
import { createWorkletSource } from './workletSource';

const FOCUS_KINDS = ['gain', 'gainTransient', 'gainTransientExclusive', 'gainTransientMayDuck'];

const ANDROID_START_MS = 50;

export const AudioManager = {
  disableSessionManagement() {
    device.calls.push('disableSessionManagement');
    device.libraryManagesSession = false;
  },

  getDevicePreferredSampleRate: () => device.sampleRate,

  observeAudioInterruptions(kind) {
    if (kind !== false && !FOCUS_KINDS.includes(kind)) throw new TypeError(`No focus is ${kind}`);
    device.focus = kind || null;
  },

  addSystemEventListener: (name, listener) => ({ remove: device.events[name].subscribe(listener) }),
};

export function AudioContext({ sampleRate }) {
  if (!(sampleRate >= 8000 && sampleRate <= 96000)) {
    throw new Error(`The provided sampleRate is not supported: ${sampleRate}`);
  }
  if (device.libraryManagesSession) throw new Error('The library would replace the category');

  const destination = {};
  let source = null;
  let isLost = false;
  let startedAtMs = 0;

  const driver = {
    sampleRate,
    state: 'suspended',
    pull: () => source?.pull(),
    stopDriver({ forGood = false } = {}) {
      if (driver.state === 'running') driver.state = 'suspended';
      isLost ||= forGood;
    },
  };
  device.calls.push('createContext');
  device.contexts.push(driver);

  const isStarting = () =>
    !device.isIos() && driver.state === 'running' && Date.now() - startedAtMs < ANDROID_START_MS;

  function startDriver() {
    // AAudio refuses to start a stream twice, and the library then feeds it silence for good.
    if (isStarting()) driver.stopDriver({ forGood: true });
    if (driver.state !== 'suspended' || isLost || !device.allowsOutput()) return;
    driver.state = 'running';
    startedAtMs = Date.now();
  }

  return {
    sampleRate,
    destination,
    get state() {
      return isStarting() ? 'suspended' : driver.state;
    },
    createWorkletSourceNode(callback, runtime) {
      if (runtime !== 'AudioRuntime') throw new Error('The interface’s runtime would make us wait');
      if (source) throw new Error('A second worklet node would race the first on their runtime');
      const onStart = () => startedAtMs === 0 && startDriver();
      source = createWorkletSource({ callback, destination, onStart });
      return source.node;
    },
    async resume() {
      startDriver();
      if (driver.state !== 'running') throw new Error('Failed to resume audio context.');
    },
    async suspend() {
      if (driver.state === 'closed') throw new Error('Failed to suspend audio context.');
      driver.stopDriver();
    },
    async close() {
      driver.state = 'closed';
    },
  };
}
