import { BLOCK_FRAMES } from '../block';

/**
 * Adds two oscillators' runs to `out`. The kernel spends half its time here. On an interpreter the
 * addition to `out` is the dearest step, so two runs share it. Their steps alternate, which lets
 * the processor work on one while it waits for the other.
 */
export function addRuns(out, a, b) {
  const frames = BLOCK_FRAMES;
  const { samples: samplesA, nextSamples: nextA, mask: maskA, stiffness: stiffnessA } = a;
  const { samples: samplesB, nextSamples: nextB, mask: maskB, stiffness: stiffnessB } = b;
  const { strideStep: strideStepA, depthStep: depthStepA, gainStep: gainStepA } = a;
  const { strideStep: strideStepB, depthStep: depthStepB, gainStep: gainStepB } = b;
  let { at: atA, stride: strideA, sine: sineA, swing: swingA, depth: depthA, gain: gainA } = a;
  let { at: atB, stride: strideB, sine: sineB, swing: swingB, depth: depthB, gain: gainB } = b;

  for (let i = 0; i < frames; i++) {
    const modulatedA = atA + depthA * sineA;
    const modulatedB = atB + depthB * sineB;
    const wholeA = modulatedA | 0;
    const wholeB = modulatedB | 0;
    const indexA = wholeA & maskA;
    const indexB = wholeB & maskB;
    const sampleA = samplesA[indexA];
    const sampleB = samplesB[indexB];
    const riseA = nextA[indexA] - sampleA;
    const riseB = nextB[indexB] - sampleB;
    const waveA = sampleA + riseA * (modulatedA - wholeA);
    const waveB = sampleB + riseB * (modulatedB - wholeB);
    out[i] += gainA * waveA + gainB * waveB;

    strideA += strideStepA;
    strideB += strideStepB;
    swingA -= stiffnessA * sineA;
    swingB -= stiffnessB * sineB;
    atA += strideA;
    atB += strideB;
    sineA += swingA;
    sineB += swingB;
    depthA += depthStepA;
    depthB += depthStepB;
    gainA += gainStepA;
    gainB += gainStepB;
  }
}
