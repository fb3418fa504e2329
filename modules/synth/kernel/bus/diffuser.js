import { createRing } from './ring';

const ALLPASS_MS = [3.1, 7.3, 12.7, 21.1];
const SPREAD = 0.66;

/** Four allpasses in a row, which smear each edge into a burst of echoes and colour nothing. */
export function createDiffuser(sampleRate) {
  const ring = createRing(ALLPASS_MS, sampleRate);
  return {
    clear: ring.clear,
    render(signal) {
      const { memory, ends } = ring;
      const frames = signal.length;
      const mask = memory.length - 1;
      const endA = ends[0];
      const endB = ends[1];
      const endC = ends[2];
      const endD = ends[3];
      for (let i = 0, head = ring.advance(frames); i < frames; i++, head++) {
        const atA = (head - endA) & mask;
        const atB = (head - endB) & mask;
        const atC = (head - endC) & mask;
        const a = memory[atA];
        const b = memory[atB];
        const c = memory[atC];
        const d = memory[(head - endD) & mask];
        const intoA = signal[i] + SPREAD * a;
        const intoB = a + SPREAD * (b - intoA);
        const intoC = b + SPREAD * (c - intoB);
        const intoD = c + SPREAD * (d - intoC);
        memory[head] = intoA;
        memory[atA] = intoB;
        memory[atB] = intoC;
        memory[atC] = intoD;
        signal[i] = d - SPREAD * intoD;
      }
    },
  };
}
