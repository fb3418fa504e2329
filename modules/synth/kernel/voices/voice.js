import { BLOCK_FRAMES, blocksIn } from '../block';
import { HELD, levelWithin } from '../protocol';
import { createEnvelope } from './envelope';
import { fmDepth, highestHarmonic } from './fm';
import { addWave } from './oscillator';

// The peaks of three saws add up to less than the limiter's threshold, with 3 dB to spare.
const VOICE_GAIN = 0.18;
const TOP_HZ = 24000;
const PITCH_LAG_SECONDS = 0.004;
const DEPTH_LAG_SECONDS = 0.012;
const TABLE_FADE_SECONDS = 0.005;
// A fuller table must fit with this much room, so that vibrato does not flip between two.
const TABLE_HYSTERESIS = 1.04;

/** Speeds are cycles of the note to a frame, depths are radians, and `phase` is in cycles. */
export const createVoice = () => ({
  serial: 0,
  slot: 0,
  state: HELD,
  hz: 0,
  velocity: 0,
  height: 0,
  ageMs: 0,
  attack: 0,
  decay: 0,
  release: 0,
  cut: 0,
  phase: 0,
  startSpeed: 0,
  speed: 0,
  startDepth: 0,
  depth: 0,
  gain: 0,
  level: 0,
  table: null,
  fadingTable: null,
  fadeBlocksLeft: 0,
});

/** Starts and renders voices with the present patch and `tables`. */
export function createVoicePlayer(sampleRate, tables) {
  const envelope = createEnvelope(sampleRate);
  const shareOfLag = (seconds) => 1 - Math.exp(-BLOCK_FRAMES / (seconds * sampleRate));
  const pitchShare = shareOfLag(PITCH_LAG_SECONDS);
  const depthShare = shareOfLag(DEPTH_LAG_SECONDS);
  const fadeBlocks = blocksIn(TABLE_FADE_SECONDS, sampleRate);
  const topSpeed = Math.min(0.5, TOP_HZ / sampleRate);
  let patch = null;

  const depthOf = (voice) => fmDepth(patch, voice.height) * voice.decay * voice.decay;

  function chooseLevel(voice) {
    const { speed, depth, level } = voice;
    const room = highestHarmonic(topSpeed / speed, depth);
    const fullest = levelWithin(room, level);
    voice.level = fullest > level ? levelWithin(room / TABLE_HYSTERESIS, fullest) : fullest;
  }

  return {
    set(params) {
      envelope.set(params);
      patch = params;
    },

    start(voice) {
      envelope.start(voice);
      voice.phase = 0;
      voice.gain = 0;
      voice.speed = Math.min(topSpeed, voice.hz / sampleRate);
      voice.depth = depthOf(voice);
      voice.level = 0;
      chooseLevel(voice);
      voice.table = tables[voice.level];
      voice.fadeBlocksLeft = 0;
    },

    /** Adds the voice's next block to `out`, and returns whether it has more to play. */
    render(voice, out) {
      const loudness = envelope.advance(voice);
      const wantedSpeed = voice.hz / sampleRate;
      const isAudible = wantedSpeed < topSpeed;
      const startGain = voice.gain;
      const gain = isAudible ? VOICE_GAIN * voice.velocity * loudness : 0;
      const { speed, depth } = voice;
      voice.gain = gain;
      voice.startSpeed = speed;
      voice.speed = speed + pitchShare * ((isAudible ? wantedSpeed : topSpeed) - speed);
      voice.startDepth = depth;
      voice.depth = depth + depthShare * (depthOf(voice) - depth);

      if (voice.fadeBlocksLeft === 0) {
        chooseLevel(voice);
        voice.fadingTable = voice.table;
        voice.table = tables[voice.level];
        if (voice.table !== voice.fadingTable) voice.fadeBlocksLeft = fadeBlocks;
      }
      if (voice.fadeBlocksLeft === 0) {
        addWave(out, voice.table, voice, startGain, gain);
      } else {
        const fadingStartGain = (startGain * voice.fadeBlocksLeft--) / fadeBlocks;
        const fadingGain = (gain * voice.fadeBlocksLeft) / fadeBlocks;
        addWave(out, voice.fadingTable, voice, fadingStartGain, fadingGain);
        addWave(out, voice.table, voice, startGain - fadingStartGain, gain - fadingGain);
      }
      // The fifth repeats only after two cycles of the note.
      voice.phase = (voice.phase + (BLOCK_FRAMES * (speed + voice.speed)) / 2) % 2;
      return loudness > 0;
    },
  };
}
