import { BLOCK_FRAMES, createBlock } from '../block';
import { createRamp } from '../ramp';
import { createDownsampler, createUpsampler } from './halfband';
import { createLowpass } from './lowpass';

const FULL_BOOST = 80;
// A sample of this size leaves as it came at any gain. It lies between the RMS of one note and of
// a triad, which keeps both about as loud as they were.
const UNITY_LEVEL = 0.145;
const CLEAN_TONE_HZ = 20000;
const FULL_TONE_HZ = 4500;

/**
 * Overdrive: y = x / √(1 + (boost · x)²), at twice the rate. As in an amplifier, the treble is
 * rolled off before the curve, which puts its own back; that trades fizz for sustain.
 *
 * Against aliasing, each output is the curve's mean between two inputs. For this curve that is
 * (x₀ + x₁) / (root₀ + root₁), which needs no special case where the inputs are equal.
 */
export function createDrive(sampleRate) {
  const amount = createRamp(sampleRate);
  const tone = createLowpass(sampleRate);
  const upsampler = createUpsampler();
  const downsampler = createDownsampler();
  const fast = createBlock(2 * BLOCK_FRAMES);
  const state = new Float64Array(1);

  // With the make-up gain folded in, root = √(flat + bend · x²), and is 1 at UNITY_LEVEL.
  const flatFor = (gain) => 1 / (1 + (UNITY_LEVEL * ((1 + FULL_BOOST) ** gain - 1)) ** 2);
  const bendFor = (flat) => (1 - flat) / UNITY_LEVEL ** 2;

  function shape(samples) {
    const { sqrt } = Math;
    const frames = samples.length;
    const endFlat = flatFor(amount.value);
    let flat = flatFor(amount.start);
    let bend = bendFor(flat);
    const flatStep = (endFlat - flat) / frames;
    const bendStep = (bendFor(endFlat) - bend) / frames;
    let last = state[0];
    let lastRoot = sqrt(flat + bend * last * last);
    for (let i = 0; i < frames; i++) {
      const sample = samples[i];
      const root = sqrt(flat + bend * sample * sample);
      samples[i] = (sample + last) / (root + lastRoot);
      last = sample;
      lastRoot = root;
      flat += flatStep;
      bend += bendStep;
    }
    state[0] = last;
  }

  return {
    isWanted: (params) => params.gain > 0,

    set({ gain }) {
      amount.moveTo(gain);
      tone.tune(CLEAN_TONE_HZ * (FULL_TONE_HZ / CLEAN_TONE_HZ) ** gain, Math.SQRT1_2);
    },

    reset() {
      amount.settle();
      tone.reset();
      upsampler.reset();
      downsampler.reset();
      state.fill(0);
    },

    render(signal) {
      amount.advance();
      tone.render(signal);
      upsampler.addDoubled(signal, fast.fill(0));
      shape(fast);
      downsampler.halve(fast, signal);
    },
  };
}
