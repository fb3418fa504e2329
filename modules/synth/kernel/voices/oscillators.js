import { BLOCK_FRAMES } from '../block';

const TURN = 2 * Math.PI;

// A whole number of tables, and more than FM can pull the phase back: positions stay positive.
const HEADSTART_CYCLES = 2;

/** One block's way through a table. Positions and depths are in samples of that table. */
const createRun = () => ({
  samples: new Float32Array(0),
  position: 0,
  stride: 0,
  strideStep: 0,
  sine: 0,
  sineStep: 0,
  stiffness: 0,
  depth: 0,
  depthStep: 0,
  gain: 0,
  gainStep: 0,
});

function planRun(run, table, voice, startGain, endGain) {
  const frames = BLOCK_FRAMES;
  const { phase, startSpeed, speed, startDepth, depth } = voice;
  const cycleLength = (table.samples.length - 1) / table.cycles;
  run.samples = table.samples;
  run.position = (HEADSTART_CYCLES + table.startCycles + phase) * cycleLength;
  run.strideStep = ((speed - startSpeed) * cycleLength) / frames;
  run.stride = startSpeed * cycleLength + run.strideStep / 2;
  run.depth = (startDepth * cycleLength) / TURN;
  run.depthStep = ((depth - startDepth) * cycleLength) / (TURN * frames);
  run.gain = startGain;
  run.gainStep = (endGain - startGain) / frames;

  // The FM sine is a mass on a spring: sin(a + w) − 2 sin(a) + sin(a − w) = −4 sin²(w / 2) sin(a).
  const halfAngle = (TURN * (startSpeed + speed)) / 4;
  const chord = 2 * Math.sin(halfAngle);
  run.stiffness = chord * chord;
  run.sine = Math.sin(TURN * phase);
  run.sineStep = chord * Math.cos(TURN * phase - halfAngle);
}

// The kernel spends half its time here. An interpreter pays a quarter of that for adding to `out`,
// so two runs share each addition, and it would pay more than that for a call, so both are spelt out.
function addRuns(out, a, b, hasB) {
  const frames = BLOCK_FRAMES;
  const { samples: tableA, strideStep: strideStepA, stiffness: stiffnessA } = a;
  const { samples: tableB, strideStep: strideStepB, stiffness: stiffnessB } = b;
  const { depthStep: depthStepA, gainStep: gainStepA } = a;
  const { depthStep: depthStepB, gainStep: gainStepB } = b;
  const maskA = tableA.length - 2;
  const maskB = tableB.length - 2;
  let { position: positionA, stride: strideA, sine: sineA, sineStep: sineStepA } = a;
  let { position: positionB, stride: strideB, sine: sineB, sineStep: sineStepB } = b;
  let { depth: depthA, gain: gainA } = a;
  let { depth: depthB, gain: gainB } = b;

  for (let i = 0; i < frames; i++) {
    let modulated = positionA + depthA * sineA;
    let whole = modulated | 0;
    let index = whole & maskA;
    let sample = tableA[index];
    let sum = gainA * (sample + (tableA[index + 1] - sample) * (modulated - whole));
    positionA += strideA;
    strideA += strideStepA;
    sineStepA -= stiffnessA * sineA;
    sineA += sineStepA;
    depthA += depthStepA;
    gainA += gainStepA;

    if (hasB) {
      modulated = positionB + depthB * sineB;
      whole = modulated | 0;
      index = whole & maskB;
      sample = tableB[index];
      sum += gainB * (sample + (tableB[index + 1] - sample) * (modulated - whole));
      positionB += strideB;
      strideB += strideStepB;
      sineStepB -= stiffnessB * sineB;
      sineB += sineStepB;
      depthB += depthStepB;
      gainB += gainStepB;
    }
    out[i] += sum;
  }
}

/**
 * Adds blocks of tables to `out`, each with its phase modulated by a sine of its own frequency.
 * Pitch, FM depth and gain move in straight lines across the block. `finish()` ends each block.
 */
export function createOscillators(out) {
  const first = createRun();
  const second = createRun();
  let isWaiting = false;
  return {
    add(table, voice, startGain, endGain) {
      planRun(isWaiting ? second : first, table, voice, startGain, endGain);
      if (isWaiting) addRuns(out, first, second, true);
      isWaiting = !isWaiting;
    },
    finish() {
      if (isWaiting) addRuns(out, first, second, false);
      isWaiting = false;
    },
  };
}
