/** Every unit renders exactly this many frames at a time, and controls move once to a block. */
export const BLOCK_FRAMES = 128;

export const createBlock = (frames = BLOCK_FRAMES) => new Float64Array(frames);

/** The number of blocks that cover `seconds`. */
export const blocksIn = (seconds, sampleRate) => Math.ceil((seconds * sampleRate) / BLOCK_FRAMES);

export const powerOfTwoFrom = (size) => 2 ** Math.ceil(Math.log2(size));
