import { createSignal } from '../../../src/utils/signal';

export const BLOCK_FRAMES = 128;

const fresh = () => ({
  sampleRate: 48000,
  /** The calls that concern the session, in order. */
  calls: [],
  libraryManagesSession: true,
  mode: null,
  isActive: false,
  isInCall: false,
  /** The audio focus held, which is also what makes interruptions known. */
  focus: null,
  contexts: [],
  events: { interruption: createSignal(), routeChange: createSignal() },
});

const isIos = () => require('react-native').Platform.OS === 'ios';

function announce(type) {
  if (device.focus) device.events.interruption.emit({ type, shouldResume: type === 'ended' });
}

/** The phone behind the doubles of react-native-audio-api and expo-audio: the test's side. */
export const device = {
  ...fresh(),
  isIos,
  reset: () => Object.assign(device, fresh()),

  /** iOS plays nothing for an app whose session is not active. */
  allowsOutput: () => device.isActive || !isIos(),

  beginCall() {
    device.isInCall = true;
    if (isIos()) {
      device.isActive = false;
      device.contexts.forEach((context) => context.stopDriver());
    }
    announce('began');
  },

  endCall({ announced = true } = {}) {
    device.isInCall = false;
    if (announced) announce('ended');
  },

  /** Only iOS announces it. */
  changeRoute(sampleRate) {
    device.sampleRate = sampleRate;
    if (isIos()) device.events.routeChange.emit({ reason: 'NewDeviceAvailable' });
  },

  /** As when the system's audio server restarts: no event, and no stream that was open works again. */
  loseStreams: () => device.contexts.forEach((context) => context.stopDriver({ forGood: true })),

  /** Runs the audio thread, and returns what the speaker plays. */
  listen(seconds) {
    const playing = device.contexts.filter((context) => context.state === 'running');
    if (playing.length > 1) throw new Error('Two contexts are playing');
    const sampleRate = playing[0]?.sampleRate ?? device.sampleRate;
    const frames = BLOCK_FRAMES * Math.ceil((seconds * sampleRate) / BLOCK_FRAMES);
    const sides = [new Float32Array(frames), new Float32Array(frames)];
    for (let at = 0; at < frames; at += BLOCK_FRAMES) {
      playing[0]?.pull()?.forEach((block, side) => sides[side].set(block, at));
    }
    return { left: sides[0], right: sides[1], sampleRate };
  },
};
