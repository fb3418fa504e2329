import { BLOCK_FRAMES } from '../block';

// −100 dB: under the smallest step of 16-bit sound.
const SILENT_LEVEL = 1e-5;
// Half a cycle of the lowest note that a stage can ring at.
const SHORTEST_GAP_SECONDS = 0.025;

function isSilent(signal) {
  for (let i = 0; i < BLOCK_FRAMES; i++) {
    const sample = signal[i];
    if (sample > SILENT_LEVEL || sample < -SILENT_LEVEL) return false;
  }
  return true;
}

/**
 * Stages in a row, which sleep once their input has stopped and their tails have died. Silence is
 * then free, and no state decays into denormal numbers, which some processors are slow at. A
 * stage's `gapFrames()` is the longest that it can be silent and still have something to say.
 */
export function createChain(stages, sampleRate) {
  let isAwake = false;
  let silentFrames = 0;

  function reset() {
    for (let i = 0; i < stages.length; i++) stages[i].reset();
  }

  function sleep() {
    isAwake = false;
    reset();
  }

  function sleepWhenSilent(mid) {
    silentFrames = isSilent(mid) ? silentFrames + BLOCK_FRAMES : 0;
    let gapFrames = SHORTEST_GAP_SECONDS * sampleRate;
    for (let i = 0; i < stages.length; i++) gapFrames += stages[i].gapFrames();
    if (silentFrames > gapFrames) sleep();
  }

  return {
    sleep,

    isAwake: () => isAwake,

    set(params) {
      for (let i = 0; i < stages.length; i++) stages[i].set(params);
    },

    render(hasInput, mid, side) {
      if (hasInput) {
        // Controls that moved in silence need no ramp.
        if (!isAwake) reset();
        isAwake = true;
        silentFrames = 0;
      }
      if (!isAwake) return;
      for (let i = 0; i < stages.length; i++) stages[i].render(mid, side);
      if (!hasInput) sleepWhenSilent(mid);
    },
  };
}
