/** Services take time from a clock, so that a take or a test can run them faster than life. */
export const systemClock = {
  now: () => performance.now(),
  /** Calls back after `ms`, and returns the function that cancels the call. */
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
