import { BLOCK_FRAMES, blocksIn } from '../block';
import { HELD, LEVEL_HARMONICS, levelWithin } from '../protocol';
import { createEnvelope } from './envelope';
import { fmDepth, highestHarmonic } from './fm';

// The peaks of three saws add up to less than the limiter's threshold, with 2 dB to spare.
const VOICE_GAIN = 0.18;
const TOP_HZ = 24000;
const PITCH_LAG_SECONDS = 0.004;
const DEPTH_LAG_SECONDS = 0.012;
const TABLE_FADE_SECONDS = 0.01;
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
export function createVoicePlayer(sampleRate, tables, oscillators) {
  const envelope = createEnvelope(sampleRate);
  const shareOfLag = (seconds) => 1 - Math.exp(-BLOCK_FRAMES / (seconds * sampleRate));
  const pitchShare = shareOfLag(PITCH_LAG_SECONDS);
  const depthShare = shareOfLag(DEPTH_LAG_SECONDS);
  const fadeBlocks = blocksIn(TABLE_FADE_SECONDS, sampleRate);
  const topSpeed = Math.min(0.5, TOP_HZ / sampleRate);
  let patch = null;

  const depthOf = (voice) =>
    fmDepth(patch, voice.height, topSpeed / voice.speed) * voice.decay * voice.decay;

  const roomOf = (voice) => highestHarmonic(topSpeed / voice.speed, voice.depth);

  function chooseTable(voice) {
    const room = roomOf(voice);
    const fullest = levelWithin(room, voice.level);
    voice.level = fullest > voice.level ? levelWithin(room / TABLE_HYSTERESIS, fullest) : fullest;
    voice.fadingTable = voice.table;
    voice.table = tables[voice.level];
    voice.fadeBlocksLeft = voice.table === voice.fadingTable ? 0 : fadeBlocks;
  }

  function glide(voice, wantedSpeed) {
    const { speed, depth } = voice;
    voice.startSpeed = speed;
    voice.speed = speed + pitchShare * (wantedSpeed - speed);
    voice.startDepth = depth;
    // A lag that never landed on zero would sink into denormal numbers.
    const depthGap = depthOf(voice) - depth;
    voice.depth = depth + (depthGap * depthGap > 1e-12 ? depthShare : 1) * depthGap;
  }

  function sound(voice, startGain, gain) {
    if (voice.fadeBlocksLeft === 0) {
      oscillators.add(voice.table, voice, startGain, gain);
      return;
    }
    const fadingStartGain = (startGain * voice.fadeBlocksLeft--) / fadeBlocks;
    const fadingGain = (gain * voice.fadeBlocksLeft) / fadeBlocks;
    oscillators.add(voice.fadingTable, voice, fadingStartGain, fadingGain);
    oscillators.add(voice.table, voice, startGain - fadingStartGain, gain - fadingGain);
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
      chooseTable(voice);
      voice.fadeBlocksLeft = 0;
    },

    /**
     * Plays the voice's next block, and returns whether it has more. A crossfade doubles its cost, so
     * it takes up a new table only when it has its turn, unless the old one is about to alias.
     */
    render(voice, hasTurn) {
      const loudness = envelope.advance(voice);
      const wantedSpeed = voice.hz / sampleRate;
      const isInBand = wantedSpeed < topSpeed;
      const startGain = voice.gain;
      voice.gain = isInBand ? VOICE_GAIN * voice.velocity * loudness : 0;
      glide(voice, isInBand ? wantedSpeed : topSpeed);
      if (voice.fadeBlocksLeft === 0 && (hasTurn || roomOf(voice) < LEVEL_HARMONICS[voice.level])) {
        chooseTable(voice);
      }
      sound(voice, startGain, voice.gain);
      // The fifth repeats only after two cycles of the note.
      voice.phase = (voice.phase + (BLOCK_FRAMES * (voice.startSpeed + voice.speed)) / 2) % 2;
      return loudness > 0;
    },
  };
}
