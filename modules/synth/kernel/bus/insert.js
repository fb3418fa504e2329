import { BLOCK_FRAMES, createBlock } from '../block';
import { createRamp } from '../ramp';

/**
 * Puts a mono `unit` in the signal's way only while the patch wants it, with a crossfade on the way
 * in and out. Otherwise it is exactly transparent and costs nothing.
 */
export function createInsert(unit, sampleRate) {
  const presence = createRamp(sampleRate);
  const dry = createBlock();

  function crossfade(signal) {
    const frames = BLOCK_FRAMES;
    const { start, step } = presence;
    for (let i = 0; i < frames; i++) {
      // An S-curve starts slowly enough to hide the unit's start from rest.
      const progress = start + i * step;
      const sample = dry[i];
      signal[i] = sample + progress * progress * (3 - 2 * progress) * (signal[i] - sample);
    }
  }

  return {
    set(params) {
      unit.set(params);
      presence.moveTo(unit.isWanted(params) ? 1 : 0);
    },

    reset() {
      unit.reset();
      presence.settle();
    },

    gapFrames: () => 0,

    render(signal) {
      if (presence.value === presence.target) {
        if (presence.value === 1) unit.render(signal);
        return;
      }
      presence.advance();
      dry.set(signal);
      unit.render(signal);
      crossfade(signal);
      if (presence.value === 0) unit.reset();
    },
  };
}
