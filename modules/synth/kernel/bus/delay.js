import { BLOCK_FRAMES, blocksIn, powerOfTwoFrom } from '../block';
import { createRamp } from '../ramp';

const LONGEST_SECONDS = 2;
const TIME_FADE_SECONDS = 0.04;
// At full mix an echo is as loud as its note on one side, and 0.3 of it on the other.
const MID_GAIN = 0.65;
const SIDE_GAIN = 0.35;

/**
 * Echoes that bounce from left to right. One line of twice the delay time serves both sides: odd
 * echoes are read half way along it, and even ones at its end, where they are fed back. A new time
 * crossfades to new taps, so that the echoes never go out of tune.
 */
export function createDelay(sampleRate) {
  const memory = new Float32Array(powerOfTwoFrom(2 * LONGEST_SECONDS * sampleRate + 1));
  const feedback = createRamp(sampleRate);
  const fadeBlocks = blocksIn(TIME_FADE_SECONDS, sampleRate);
  let fadeBlocksLeft = 0;
  let wantedFrames = 1;
  let delayFrames = 1;
  let fadingFrames = 1;
  let head = 0;

  return {
    set({ delayTimeMs, delayFeedback }) {
      wantedFrames = Math.round((delayTimeMs * sampleRate) / 1000);
      feedback.moveTo(delayFeedback);
    },

    settle() {
      feedback.settle();
      delayFrames = wantedFrames;
      fadeBlocksLeft = 0;
    },

    clear: () => memory.fill(0),

    gapFrames: () => delayFrames,

    render(input, mid, side, mix) {
      if (fadeBlocksLeft === 0 && wantedFrames !== delayFrames) {
        fadingFrames = delayFrames;
        delayFrames = wantedFrames;
        fadeBlocksLeft = fadeBlocks;
      }
      feedback.advance();
      const frames = BLOCK_FRAMES;
      const line = memory;
      const mask = line.length - 1;
      const tap = delayFrames;
      const fadingTap = fadingFrames;
      const isFading = fadeBlocksLeft > 0;
      const fadeStep = 1 / (fadeBlocks * frames);
      const returnStep = feedback.step;
      const midStep = MID_GAIN * mix.step;
      const sideStep = SIDE_GAIN * mix.step;
      let fade = fadeBlocksLeft / fadeBlocks;
      let returned = feedback.start;
      let midGain = MID_GAIN * mix.start;
      let sideGain = SIDE_GAIN * mix.start;

      for (let i = 0, at = head; i < frames; i++, at++) {
        let odd = line[(at - tap) & mask];
        let even = line[(at - tap - tap) & mask];
        if (isFading) {
          odd += fade * (line[(at - fadingTap) & mask] - odd);
          even += fade * (line[(at - fadingTap - fadingTap) & mask] - even);
          fade -= fadeStep;
        }
        even *= returned;
        line[at] = input[i] + returned * even;
        mid[i] += midGain * (odd + even);
        side[i] += sideGain * (odd - even);
        returned += returnStep;
        midGain += midStep;
        sideGain += sideStep;
      }
      head = (head + frames) & mask;
      if (isFading) fadeBlocksLeft--;
    },
  };
}
