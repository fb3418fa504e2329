import { BLOCK_FRAMES } from '../block';
import { createRamp } from '../ramp';
import { createLimiter } from './limiter';

const MUTE_SECONDS = 0.008;

/** Turns the bus's mid and side into left and right: level, mono sum, mute and limiter. */
export function createOutput(sampleRate) {
  const midGain = createRamp(sampleRate);
  const sideGain = createRamp(sampleRate);
  const muting = createRamp(sampleRate, MUTE_SECONDS);
  const limiter = createLimiter(sampleRate);

  return {
    set({ levelDb, monoOut }) {
      const gain = 10 ** (levelDb / 20);
      midGain.moveTo(gain);
      sideGain.moveTo(monoOut ? 0 : gain);
    },

    /** Fades to nothing, until the next `reset()`. */
    mute: () => muting.moveTo(1),
    isMuting: () => muting.target === 1,
    isMuted: () => muting.value === 1,

    reset() {
      muting.moveTo(0);
      muting.settle();
      midGain.settle();
      sideGain.settle();
      limiter.reset();
    },

    render(mid, side, left, right) {
      const frames = BLOCK_FRAMES;
      midGain.advance();
      sideGain.advance();
      muting.advance();
      let midLevel = midGain.start * (1 - muting.start);
      let sideLevel = sideGain.start * (1 - muting.start);
      const midStep = (midGain.value * (1 - muting.value) - midLevel) / frames;
      const sideStep = (sideGain.value * (1 - muting.value) - sideLevel) / frames;
      let highest = 0;
      let lowest = 0;
      for (let i = 0; i < frames; i++) {
        const centre = midLevel * mid[i];
        const spread = sideLevel * side[i];
        const leftSample = centre + spread;
        const rightSample = centre - spread;
        left[i] = leftSample;
        right[i] = rightSample;
        if (leftSample > highest) highest = leftSample;
        if (leftSample < lowest) lowest = leftSample;
        if (rightSample > highest) highest = rightSample;
        if (rightSample < lowest) lowest = rightSample;
        midLevel += midStep;
        sideLevel += sideStep;
      }
      limiter.render(left, right, Math.max(highest, -lowest));
    },
  };
}
