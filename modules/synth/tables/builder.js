import { LEVEL_HARMONICS, levelWithin, TABLE_CHANNELS } from '../kernel/protocol';
import { fmDepth, highestHarmonic } from '../kernel/voices/fm';
import { mixTable } from './mix';

// Work is counted in samples of a table sent. Building a cycle costs about three times its length.
const WORK_PER_SLICE = 24000;
const WORK_PER_BUILT_SAMPLE = 3;
// The engine does not know the kernel's rate. A new note fills these bands at 44.1 and 48 kHz.
const LIKELY_TOPS_HZ = [21200, 23080];
// A fuller cycle would hold a note up, so a low one starts on this many and gains the rest next.
const DRAFT_HARMONICS = 64;

/**
 * Keeps the kernel's tables in step with the patch, a slice of work at a time, since it shares its
 * thread with the fingers. Until a level is rebuilt, the kernel plays its last table.
 */
export function createTableBuilder({ send, defer }) {
  // In the order of their turns. A level that is already waiting keeps its place when the patch
  // changes again, so that a moving slider starves none.
  let staleLevels = new Set();
  let recipe = {};
  let work = 0;
  let isScheduled = false;

  const countBuilt = (cycle) => (work += WORK_PER_BUILT_SAMPLE * cycle.length);

  function build(level, limit = Infinity) {
    const { wave, octaveHarmonic, fifthHarmonic } = recipe;
    const harmonics = LEVEL_HARMONICS[level];
    const { samples, cycles } = mixTable(
      (highest) => wave.cycleWithin(highest, countBuilt),
      Math.min(harmonics, limit),
      octaveHarmonic,
      fifthHarmonic
    );
    work += samples.length;
    if (harmonics <= limit) staleLevels.delete(level);
    send(TABLE_CHANNELS[level], { samples, cycles, startCycles: wave.startCycles });
  }

  function buildSlice() {
    isScheduled = false;
    work = 0;
    for (const level of staleLevels) {
      // A large cycle is a slice's work by itself, and its table then waits for the next.
      if (work < WORK_PER_SLICE) recipe.wave.cycleWithin(LEVEL_HARMONICS[level], countBuilt);
      if (work < WORK_PER_SLICE) build(level);
    }
    work = 0;
    schedule();
  }

  function schedule() {
    if (isScheduled || staleLevels.size === 0) return;
    isScheduled = true;
    defer(buildSlice);
  }

  return {
    /** `next` is `{ wave, octaveHarmonic, fifthHarmonic }`. */
    setRecipe(next) {
      if (Object.keys(next).every((key) => next[key] === recipe[key])) return;
      recipe = next;
      LEVEL_HARMONICS.forEach((_, level) => staleLevels.add(level));
      schedule();
    },

    /** Lets the table of a note that starts now jump the queue. A slice's worth is done at once. */
    hurry(hz, height, params) {
      if (staleLevels.size === 0) return;
      const levels = LIKELY_TOPS_HZ.map((topHz) => topHz / hz)
        .map((top) => levelWithin(highestHarmonic(top, fmDepth(params, height, top)), 0))
        .filter((level) => staleLevels.has(level));
      staleLevels = new Set([...levels, ...staleLevels]);
      for (const level of new Set(levels)) {
        const isBuilt = recipe.wave.hasCycle(LEVEL_HARMONICS[level]);
        if (work < WORK_PER_SLICE) build(level, isBuilt ? Infinity : DRAFT_HARMONICS);
      }
    },
  };
}
