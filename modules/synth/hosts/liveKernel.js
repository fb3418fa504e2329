import { CHANNELS, createKernel } from '../kernel';
import { createLoadMeter } from './loadMeter';

// Building a kernel takes many blocks' time, so a fault that comes back must not do it every block.
const REBUILD_GAP_SECONDS = 0.5;

/**
 * The kernel as a live audio thread runs it, on phones and the web: timed, relieved under
 * overload, and rebuilt after a throw. `report` gets `{ load, lateBlocks, faults, lastFault }`.
 * A transport that must be polled gives `collect`, which is called with `receive` for each block.
 */
export function createLiveKernel({ sampleRate, bufferFrames, now, tickMs, collect, report }) {
  const latest = CHANNELS.map(() => null);
  const delivered = CHANNELS.map(() => null);
  let health = { load: 0, lateBlocks: 0, faults: 0, lastFault: '' };
  let kernel = null;
  let hasNews = false;
  let framesUntilRebuild = 0;

  function tell(news) {
    health = { ...health, ...news };
    report(health);
  }

  const countBlock = createLoadMeter({
    sampleRate,
    bufferFrames,
    tickMs,
    shed: () => kernel.shed(),
    report: (load, lateBlocks) => tell({ load, lateBlocks }),
  });

  function receive(channel, payload) {
    latest[CHANNELS.indexOf(channel)] = payload;
    hasNews = true;
  }

  function deliver() {
    collect?.(receive);
    if (!hasNews) return;
    hasNews = false;
    for (let index = 0; index < latest.length; index++) {
      if (delivered[index] !== latest[index]) kernel.receive(CHANNELS[index], latest[index]);
      delivered[index] = latest[index];
    }
  }

  function build() {
    framesUntilRebuild = REBUILD_GAP_SECONDS * sampleRate;
    kernel = createKernel(sampleRate);
    delivered.fill(null);
    hasNews = true;
  }

  function discard(error) {
    kernel = null;
    tell({ faults: health.faults + 1, lastFault: String(error) });
  }

  /** Hands over what was received without waiting for a block, to a new kernel if one is due. */
  function catchUp() {
    try {
      if (!kernel && framesUntilRebuild <= 0) build();
      if (kernel) deliver();
    } catch (error) {
      discard(error);
    }
  }

  function renderTimed(left, right, frames) {
    try {
      const startMs = now();
      deliver();
      kernel.render(left, right, frames);
      countBlock(now() - startMs, frames);
    } catch (error) {
      discard(error);
    }
  }

  /** Never throws, and always writes both sides: the buffers may hold an earlier block. */
  function render(left, right, frames) {
    framesUntilRebuild -= frames;
    if (!kernel) catchUp();
    if (kernel) renderTimed(left, right, frames);
    if (kernel) return;
    left.fill(0);
    right.fill(0);
  }

  return { receive, catchUp, render };
}
