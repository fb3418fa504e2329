/**
 * The synthesizer's only worklet. It is copied to the audio runtime with `setup`, which holds the
 * mailbox, the sample rate and the buffer size. It may capture no function, not even an import:
 * that would stay behind on the touch thread. So it requires its module where it runs.
 */
export function createAudioCallback(setup) {
  return function renderSynthBlock(outputs, frames) {
    'worklet';
    globalThis.renderSynth ??= require('./audioThread').startRendering(setup);
    globalThis.renderSynth(outputs[0], outputs[1], frames);
  };
}
