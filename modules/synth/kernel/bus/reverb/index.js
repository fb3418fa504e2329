import { BLOCK_FRAMES, createBlock } from '../../block';
import { createRamp } from '../../ramp';
import { createDiffuser } from './diffuser';
import { createDoubler, createHalver } from './halfRate';
import { createTank, LONGEST_LINE_SECONDS } from './tank';

const ROOM_SECONDS = 0.5;
const HALL_SECONDS = 7;
// A longer tail gathers more sound, so it is turned down to stay about as loud.
const ROOM_LEVEL = 0.62;
const HALL_LEVEL = 0.33;
// The lines' gains move only once a block, so the steps are kept too small to hear.
const RESIZE_SECONDS = 0.5;

const levelAt = (size) => ROOM_LEVEL + size * (HALL_LEVEL - ROOM_LEVEL);

/** A room. It runs at half the rate, which halves its cost and loses only what a room soaks up. */
export function createReverb(sampleRate) {
  const size = createRamp(sampleRate, RESIZE_SECONDS);
  const halver = createHalver();
  const diffuser = createDiffuser(sampleRate / 2);
  const tank = createTank(sampleRate / 2);
  const midDoubler = createDoubler();
  const sideDoubler = createDoubler();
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
      halver.clear();
      diffuser.clear();
      tank.clear();
      midDoubler.clear();
      sideDoubler.clear();
    },

    gapFrames: () => LONGEST_LINE_SECONDS * sampleRate,

    render(input, mid, side, mix) {
      size.advance();
      if (size.step !== 0) applySize();
      halver.halve(input, slowMid);
      diffuser.render(slowMid, slowSide);
      const startLevel = mix.start * levelAt(size.start);
      tank.render(slowMid, slowSide, startLevel, mix.value * levelAt(size.value));
      midDoubler.addDoubled(slowMid, mid);
      sideDoubler.addDoubled(slowSide, side);
    },
  };
}
