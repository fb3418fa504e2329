import { BLOCK_FRAMES } from '../block';
import { createRamp } from '../ramp';
import { createLowpass } from './lowpass';

const FULL_BOOST = 70;
// A sample of this size leaves as it came at any gain. It lies between the RMS of one note and of
// a triad, which keeps both about as loud as they were.
const UNITY_LEVEL = 0.145;
const CLEAN_TONE_HZ = 20000;
const FULL_TONE_HZ = 3200;

// A half-band filter in two paths of allpasses, y = a (x − y₁) + x₁, that run at the lower rate. The
// paths agree below 0.42 of that rate and cancel, by 49 dB, above 0.58. It delays by about a frame.
const HALF_BAND = { first: 0.143324, second: 0.810409, other: 0.461605 };

// With the make-up gain folded in, the curve is x / √(flat + bend · x²).
const flatFor = (gain) => 1 / (1 + (UNITY_LEVEL * ((1 + FULL_BOOST) ** gain - 1)) ** 2);
const bendFor = (flat) => (1 - flat) / UNITY_LEVEL ** 2;

/**
 * Applies the curve at twice the rate. Against aliasing, each output is the curve's mean between two
 * inputs, which is (x₀ + x₁) / (root₀ + root₁) and needs no special case where they are equal.
 */
function saturate(signal, state, startFlat, endFlat) {
  const frames = BLOCK_FRAMES;
  const { sqrt } = Math;
  const { first, second, other } = HALF_BAND;
  let flat = startFlat;
  let bend = bendFor(flat);
  const flatStep = (endFlat - flat) / frames;
  const bendStep = (bendFor(endFlat) - bend) / frames;
  let { 0: input, 1: rising, 2: early, 3: late, 4: earlyOut, 5: lateOut } = state;
  let { 6: falling, 7: earlyPath, 8: latePath } = state;
  let lateRoot = sqrt(flat + bend * late * late);

  for (let i = 0; i < frames; i++) {
    // Up: each frame becomes an early and a late sample.
    const nextInput = signal[i];
    const nextRising = first * (nextInput - rising) + input;
    early = second * (nextRising - early) + rising;
    const nextLate = other * (nextInput - late) + input;
    input = nextInput;
    rising = nextRising;

    const earlyRoot = sqrt(flat + bend * early * early);
    const nextEarlyOut = (late + early) / (lateRoot + earlyRoot);
    late = nextLate;
    lateRoot = sqrt(flat + bend * late * late);
    const nextLateOut = (early + late) / (earlyRoot + lateRoot);

    // Down: each takes the path that it did not come by.
    const nextFalling = first * (nextLateOut - falling) + lateOut;
    latePath = second * (nextFalling - latePath) + falling;
    earlyPath = other * (nextEarlyOut - earlyPath) + earlyOut;
    signal[i] = 0.5 * (earlyPath + latePath);
    falling = nextFalling;
    earlyOut = nextEarlyOut;
    lateOut = nextLateOut;
    flat += flatStep;
    bend += bendStep;
  }
  state[0] = input;
  state[1] = rising;
  state[2] = early;
  state[3] = late;
  state[4] = earlyOut;
  state[5] = lateOut;
  state[6] = falling;
  state[7] = earlyPath;
  state[8] = latePath;
}

/**
 * Overdrive: y = x / √(1 + (boost · x)²). As in an amplifier, the treble is rolled off before the
 * curve, which puts its own back; that takes the fizz out of heavy gain.
 */
export function createDrive(sampleRate) {
  const amount = createRamp(sampleRate);
  const tone = createLowpass(sampleRate);
  const state = new Float64Array(9);

  return {
    isWanted: (params) => params.gain > 0,

    set({ gain }) {
      amount.moveTo(gain);
      tone.tune(CLEAN_TONE_HZ * (FULL_TONE_HZ / CLEAN_TONE_HZ) ** (gain * gain), Math.SQRT1_2);
    },

    reset() {
      amount.settle();
      tone.reset();
      state.fill(0);
    },

    render(signal) {
      amount.advance();
      tone.render(signal);
      saturate(signal, state, flatFor(amount.start), flatFor(amount.value));
    },
  };
}
