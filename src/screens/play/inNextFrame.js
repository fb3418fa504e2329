/** Sets state in the next animation frame. Returns the id that cancels it. */
export const inNextFrame = (update) => requestAnimationFrame(update);
