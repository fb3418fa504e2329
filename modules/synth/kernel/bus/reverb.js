import { BLOCK_FRAMES, createBlock } from '../block';
import { createRamp } from '../ramp';
import { createDiffuser } from './diffuser';
import { createDownsampler, createUpsampler } from './halfband';
import { createTank, LONGEST_LINE_SECONDS } from './tank';

const ROOM_SECONDS = 0.4;
const HALL_SECONDS = 7;
// A longer tail gathers more sound, so it is turned down to stay about as loud.
const ROOM_LEVEL = 0.6;
const HALL_LEVEL = 0.3;

const levelAt = (size) => ROOM_LEVEL + size * (HALL_LEVEL - ROOM_LEVEL);

/** A room. It runs at half the rate, which halves its cost and loses only what a room soaks up. */
export function createReverb(sampleRate) {
  const size = createRamp(sampleRate);
  const downsampler = createDownsampler();
  const diffuser = createDiffuser(sampleRate / 2);
  const tank = createTank(sampleRate / 2);
  const midUpsampler = createUpsampler();
  const sideUpsampler = createUpsampler();
  const slowMid = createBlock(BLOCK_FRAMES / 2);
  const slowSide = createBlock(BLOCK_FRAMES / 2);
  const applySize = () => tank.setDecay(ROOM_SECONDS * (HALL_SECONDS / ROOM_SECONDS) ** size.value);

  return {
    set: (params) => size.moveTo(params.reverbSize),

    settle() {
      size.settle();
      applySize();
    },

    clear() {
      downsampler.reset();
      diffuser.clear();
      tank.clear();
      midUpsampler.reset();
      sideUpsampler.reset();
    },

    gapFrames: () => LONGEST_LINE_SECONDS * sampleRate,

    render(input, mid, side, mix) {
      size.advance();
      if (size.step !== 0) applySize();
      downsampler.halve(input, slowMid);
      diffuser.render(slowMid);
      const startLevel = mix.start * levelAt(size.start);
      tank.render(slowMid, slowSide, startLevel, mix.value * levelAt(size.value));
      midUpsampler.addDoubled(slowMid, mid);
      sideUpsampler.addDoubled(slowSide, side);
    },
  };
}
