/** The entries of `next` that differ from those of `previous`. */
export const changedValues = (previous, next, keys = Object.keys(next)) =>
  Object.fromEntries(
    keys.filter((key) => next[key] !== previous[key]).map((key) => [key, next[key]])
  );
