/**
 * Wraps an async task that never rejects, so that no two runs overlap. Any number of calls during
 * a run lead to one more run. Each call resolves when none is left.
 */
export function oneAtATime(task) {
  let running = null;
  let isAskedAgain = false;

  async function runUntilQuiet() {
    do {
      isAskedAgain = false;
      await task();
    } while (isAskedAgain);
    running = null;
  }

  return () => {
    isAskedAgain = true;
    return (running ??= Promise.resolve().then(runUntilQuiet));
  };
}
