import { createRing } from './ring';

// No two are near a simple ratio. Their sum gives 0.7 modes to a hertz, too many to hear apart.
const LINE_MS = [37.3, 47.9, 61.3, 77.9, 92.9, 109.7, 131.3, 151.1];
const DAMPING_HZ = 3500;

export const LONGEST_LINE_SECONDS = Math.max(...LINE_MS) / 1000;

/**
 * The reverb's tail: eight delay lines that feed each other through a Hadamard matrix. Each line
 * loses in proportion to its length, so all modes die at one rate and none is left ringing.
 */
export function createTank(sampleRate) {
  const ring = createRing(LINE_MS, sampleRate);
  const gains = new Float64Array(LINE_MS.length);
  const state = new Float64Array(4);

  return {
    /** The time in which the tail falls by 60 dB. */
    setDecay(seconds) {
      for (let line = 0; line < gains.length; line++) {
        gains[line] = 0.001 ** (LINE_MS[line] / (1000 * seconds)) / Math.sqrt(gains.length);
      }
    },

    clear() {
      ring.clear();
      state.fill(0);
    },

    /** Feeds `mid` to the lines, and adds two unrelated mixes of them to `mid` and `side`. */
    render(mid, side, startLevel, endLevel) {
      const { memory, ends } = ring;
      const frames = mid.length;
      const mask = memory.length - 1;
      const { 0: endA, 1: endB, 2: endC, 3: endD, 4: endE, 5: endF, 6: endG, 7: endH } = ends;
      const { 0: gainA, 1: gainB, 2: gainC, 3: gainD, 4: gainE, 5: gainF, 6: gainG } = gains;
      const gainH = gains[7];
      const damping = 1 - Math.exp((-2 * Math.PI * DAMPING_HZ) / sampleRate);
      const levelStep = (endLevel - startLevel) / frames;
      let level = startLevel;
      let { 0: e, 1: f, 2: g, 3: h } = state;

      for (let i = 0, head = ring.advance(frames); i < frames; i++, head++) {
        const atA = (head - endA) & mask;
        const atB = (head - endB) & mask;
        const atC = (head - endC) & mask;
        const atD = (head - endD) & mask;
        const atE = (head - endE) & mask;
        const atF = (head - endF) & mask;
        const atG = (head - endG) & mask;
        const a = gainA * memory[atA] + mid[i];
        const b = gainB * memory[atB];
        const c = gainC * memory[atC];
        const d = gainD * memory[atD];
        // The four long lines lose their treble too, as sound does in air.
        e += damping * (gainE * memory[atE] - e);
        f += damping * (gainF * memory[atF] - f);
        g += damping * (gainG * memory[atG] - g);
        h += damping * (gainH * memory[(head - endH) & mask] - h);

        const sumAB = a + b;
        const sumCD = c + d;
        const sumEF = e + f;
        const sumGH = g + h;
        const gapAB = a - b;
        const gapCD = c - d;
        const gapEF = e - f;
        const gapGH = g - h;
        const short0 = sumAB + sumCD;
        const short1 = gapAB + gapCD;
        const short2 = sumAB - sumCD;
        const short3 = gapAB - gapCD;
        const long0 = sumEF + sumGH;
        const long1 = gapEF + gapGH;
        const long2 = sumEF - sumGH;
        const long3 = gapEF - gapGH;
        memory[head] = short1 - long1;
        memory[atA] = short2 + long2;
        memory[atB] = long3 - short3;
        memory[atC] = short0 + long0;
        memory[atD] = long2 - short2;
        memory[atE] = short3 + long3;
        memory[atF] = long0 - short0;
        memory[atG] = short1 + long1;

        mid[i] = level * (sumAB + gapEF + gapCD - sumGH);
        side[i] = level * (side[i] - b + sumCD + sumEF + gapGH);
        level += levelStep;
      }
      state[0] = e;
      state[1] = f;
      state[2] = g;
      state[3] = h;
    },
  };
}
