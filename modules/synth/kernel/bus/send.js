import { BLOCK_FRAMES, createBlock } from '../block';
import { createRamp } from '../ramp';

/**
 * Adds the sound of a stereo `unit` to the bus, as loud as the parameter `mixKey` says. At zero the
 * unit is emptied and costs nothing.
 */
export function createSend(unit, mixKey, sampleRate) {
  const mix = createRamp(sampleRate);
  // A unit that starts in the middle of a note is fed gradually, or that edge would echo as a click.
  const feed = createRamp(sampleRate);
  const faded = createBlock();
  let holdsSound = false;

  function empty() {
    if (holdsSound) unit.clear();
    holdsSound = false;
  }

  function fadedCopyOf(mid) {
    const { start, step } = feed;
    for (let i = 0; i < BLOCK_FRAMES; i++) faded[i] = mid[i] * (start + i * step);
    return faded;
  }

  return {
    set(params) {
      unit.set(params);
      mix.moveTo(params[mixKey]);
      feed.moveTo(params[mixKey] > 0 ? 1 : 0);
    },

    reset() {
      empty();
      mix.settle();
      feed.settle();
    },

    gapFrames: () => (holdsSound ? unit.gapFrames() : 0),

    render(mid, side) {
      if (mix.start + mix.value + mix.target === 0) return empty();
      if (!holdsSound) unit.settle();
      holdsSound = true;
      mix.advance();
      feed.advance();
      unit.render(feed.start * feed.value === 1 ? mid : fadedCopyOf(mid), mid, side, mix);
    },
  };
}
