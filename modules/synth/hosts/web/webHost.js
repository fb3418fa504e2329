import { refusal } from '../../../../src/utils/refusal';
import { afterFade, createHostCore } from '../hostCore';
import { createDefer } from './defer';

// A browser that will not start audio leaves `resume()` pending, so only time tells.
const LOCKED_AFTER_MS = 200;

const UNLOCKING_EVENTS = ['mousedown', 'pointerdown', 'pointerup', 'touchend', 'keydown'];

const USUAL_RATE = 48000;

function assertWorklets() {
  if (globalThis.AudioWorkletNode) return;
  throw refusal(
    'This page cannot make sound',
    window.isSecureContext
      ? 'The browser has no AudioWorklet. A recent Chrome, Edge, Firefox or Safari does.'
      : 'Browsers run a synthesizer only on an https address or on localhost.'
  );
}

export function createWebHost(processorSource) {
  const core = createHostCore({ defer: createDefer() });
  const processorUrl = URL.createObjectURL(
    new Blob([processorSource], { type: 'text/javascript' })
  );
  let context = null;
  let wantedFrames = 0;
  let sinkId = '';
  let shouldRun = false;
  let hasRun = false;
  let isStale = false;

  const status = () => core.face.getState().status;

  function followState() {
    if (!shouldRun) return;
    if (context.state === 'running') {
      hasRun = true;
      core.show({ status: 'running' });
    } else if (status() === 'running') {
      core.interrupt();
    } else if (status() === 'interrupted' && context.state === 'suspended') {
      // Safari ends an interruption by leaving the context suspended.
      core.askToResume();
    }
  }

  function close() {
    if (!context) return;
    context.onstatechange = null;
    if (context.state !== 'closed') context.close();
  }

  async function open() {
    assertWorklets();
    close();
    isStale = true;
    core.show({ status: 'starting' });
    // Otherwise Safari obeys the silent switch.
    if (navigator.audioSession) navigator.audioSession.type = 'playback';

    const wantedSeconds = wantedFrames / (context?.sampleRate ?? USUAL_RATE);
    context = new AudioContext({ latencyHint: wantedSeconds || 'interactive', sinkId });
    await context.audioWorklet.addModule(processorUrl);

    const { sampleRate, baseLatency } = context;
    const bufferFrames = Math.round(baseLatency * sampleRate);
    const node = new AudioWorkletNode(context, 'quartal-synth', {
      numberOfInputs: 0,
      outputChannelCount: [2],
      processorOptions: { bufferFrames },
    });
    node.port.onmessage = ({ data }) => core.showHealth(data);
    core.connect((channel, payload) => node.port.postMessage({ channel, payload }));
    node.connect(context.destination);
    context.onstatechange = followState;
    isStale = false;
    core.show({ sampleRate, bufferFrames, canChooseBuffer: true });
  }

  /** Safari starts audio only inside the call that handles a gesture, so this awaits nothing first. */
  async function askBrowser() {
    // Asking before the first gesture earns only a warning in the console.
    const mayStart = hasRun || navigator.userActivation?.hasBeenActive !== false;
    if (!shouldRun || !mayStart || !context || context.state === 'running') return;
    // A refusal shows as the status, which stays short of running.
    await context.resume().catch(() => {});
  }

  async function resume() {
    shouldRun = true;
    if (!context || isStale || context.state === 'closed') await open();
    askBrowser();
    if (context.state === 'running') return followState();
    setTimeout(() => {
      if (shouldRun && ['starting', 'suspended'].includes(status()))
        core.show({ status: 'locked' });
    }, LOCKED_AFTER_MS);
  }

  // A context keeps the rate it began with. Only a new one tells the rate of a new device.
  function checkRate() {
    if (!context) return;
    const probe = new AudioContext({ sinkId });
    isStale ||= probe.sampleRate !== context.sampleRate;
    probe.close();
    if (isStale) core.askToResume();
  }

  UNLOCKING_EVENTS.forEach((type) => window.addEventListener(type, askBrowser, { capture: true }));
  navigator.mediaDevices?.addEventListener('devicechange', checkRate);

  return {
    ...core.face,
    resume,

    start({ bufferFrames }) {
      wantedFrames = bufferFrames;
      isStale = true;
      return resume();
    },

    async suspend() {
      shouldRun = false;
      core.show({ status: 'suspended' });
      await afterFade();
      if (context?.state === 'running') await context.suspend();
    },

    outputDeviceId: () => sinkId,

    async setOutputDevice(id) {
      await context?.setSinkId(id);
      sinkId = id;
      checkRate();
    },
  };
}
