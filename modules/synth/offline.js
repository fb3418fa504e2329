import { createEngine } from './engine';
import { createKernel } from './kernel';

/** An engine wired straight to a kernel, for renders, exports and tests. It never sheds a voice. */
export function createOfflineSynth(sampleRate) {
  const { receive, render } = createKernel(sampleRate);
  // On one thread, the kernel can read the engine's own notes.
  return { engine: createEngine({ send: receive, copy: (array) => array }), render };
}
