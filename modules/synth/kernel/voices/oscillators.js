import { BLOCK_FRAMES } from '../block';
import { addRuns } from './addRuns';

const TURN = 2 * Math.PI;

// A whole number of tables, and more than FM can pull the phase back: positions stay positive.
const HEADSTART_CYCLES = 2;

/** One block's way through a table. `at`, strides and depths are in samples of that table. */
const createRun = () => ({
  samples: new Float32Array(1),
  nextSamples: new Float32Array(1),
  mask: 0,
  at: 0,
  stride: 0,
  strideStep: 0,
  sine: 0,
  swing: 0,
  stiffness: 0,
  depth: 0,
  depthStep: 0,
  gain: 0,
  gainStep: 0,
});

function planRun(run, table, voice, startGain, endGain) {
  const frames = BLOCK_FRAMES;
  const { phase, startSpeed, speed, startDepth, depth } = voice;
  const { cycleLength } = table;
  run.samples = table.samples;
  run.nextSamples = table.nextSamples;
  run.mask = table.mask;
  run.at = (HEADSTART_CYCLES + table.startCycles + phase) * cycleLength;
  run.strideStep = ((speed - startSpeed) * cycleLength) / frames;
  run.stride = startSpeed * cycleLength - run.strideStep / 2;
  run.depth = (startDepth * cycleLength) / TURN;
  run.depthStep = ((depth - startDepth) * cycleLength) / (TURN * frames);
  run.gain = startGain;
  run.gainStep = (endGain - startGain) / frames;

  // The FM sine is a mass on a spring: sin(a + w) − 2 sin(a) + sin(a − w) = −4 sin²(w / 2) sin(a).
  const halfAngle = (TURN * (startSpeed + speed)) / 4;
  const chord = 2 * Math.sin(halfAngle);
  run.stiffness = chord * chord;
  run.sine = Math.sin(TURN * phase);
  run.swing = chord * Math.cos(TURN * phase - halfAngle);
}

/**
 * Adds blocks of tables to `out`, each with its phase modulated by a sine of its own frequency.
 * Pitch, FM depth and gain move in straight lines across the block. `finish()` ends each block.
 */
export function createOscillators(out) {
  const first = createRun();
  const second = createRun();
  // An odd run gets a silent partner, since a test in the sample loop would slow every full pair.
  const silent = createRun();
  let isWaiting = false;
  return {
    add(table, voice, startGain, endGain) {
      planRun(isWaiting ? second : first, table, voice, startGain, endGain);
      if (isWaiting) addRuns(out, first, second);
      isWaiting = !isWaiting;
    },
    finish() {
      if (isWaiting) addRuns(out, first, silent);
      isWaiting = false;
    },
  };
}
