import { BLOCK_FRAMES } from '../block';
import { CUT, RELEASED } from '../protocol';

const SHORTEST_NOTE_MS = 10;
export const SHORTEST_FADE_MS = 8;

const cubed = (value) => value * value * value;

/**
 * Moves the envelopes of voices on by a block. The attack is a straight line. Decay and release
 * follow (1 − t / T)³, which falls much as a string does (18 dB by half way) but truly ends at T.
 */
export function createEnvelope(sampleRate) {
  const blockMs = (1000 * BLOCK_FRAMES) / sampleRate;
  const fadeStepFor = (ms) => blockMs / Math.max(ms, SHORTEST_FADE_MS);
  const cutStep = fadeStepFor(0);
  let attackStep = 1;
  let decayStep = 0;
  let releaseStep = 1;

  return {
    set({ attackMs, decayMs, releaseMs }) {
      attackStep = blockMs / attackMs;
      decayStep = decayMs > 0 ? fadeStepFor(decayMs) : 0;
      releaseStep = fadeStepFor(releaseMs);
    },

    start(voice) {
      voice.ageMs = 0;
      voice.attack = 0;
      voice.decay = 1;
      voice.release = 1;
      voice.cut = 1;
    },

    /** Returns the voice's level at the end of the block, which is 0 only when it has ended. */
    advance(voice) {
      const isGated = voice.state < RELEASED || voice.ageMs < SHORTEST_NOTE_MS;
      voice.ageMs += blockMs;
      if (voice.attack === 1) voice.decay -= decayStep;
      else if (isGated) voice.attack = Math.min(1, voice.attack + attackStep);
      if (!isGated) voice.release -= releaseStep;
      if (voice.state === CUT) voice.cut -= cutStep;
      const { attack, decay, release, cut } = voice;
      return decay > 0 && release > 0 && cut > 0 ? attack * cut * cubed(decay * release) : 0;
    },
  };
}
