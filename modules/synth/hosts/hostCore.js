import { matches } from '../../../src/utils/objects';
import { createSignal } from '../../../src/utils/signal';
import { createStore } from '../../../src/utils/store';
import { createEngine } from '../engine';

const FADE_MS = 80;

/** Resolves once `engine.silence()` has reached the speaker, so that stopping makes no click. */
export const afterFade = () => new Promise((resolve) => setTimeout(resolve, FADE_MS));

/**
 * What both live hosts keep on the touch thread. The engine outlives the audio threads that play
 * it, so the latest payload of each channel is kept, and a new thread starts from the present sound.
 */
export function createHostCore({ defer }) {
  const { getState, setState, subscribe } = createStore({
    status: 'starting',
    sampleRate: 0,
    bufferFrames: 0,
    canChooseBuffer: false,
    loadPercent: 0,
    lateBlocks: 0,
  });
  const interruptions = createSignal();
  const resumeRequests = createSignal();
  const faults = createSignal();
  const latest = new Map();
  let deliver = null;
  let faultsSeen = 0;

  const engine = createEngine({
    send(channel, payload) {
      latest.set(channel, payload);
      deliver?.(channel, payload);
    },
    defer,
  });

  function show(part) {
    if (!matches(part, getState())) setState(part);
  }

  return {
    /** The part of a host's interface that is the same everywhere. */
    face: {
      engine,
      getState,
      subscribe,
      onInterruption: interruptions.subscribe,
      /** An interruption has ended or the output has changed, and `resume()` would mend it. */
      onResumeNeeded: resumeRequests.subscribe,
      onFault: faults.subscribe,
    },
    show,
    askToResume: () => resumeRequests.emit(),

    interrupt() {
      show({ status: 'interrupted' });
      interruptions.emit();
    },

    /** Feeds a new audio thread, in place of any earlier one. */
    connect(transport) {
      deliver = transport;
      faultsSeen = 0;
      latest.forEach((payload, channel) => transport(channel, payload));
      show({ loadPercent: 0, lateBlocks: 0 });
    },

    showHealth(health) {
      show({ loadPercent: Math.ceil(health.load * 100), lateBlocks: health.lateBlocks });
      if (health.faults > faultsSeen) faults.emit(health.lastFault);
      faultsSeen = health.faults;
    },
  };
}
