const FULL_RADIANS = 2.2;
// FM sweeps a harmonic up to 1 + depth times its frequency, and its sidebands reach about this many
// harmonics further for each radian.
const SIDEBAND_REACH = 1.5;

/**
 * How far, in radians, the patch modulates the phase of a note whose finger is at `height`. `top` is
 * the top of the band in multiples of the note; the very highest notes have room for less.
 */
export function fmDepth(params, height, top) {
  const wanted = FULL_RADIANS * (params.fmAmount + params.touchFmAmount * height);
  const deepest = top > 2 ? (top - 2) / (1 + SIDEBAND_REACH) : 0;
  return wanted < deepest ? wanted : deepest;
}

/** The highest harmonic that stays below `top` under FM of `depth`. */
export const highestHarmonic = (top, depth) => (top - SIDEBAND_REACH * depth) / (1 + depth);
