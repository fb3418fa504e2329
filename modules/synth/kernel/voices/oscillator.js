import { BLOCK_FRAMES } from '../block';

const TURN = 2 * Math.PI;

// A whole number of tables, and more than FM can pull the phase back: positions stay positive.
const HEADSTART_CYCLES = 2;

/**
 * Adds a block of `table` to `out`, with the phase modulated by a sine of the same frequency.
 * Pitch, FM depth and gain each move in a straight line across the block.
 */
export function addWave(out, table, voice, startGain, endGain) {
  const frames = BLOCK_FRAMES;
  const { samples } = table;
  const { phase, startSpeed, speed, startDepth } = voice;
  const mask = samples.length - 2;
  const cycleLength = (mask + 1) / table.cycles;

  let position = (HEADSTART_CYCLES + table.startCycles + phase) * cycleLength;
  const strideStep = ((speed - startSpeed) * cycleLength) / frames;
  let stride = startSpeed * cycleLength + strideStep / 2;
  let depth = (startDepth * cycleLength) / TURN;
  const depthStep = ((voice.depth - startDepth) * cycleLength) / (TURN * frames);
  let gain = startGain;
  const gainStep = (endGain - startGain) / frames;

  // The sine is a mass on a spring: sin(a + w) − 2 sin(a) + sin(a − w) = −4 sin²(w / 2) sin(a).
  const halfAngle = (TURN * (startSpeed + speed)) / 4;
  const chord = 2 * Math.sin(halfAngle);
  const stiffness = chord * chord;
  let sine = Math.sin(TURN * phase);
  let sineStep = chord * Math.cos(TURN * phase - halfAngle);

  for (let i = 0; i < frames; i++) {
    const modulated = position + depth * sine;
    const whole = modulated | 0;
    const index = whole & mask;
    const sample = samples[index];
    out[i] += gain * (sample + (samples[index + 1] - sample) * (modulated - whole));
    position += stride;
    stride += strideStep;
    sineStep -= stiffness * sine;
    sine += sineStep;
    depth += depthStep;
    gain += gainStep;
  }
}
