import { createLiveKernel } from '../liveKernel';

class SynthProcessor extends AudioWorkletProcessor {
  constructor({ processorOptions }) {
    super();
    this.kernel = createLiveKernel({
      sampleRate,
      bufferFrames: processorOptions.bufferFrames,
      // A worklet has no finer clock.
      now: Date.now,
      tickMs: 1,
      report: (health) => this.port.postMessage(health),
    });
    this.port.onmessage = ({ data }) => {
      this.kernel.receive(data.channel, data.payload);
      // No block runs while audio is locked, and the tap that unlocks it should be heard.
      this.kernel.catchUp();
    };
  }

  process(inputs, outputs) {
    const sides = outputs[0];
    this.kernel.render(sides[0], sides[1], sides[0].length);
    return true;
  }
}

registerProcessor('quartal-synth', SynthProcessor);
