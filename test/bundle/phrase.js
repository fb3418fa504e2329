import { readParams } from '../../src/utils/params';

export const SAMPLE_RATE = 48000;
export const BLOCK_FRAMES = 128;

const BLOCKS = 150;

const { params } = readParams({
  wave: 'saw',
  octaveHarmonic: 0.4,
  fifthHarmonic: 0.3,
  fmAmount: 0.2,
  touchFmAmount: 0.5,
  gain: 0.6,
  body: 0.5,
  releaseMs: 80,
  filterCutoffHz: 5000,
  filterResonance: 0.5,
  delayTimeMs: 40,
  delayMix: 0.3,
  reverbMix: 0.3,
});

const waveform = Float32Array.from({ length: 2048 }, (_, index) => (index / 1024 - 1) ** 3);

const STEPS = {
  0: (engine) => engine.setParams(params),
  1: (engine) => [110, 277.18, 659.26].forEach((hz, at) => engine.noteOn(at + 1, hz, 0.8, at / 2)),
  20(engine) {
    engine.noteOn(4, 1760, 1);
    engine.noteOff(4);
  },
  40: (engine) => engine.setHeight(1, 0.9),
  60(engine) {
    engine.setWaveform(waveform);
    engine.setParams({ ...params, wave: 'custom', filterCutoffHz: 1200 });
  },
  80: (engine) => engine.noteOff(1),
  100: (engine) => engine.cut(3),
  120: (engine) => engine.setMonoOut(true),
};

/**
 * Plays a bent chord through every stage and every call of the engine. `renderBlock()` gives the
 * next `[left, right]`. Returns all the samples, block by block, in one list.
 */
export function playPhrase(engine, renderBlock) {
  const samples = [];
  for (let block = 0; block < BLOCKS; block++) {
    STEPS[block]?.(engine);
    if (block > 1) engine.setPitch(2, 3 * block);
    renderBlock().forEach((side) => samples.push(...side));
  }
  return samples;
}

/** The phrase on a synthesizer that is `{ engine, render }`. */
export function playPhraseOn({ engine, render }) {
  const sides = [new Float32Array(BLOCK_FRAMES), new Float32Array(BLOCK_FRAMES)];
  return playPhrase(engine, () => {
    render(sides[0], sides[1], BLOCK_FRAMES);
    return sides;
  });
}
