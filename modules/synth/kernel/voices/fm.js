const FULL_RADIANS = 2.2;

/** How far, in radians, the patch modulates the phase of a note whose finger is at `height`. */
export const fmDepth = (params, height) =>
  FULL_RADIANS * (params.fmAmount + params.touchFmAmount * height);

/**
 * The highest harmonic that FM of `depth` keeps below `top`, a multiple of the note's frequency.
 * FM sweeps a harmonic up to 1 + depth times its frequency, and its sidebands reach a little further.
 */
export const highestHarmonic = (top, depth) => (top - depth) / (1 + depth);
