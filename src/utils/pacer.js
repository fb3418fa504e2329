const TURN_MS = 8;

/** Long work awaits the result between its steps, and so leaves room for touches. */
export function createPacer(clock) {
  let turnStartMs = clock.now();
  return async () => {
    if (clock.now() - turnStartMs < TURN_MS) return;
    await new Promise((resolve) => clock.after(0, resolve));
    turnStartMs = clock.now();
  };
}
