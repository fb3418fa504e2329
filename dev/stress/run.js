import { BLOCK_FRAMES } from '../../modules/synth/kernel';
import { pick } from '../../src/utils/objects';
import { peak } from '../../test/support/measure';
import { createChance } from './chance';
import { DESTINATIONS, launch } from './launch';
import { createPlayer } from './player';

const SAMPLE_RATES = [48000, 44100, 16000, 96000];
const MOST_EVENTS_PER_LAUNCH = 50000;
const MOST_EVENTS_PER_ROUND = 600;
const LONGEST_FADE_MS = 1000;

// No tails, and nothing that would fade or hide a note that is still on.
const BARE_SOUND = {
  ...{ attackMs: 1, decayMs: 0, releaseMs: 1, levelDb: 0, gain: 0, body: 0 },
  ...{ filterCutoffHz: 20000, filterResonance: 0, delayMix: 0, reverbMix: 0 },
};

/** Returns `wait(ms)`, which renders and checks the sound of that time, and gives its peak. */
function createSpeaker({ kernel, clock, sampleRate }, totals) {
  const [left, right] = [0, 1].map(() => new Float32Array(BLOCK_FRAMES));
  const blockMs = (1000 * BLOCK_FRAMES) / sampleRate;
  let nextBlockMs = clock.now();
  return function wait(ms) {
    const untilMs = clock.now() + ms;
    let loudest = 0;
    for (; nextBlockMs < untilMs; nextBlockMs += blockMs) {
      clock.advanceTo(nextBlockMs);
      kernel.render(left, right, BLOCK_FRAMES);
      loudest = Math.max(loudest, peak(left), peak(right));
    }
    clock.advanceTo(untilMs);
    if (!(loudest <= 1)) throw new Error(`A sample of ${loudest}`);
    totals.seconds += ms / 1000;
    totals.peak = Math.max(totals.peak, loudest);
    return loudest;
  };
}

/** Lets go of everything, with no Panic, and throws if anything goes on sounding. */
function checkForHungNotes(app, wait) {
  const { patch, midi, synths } = app;
  app.touches.cancel();
  app.keys.releaseAll();
  app.instrument.handle({ type: 'hold', on: false });
  app.recordings.stopPlayback();
  if (app.ledger.held().length > 0) throw new Error('A hung voice');

  const sound = pick(patch.getState().params, Object.keys(BARE_SOUND));
  patch.edit(BARE_SOUND);
  const deadlineMs = app.clock.now() + LONGEST_FADE_MS;
  while (wait(30) > 0) {
    if (app.clock.now() > deadlineMs) throw new Error('A hung note in the sound');
  }
  patch.edit(sound);

  if (midi.getState().testStage) wait(2000);
  // A synth that was unplugged can be told to stop only when it is back.
  DESTINATIONS.forEach((destination) => {
    app.midiPort.plug(destination);
    midi.setDestination(destination.id, true);
  });
  const holder = Object.keys(synths).find((id) => synths[id].sounding().length > 0);
  if (holder) throw new Error(`A hung MIDI note on "${holder}"`);

  const problem = app.notices.getState().items.find(({ kind }) => kind === 'problem');
  if (problem) throw new Error(`The app reported "${problem.text}: ${problem.detail}"`);
}

async function playLaunch(app, chance, totals, lastEvent) {
  const wait = createSpeaker(app, totals);
  const act = createPlayer(app, chance);
  while (totals.events < lastEvent) {
    const roundEnd = Math.min(lastEvent, totals.events + 1 + chance.below(MOST_EVENTS_PER_ROUND));
    while (totals.events < roundEnd) {
      totals.events++;
      await act();
      if (chance.happens(0.3)) wait(chance.between(0, chance.happens(0.002) ? 2000 : 8));
    }
    checkForHungNotes(app, wait);
    totals.checks++;
  }
  totals.voices += app.ledger.started.size;
  Object.values(app.synths).forEach(({ counts }) => (totals.midiNotes += counts.noteOns));
}

/**
 * Plays seeded events through the services and the kernel, at each sample rate in turn. It rejects
 * at the first hung note, NaN, sample past ±1 or invalid MIDI byte, and otherwise gives its totals.
 */
export async function runStress({ events, seed, damage, onProgress }) {
  const chance = createChance(seed);
  const totals = { events: 0, checks: 0, voices: 0, midiNotes: 0, seconds: 0, peak: 0 };
  const perLaunch = Math.min(MOST_EVENTS_PER_LAUNCH, Math.ceil(events / SAMPLE_RATES.length));
  for (let launches = 0; totals.events < events; launches++) {
    const app = await launch(SAMPLE_RATES[launches % SAMPLE_RATES.length], damage);
    try {
      await playLaunch(app, chance, totals, Math.min(events, totals.events + perLaunch));
    } catch (cause) {
      const place = `event ${totals.events} of ${events}, seed ${seed}, ${app.sampleRate} Hz`;
      throw new Error(`${cause.message}, at ${place}`, { cause });
    }
    onProgress?.(totals);
  }
  return totals;
}
