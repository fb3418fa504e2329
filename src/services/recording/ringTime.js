const MAX_RING_SECONDS = 30;
const INAUDIBLE = 0.001;

/** How long a sound goes on after its last note has ended, erring on the long side. */
export function ringSeconds(params) {
  const { releaseMs, delayMix, delayTimeMs, delayFeedback, reverbMix, reverbSize } = params;
  const echoes =
    delayMix > INAUDIBLE ? 2 + Math.log(INAUDIBLE / delayMix) / Math.log(delayFeedback) : 0;
  const roomSeconds = reverbMix > 0 ? 1 + 6 * reverbSize ** 2 : 0;
  return Math.min(MAX_RING_SECONDS, 0.1 + (releaseMs + echoes * delayTimeMs) / 1000 + roomSeconds);
}
