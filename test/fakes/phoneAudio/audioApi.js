import { device } from './device';
import { createWorkletSource } from './workletSource';

const FOCUS_KINDS = ['gain', 'gainTransient', 'gainTransientExclusive', 'gainTransientMayDuck'];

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

  function startDriver() {
    if (driver.state !== 'closed' && !isLost && device.allowsOutput()) driver.state = 'running';
  }

  return {
    sampleRate,
    destination,
    get state() {
      return driver.state;
    },
    createWorkletSourceNode(callback, runtime) {
      if (runtime !== 'AudioRuntime') throw new Error('The interface’s runtime would make us wait');
      if (source) throw new Error('A second worklet node would race the first on their runtime');
      source = createWorkletSource({ callback, destination, onStart: startDriver });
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
