import { BLOCK_FRAMES } from './device';
import { serialize } from './synchronizable';

/** Gives `task` a `globalThis` of its own, as far as what its first run adds there. */
function createRuntime() {
  let globals;
  return (task) => {
    const shared = globals ? null : new Set(Object.keys(globalThis));
    Object.assign(globalThis, globals);
    task();
    globals ??= Object.fromEntries(
      Object.keys(globalThis)
        .filter((key) => !shared.has(key))
        .map((key) => [key, globalThis[key]])
    );
    Object.keys(globals).forEach((key) => delete globalThis[key]);
  };
}

/** A worklet source node, and the audio thread's `pull()`, which hands it dirty buffers. */
export function createWorkletSource({ callback, destination, onStart }) {
  if (!callback.__workletHash) throw new TypeError('The callback is not a worklet');
  serialize(callback.__closure);

  const runOnRuntime = createRuntime();
  const outputs = [new Float32Array(BLOCK_FRAMES), new Float32Array(BLOCK_FRAMES)];
  let isConnected = false;
  let isStarted = false;

  return {
    node: {
      connect(target) {
        if (target !== destination) throw new Error('That node belongs to another context');
        isConnected = true;
      },
      start() {
        if (isStarted) throw new Error('Cannot call start more than once');
        isStarted = true;
        onStart();
      },
    },
    pull() {
      if (!isConnected || !isStarted) return null;
      outputs.forEach((side) => side.fill(NaN));
      runOnRuntime(() => callback(outputs, BLOCK_FRAMES, 0, 0));
      return outputs;
    },
  };
}
