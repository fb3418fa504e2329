import { BLOCK_FRAMES, blocksIn } from './block';

// Longer than a screen frame, so that the moves of a dragged slider join into one sweep.
const CONTROL_SECONDS = 0.02;

/**
 * A control that moves in a straight line to each new target and lands on it exactly. After
 * `advance()`, the block starts at `start`, moves by `step` each frame and ends at `value`.
 */
export function createRamp(sampleRate, seconds = CONTROL_SECONDS) {
  const blocks = blocksIn(seconds, sampleRate);
  let blocksLeft = 0;
  const ramp = {
    start: 0,
    step: 0,
    value: 0,
    target: 0,
    moveTo(target) {
      if (target !== ramp.target) blocksLeft = blocks;
      ramp.target = target;
    },
    settle() {
      ramp.start = ramp.value = ramp.target;
      blocksLeft = 0;
    },
    advance() {
      const { value, target } = ramp;
      ramp.start = value;
      ramp.value = blocksLeft > 1 ? value + (target - value) / blocksLeft-- : target;
      ramp.step = (ramp.value - value) / BLOCK_FRAMES;
    },
  };
  return ramp;
}
