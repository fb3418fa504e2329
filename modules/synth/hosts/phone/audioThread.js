import { createLiveKernel } from '../liveKernel';
import { createCollector } from './mailbox';

/** Runs on the audio runtime. Returns its `render(left, right, frames)`. */
export const startRendering = ({ mailbox, sampleRate, bufferFrames }) =>
  createLiveKernel({
    sampleRate,
    bufferFrames,
    now: () => performance.now(),
    collect: createCollector(mailbox),
    report: (health) => mailbox.health.setBlocking(health),
  }).render;
