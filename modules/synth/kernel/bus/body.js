import { BLOCK_FRAMES } from '../block';
import { createRamp } from '../ramp';

// Spaced as in a guitar: the air in the box, then modes of its top and back, then broad hills.
// `boost` is how much a mode adds at its centre; a negative one hollows the sound.
const BANKS = [
  [
    { hz: 104, q: 6, boost: 1.3 },
    { hz: 212, q: 7, boost: 1.6 },
    { hz: 405, q: 7, boost: 1.4 },
  ],
  [
    { hz: 690, q: 3, boost: -0.5 },
    { hz: 1080, q: 6, boost: 1.5 },
    { hz: 2550, q: 4, boost: 1.6 },
  ],
];
// What each bank gives up at full body, so that the resonances colour and do not just add level.
const TRIM = 0.17;

/** A bandpass of gain `boost`: y = feed · (x − x₂) + push · y₁ − drag · y₂. */
function createMode({ hz, q, boost }, sampleRate) {
  const angle = (2 * Math.PI * hz) / sampleRate;
  const width = Math.sin(angle) / (2 * q);
  return {
    feed: (boost * width) / (1 + width),
    push: (2 * Math.cos(angle)) / (1 + width),
    drag: (1 - width) / (1 + width),
  };
}

// Three modes share a loop, since reading and writing the block costs more than a mode does.
function renderBank(signal, { modes, state }, amount) {
  const frames = BLOCK_FRAMES;
  const { feed: feedA, push: pushA, drag: dragA } = modes[0];
  const { feed: feedB, push: pushB, drag: dragB } = modes[1];
  const { feed: feedC, push: pushC, drag: dragC } = modes[2];
  const mixStep = amount.step;
  let mix = amount.start;
  let x1 = state[0];
  let x2 = state[1];
  let a1 = state[2];
  let a2 = state[3];
  let b1 = state[4];
  let b2 = state[5];
  let c1 = state[6];
  let c2 = state[7];
  for (let i = 0; i < frames; i++) {
    const x = signal[i];
    const swing = x - x2;
    const a = feedA * swing + pushA * a1 - dragA * a2;
    const b = feedB * swing + pushB * b1 - dragB * b2;
    const c = feedC * swing + pushC * c1 - dragC * c2;
    signal[i] = (1 - TRIM * mix) * (x + mix * (a + b + c));
    x2 = x1;
    x1 = x;
    a2 = a1;
    a1 = a;
    b2 = b1;
    b1 = b;
    c2 = c1;
    c1 = c;
    mix += mixStep;
  }
  state[0] = x1;
  state[1] = x2;
  state[2] = a1;
  state[3] = a2;
  state[4] = b1;
  state[5] = b2;
  state[6] = c1;
  state[7] = c2;
}

/** The fixed resonances of a wooden box. */
export function createBody(sampleRate) {
  const amount = createRamp(sampleRate);
  const [low, high] = BANKS.map((bank) => ({
    modes: bank.map((mode) => createMode(mode, sampleRate)),
    state: new Float64Array(8),
  }));
  return {
    isWanted: (params) => params.body > 0,
    set: (params) => amount.moveTo(params.body),
    reset() {
      amount.settle();
      low.state.fill(0);
      high.state.fill(0);
    },
    render(signal) {
      amount.advance();
      renderBank(signal, low, amount);
      renderBank(signal, high, amount);
    },
  };
}
