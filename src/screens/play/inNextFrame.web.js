import { flushSync } from 'react-dom';

/**
 * Sets state in the next animation frame, and draws it in that frame. Left to React it would be
 * drawn after the frame, and the next touch would wait for the browser to lay it out.
 */
export const inNextFrame = (update) => requestAnimationFrame(() => flushSync(update));
