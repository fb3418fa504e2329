import { compileToBytecode, runOnHermes } from '../../dev/hermes';
import { createOfflineSynth } from '../../modules/synth/offline';
import { peak, rms } from '../support/measure';
import { PHONES, startWorkletRuntime } from '../support/phoneBundle';
import { bundleFileOf } from '../support/phoneBundle/setup';
import { withHermes } from '../support/withHermes';
import { BLOCK_FRAMES, playPhrase, playPhraseOn, SAMPLE_RATE } from './phrase';

const HERMES_MAGIC = 'c61fbc03c103191f';

const inNode = playPhraseOn(createOfflineSynth(SAMPLE_RATE));

const distanceFromNode = (samples) => peak(inNode.map((sample, at) => sample - samples[at]));

/** Wires two runtimes as the phone host and react-native-audio-api do. */
function connectThreads(platform) {
  const touch = startWorkletRuntime(platform);
  const audio = startWorkletRuntime(platform);
  const mailbox = touch.exported('createMailbox')();
  const setup = { mailbox, sampleRate: SAMPLE_RATE, bufferFrames: 256 };
  const callback = touch.exported('createAudioCallback')(
    Object.assign(new touch.global.Object(), setup)
  );
  // The library wraps a callback in a worklet of its own, which takes plain buffers.
  const wrap = touch.moduleWith(/callback\(floatAudioData, framesToProcess, currentTime, start/);
  const onAudioThread = touch.sendTo(audio, wrap.default({ callback }));
  const sides = [0, 1].map(() => new audio.global.Float32Array(BLOCK_FRAMES));

  return {
    mailbox,
    callback,
    engine: touch.exported('createEngine')({ send: touch.exported('createSender')(mailbox) }),
    renderBlock() {
      const dirtyBuffers = sides.map((side) => side.fill(NaN).buffer);
      onAudioThread(dirtyBuffers, BLOCK_FRAMES, 0, 0);
      return sides;
    },
  };
}

test('the phrase is loud enough to tell renderings apart', () => {
  expect(rms(inNode)).toBeGreaterThan(0.02);
});

describe.each(PHONES)('the audio callback in the exported %s bundle', (platform) => {
  let threads;
  beforeEach(() => {
    threads = connectThreads(platform);
  });

  test('is a module of the bundle, and captures no function', () => {
    expect(threads.callback.__initData).toBeUndefined();
    expect(Object.keys(threads.callback.__closure)).toEqual(['setup']);
  });

  test('renders the same samples as Node into dirty buffers', () => {
    expect(distanceFromNode(playPhrase(threads.engine, threads.renderBlock))).toBe(0);
  });

  test('is silent before any sound is set, and reports back to the touch thread', () => {
    for (let frames = 0; frames < SAMPLE_RATE; frames += BLOCK_FRAMES) {
      expect(threads.renderBlock().map(peak)).toEqual([0, 0]);
    }
    expect(threads.mailbox.health.getBlocking()).toMatchObject({ lateBlocks: 0, faults: 0 });
  });
});

withHermes(() => {
  test.each(PHONES)(
    'compiles the %s app to bytecode',
    async (platform) => {
      const bytecode = await compileToBytecode(bundleFileOf(platform));
      expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_MAGIC);
    },
    600000
  );

  test('renders the same samples as Node, to the rounding of its maths library', async () => {
    const samples = JSON.parse(await runOnHermes(require.resolve('./phraseOnHermes')));
    expect(distanceFromNode(samples)).toBeLessThan(1e-6);
  });
});
