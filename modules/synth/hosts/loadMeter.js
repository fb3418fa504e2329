const REPORT_MS = 500;

const PRESSURE_MS = 50;
const SHED_ABOVE = 0.85;
// One block counts for no more than this, so a single stall of the thread costs no voice.
const MAX_BLOCK_PRESSURE = 2;
// Time for a shed voice to fade, and for the saving to show.
const SHED_GAP_MS = 25;

/**
 * Compares the time that blocks take with the time that they last. It calls `shed` while the
 * device cannot keep up, and `report(load, lateBlocks)` twice a second. `tickMs` is the
 * resolution of the clock that timed them.
 */
export function createLoadMeter({ sampleRate, bufferFrames, tickMs = 0, shed, report }) {
  const msPerFrame = 1000 / sampleRate;
  const buffer = { frames: 0, blocks: 0, busyMs: 0 };
  const period = { ms: 0, busyMs: 0 };
  let lateBlocks = 0;
  let pressure = 0;
  let sinceShedMs = 0;

  // The device takes a whole buffer at once, so a slow block may borrow from its neighbours.
  function countLate(busyMs, frames) {
    buffer.frames += frames;
    buffer.blocks += 1;
    buffer.busyMs += busyMs;
    if (buffer.frames < bufferFrames) return;
    if (buffer.busyMs - tickMs > buffer.frames * msPerFrame) lateBlocks += buffer.blocks;
    buffer.frames = buffer.blocks = buffer.busyMs = 0;
  }

  function relieve(busyMs, blockMs) {
    const blockPressure = Math.min(busyMs / blockMs, MAX_BLOCK_PRESSURE);
    pressure += ((blockPressure - pressure) * blockMs) / PRESSURE_MS;
    sinceShedMs += blockMs;
    if (pressure <= SHED_ABOVE || sinceShedMs < SHED_GAP_MS) return;
    sinceShedMs = 0;
    shed();
  }

  function average(busyMs, blockMs) {
    period.ms += blockMs;
    period.busyMs += busyMs;
    if (period.ms < REPORT_MS) return;
    report(period.busyMs / period.ms, lateBlocks);
    period.ms = period.busyMs = 0;
  }

  return function countBlock(busyMs, frames) {
    countLate(busyMs, frames);
    relieve(busyMs, frames * msPerFrame);
    average(busyMs, frames * msPerFrame);
  };
}
