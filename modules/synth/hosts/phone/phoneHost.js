import { Platform } from 'react-native';
import { AudioContext, AudioManager } from 'react-native-audio-api';

import { clamp } from '../../../../src/utils/numbers';
import { getOutputInfo } from '../../../quartal-io/deviceAudio';
import { afterFade, createHostCore } from '../hostCore';
import { createAudioCallback } from './audioCallback';
import { createMailbox, createSender } from './mailbox';
import { createSystemSession } from './systemSession';

const WATCH_MS = 500;

// Android's stream reads as suspended while it starts, and a second start would silence it for good.
const STARTING_MS = 400;

/** The library refuses a rate outside this range; the system then converts ours. */
const deviceRate = () => clamp(AudioManager.getDevicePreferredSampleRate(), 8000, 96000);

export function createPhoneHost() {
  // An idle callback yields to waiting touches and then runs at once; a timer would wait for a frame.
  const core = createHostCore({ defer: (task) => requestIdleCallback(task) });
  const session = createSystemSession();
  let wantedFrames = 0;
  let output = null;
  let startedAtMs = 0;
  let watchTimer;

  const status = () => core.face.getState().status;
  const isStarting = () => status() === 'running' && performance.now() - startedAtMs < STARTING_MS;

  async function startStream() {
    await output.context.resume();
    startedAtMs = performance.now();
  }

  // Each context has an audio runtime of its own, which runs unlocked: one node is all it may hold.
  async function open() {
    const context = new AudioContext({ sampleRate: deviceRate() });
    const mailbox = createMailbox();
    const { bufferFrames } = getOutputInfo();
    const callback = createAudioCallback({ mailbox, sampleRate: context.sampleRate, bufferFrames });
    const node = context.createWorkletSourceNode(callback, 'AudioRuntime');
    core.connect(createSender(mailbox));
    node.connect(context.destination);
    output = { context, node, mailbox };
    // The node would start the stream too, but would not tell of a failure.
    await startStream().finally(() => node.start());
  }

  async function close() {
    const closing = output?.context.close();
    output = null;
    await closing;
  }

  function showOutput() {
    if (output) core.show({ ...getOutputInfo(), sampleRate: output.context.sampleRate });
  }

  // The audio thread cannot call us, and Android announces neither a new route nor a dead stream.
  function watch() {
    if (!output || status() !== 'running') return;
    const { context, mailbox } = output;
    const health = mailbox.health.getBlocking();
    if (health) core.showHealth(health);
    if (context.state !== 'running' || context.sampleRate !== deviceRate()) core.askToResume();
  }

  async function play() {
    await session.activate(wantedFrames);
    if (output && output.context.sampleRate !== deviceRate()) await close();
    // A stream that the system has taken away cannot be resumed, only replaced.
    if (output && !isStarting()) await startStream().catch(close);
    if (!output) await open();
    showOutput();
    core.show({ status: 'running' });
    watchTimer ??= setInterval(watch, WATCH_MS);
  }

  // An output that stops and will not start again has been taken, whether or not we were told.
  const resume = () =>
    play().catch((error) => {
      if (status() === 'running') core.interrupt();
      throw error;
    });

  async function suspend() {
    core.show({ status: 'suspended' });
    clearInterval(watchTimer);
    watchTimer = undefined;
    // Android runs no timers in the background.
    if (Platform.OS === 'ios') await afterFade();
    await output?.context.suspend();
    await session.deactivate();
  }

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    if (type === 'ended') core.askToResume();
    else if (status() === 'running') core.interrupt();
  });

  AudioManager.addSystemEventListener('routeChange', () => {
    showOutput();
    watch();
  });

  return {
    ...core.face,
    resume,
    suspend,
    async start({ bufferFrames }) {
      wantedFrames = bufferFrames;
      await close();
      await resume();
    },
  };
}
