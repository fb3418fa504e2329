import { BLOCK_FRAMES } from './block';

/**
 * Makes `render(left, right, frames)` from `renderBlock(left, right)`, which fills one block and
 * returns whether it held sound. A host that asks for whole blocks gets them with no copy or delay.
 */
export function renderAnyLength(renderBlock) {
  const spareLeft = new Float32Array(BLOCK_FRAMES);
  const spareRight = new Float32Array(BLOCK_FRAMES);
  let taken = BLOCK_FRAMES;
  let spareHasSound = false;

  return (left, right, frames) => {
    // Dropping spare silence lets the next note start at once, and in step with the host's blocks.
    if (!spareHasSound) taken = BLOCK_FRAMES;
    if (taken === BLOCK_FRAMES && frames === BLOCK_FRAMES) {
      renderBlock(left, right);
      return;
    }
    for (let i = 0; i < frames; i++, taken++) {
      if (taken === BLOCK_FRAMES) {
        spareHasSound = renderBlock(spareLeft, spareRight);
        taken = 0;
      }
      left[i] = spareLeft[taken];
      right[i] = spareRight[taken];
    }
  };
}
