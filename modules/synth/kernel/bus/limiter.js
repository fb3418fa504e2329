import { BLOCK_FRAMES, blocksIn } from '../block';

const THRESHOLD = 0.85;
const CEILING = 0.99;
// The gain holds while peaks keep coming this near, so that it does not pump as a chord beats.
const HOLD_LEVEL = 0.68;
const HOLD_SECONDS = 0.2;
const RECOVERY_DB_PER_SECOND = 20;

function limitChannel(signal, startGain, endGain) {
  const frames = BLOCK_FRAMES;
  const top = THRESHOLD;
  const bottom = -THRESHOLD;
  const room = CEILING - THRESHOLD;
  const step = (endGain - startGain) / frames;
  let gain = startGain;
  for (let i = 0; i < frames; i++) {
    const sample = signal[i] * gain;
    if (sample > top || sample < bottom) {
      const knee = sample > 0 ? top : bottom;
      signal[i] = knee + room * Math.tanh((sample - knee) / room);
    } else {
      signal[i] = sample;
    }
    gain += step;
  }
}

/**
 * Keeps peaks at the threshold by turning both channels down, and leaves quieter sound untouched.
 * It adds no delay: the gain falls across the block that is too loud, and a soft clip rounds off
 * whatever gets past it meanwhile.
 */
export function createLimiter(sampleRate) {
  const holdBlocks = blocksIn(HOLD_SECONDS, sampleRate);
  const recovery = 10 ** ((RECOVERY_DB_PER_SECOND * BLOCK_FRAMES) / (20 * sampleRate));
  let holdBlocksLeft = 0;
  let gain = 1;

  return {
    reset() {
      gain = 1;
    },

    render(left, right, peak) {
      if (gain === 1 && peak <= THRESHOLD) return;
      const startGain = gain;
      if (holdBlocksLeft > 0) holdBlocksLeft--;
      else gain = Math.min(1, gain * recovery);
      if (peak * gain > HOLD_LEVEL) holdBlocksLeft = holdBlocks;
      if (peak * gain > THRESHOLD) gain = THRESHOLD / peak;
      limitChannel(left, startGain, gain);
      limitChannel(right, startGain, gain);
    },
  };
}
