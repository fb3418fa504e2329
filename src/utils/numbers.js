export const clamp = (value, min, max) => (value < min ? min : value > max ? max : value);

/** The remainder from 0 up to `divisor`, for negative values too. */
export const modulo = (value, divisor) => ((value % divisor) + divisor) % divisor;
