import { createRing } from './ring';

const ALLPASS_MS = [3.1, 5.3, 8.9, 14.3];
const SPREAD = 0.66;

/** Four allpasses in a row, which smear each edge into a burst of echoes and colour nothing. */
export function createDiffuser(sampleRate) {
  const ring = createRing(ALLPASS_MS, sampleRate);
  return {
    clear: ring.clear,
    /** Replaces `mid` with the last allpass's output, and `side` with the echoes inside it. */
    render(mid, side) {
      const { memory, ends } = ring;
      const frames = mid.length;
      const spread = SPREAD;
      const mask = memory.length - 1;
      const { 0: endA, 1: endB, 2: endC, 3: endD } = ends;
      for (let i = 0, head = ring.advance(frames); i < frames; i++, head++) {
        const atA = (head - endA) & mask;
        const atB = (head - endB) & mask;
        const atC = (head - endC) & mask;
        const a = memory[atA];
        const b = memory[atB];
        const c = memory[atC];
        const d = memory[(head - endD) & mask];
        const intoA = mid[i] + spread * a;
        const intoB = a + spread * (b - intoA);
        const intoC = b + spread * (c - intoB);
        const intoD = c + spread * (d - intoC);
        memory[head] = intoA;
        memory[atA] = intoB;
        memory[atB] = intoC;
        memory[atC] = intoD;
        mid[i] = d - spread * intoD;
        side[i] = spread * intoD;
      }
    },
  };
}
