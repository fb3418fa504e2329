import * as fc from 'fast-check';

import { createEngine } from '../../../modules/synth/engine';
import { BLOCK_FRAMES, CHANNELS, createKernel } from '../../../modules/synth/kernel';
import { amplitudeAt, partials, peak, pitchHz, spectrum } from '../../support/measure';
import { openSynth, playerOf, RATE, steadySound } from '../../support/synth';

const LONG_SINE = { wave: 'sine', releaseMs: 10000, levelDb: -12 };
const WET = { delayMix: 0.5, delayTimeMs: 60, reverbMix: 0.5, gain: 0.4, body: 0.5 };

/** An engine behind the poorest transport allowed: only the latest of a channel, in any order. */
function openRemote(params) {
  const latest = {};
  const tasks = [];
  const engine = createEngine({
    send: (channel, payload) => (latest[channel] = structuredClone(payload)),
    defer: (task) => tasks.push(task),
  });
  engine.setParams(params);

  function startKernel(sampleRate = RATE) {
    const kernel = createKernel(sampleRate);
    const seen = {};
    const play = (seconds) => {
      for (const channel of [...CHANNELS].reverse()) {
        if (latest[channel] !== seen[channel]) kernel.receive(channel, latest[channel]);
        seen[channel] = latest[channel];
      }
      return playerOf(kernel.render, sampleRate)(seconds).left;
    };
    play(0);
    return { play, shed: kernel.shed };
  }
  const finishTables = () => {
    while (tasks.length) tasks.shift()();
  };
  return { engine, tasks, finishTables, startKernel, ...startKernel() };
}

/** Voice n plays n hundred hertz, so a sound tells which voices it holds. */
const press = (engine, ids) => ids.forEach((id) => engine.noteOn(id, 100 * id, 1));
const idsIn = (sound) =>
  partials(sound, RATE)
    .map(({ hz }) => Math.round(hz / 100))
    .sort((a, b) => a - b);
const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

function openWithTables(params) {
  const remote = openRemote(params);
  remote.finishTables();
  return remote;
}

describe('timing', () => {
  test.each([{}, WET])('a note sounds within a tenth of a millisecond: %j', (params) => {
    const { engine, play } = openWithTables(params);
    play(0.0123);
    engine.noteOn(1, 440, 1);
    expect(peak(play(1e-4))).toBeGreaterThan(1e-5);
  });

  test('a tap between two blocks sounds, and ends', () => {
    const { engine, play } = openWithTables({ releaseMs: 1 });
    engine.noteOn(1, 440, 1);
    engine.noteOff(1);
    expect(peak(play(0.03))).toBeGreaterThan(0.15);
    expect(peak(play(0.1))).toBe(0);
  });

  test('the sound is the same however the host divides it', () => {
    const soundOf = (lengths) => {
      const { engine, play } = openSynth(WET);
      engine.noteOn(1, 330, 1);
      return lengths.flatMap((frames) => [...play(frames / RATE).right]);
    };
    const lengths = fc.array(fc.oneof(fc.constant(BLOCK_FRAMES), fc.nat(400)));
    const isSame = (parts) =>
      expect(soundOf(parts)).toEqual(soundOf([parts.reduce((sum, frames) => sum + frames, 0)]));
    fc.assert(fc.property(lengths, isSame), { seed: 1, numRuns: 20 });
  });
});

describe('voices', () => {
  test('past sixteen, the oldest released voice goes first, then the oldest held', () => {
    const { engine, play } = openWithTables(LONG_SINE);
    press(engine, range(1, 16));
    play(0.05);
    engine.noteOff(9);
    press(engine, [17, 18]);
    play(0.02);
    expect(idsIn(play(0.2))).toEqual([...range(2, 8), ...range(10, 18)]);
  });

  test('a cut ends a held or released voice at once, and an unknown id does nothing', () => {
    const { engine, play } = openWithTables(LONG_SINE);
    press(engine, [1, 2, 3]);
    engine.noteOff(2);
    play(0.05);
    [1, 2, 99].forEach(engine.cut);
    engine.noteOff(99);
    engine.setPitch(99, 100);
    play(0.012);
    expect(idsIn(play(0.2))).toEqual([3]);
  });

  test('a drone outlasts a flood of taps, and still bends and lifts', () => {
    const { engine, play } = openWithTables({ wave: 'sine', releaseMs: 10 });
    press(engine, [1]);
    for (const id of range(2, 200)) {
      engine.noteOn(id, 900, 1);
      engine.noteOff(id);
    }
    engine.setPitch(1, 1200);
    play(0.1);
    expect(idsIn(play(0.2))).toEqual([2]);
    engine.noteOff(1);
    play(0.02);
    expect(peak(play(0.1))).toBe(0);
  });

  test('shedding takes released voices, oldest first, and never a held one', () => {
    const { engine, play, shed } = openWithTables(LONG_SINE);
    press(engine, [1, 2, 3]);
    [2, 3].forEach(engine.noteOff);
    play(0.05);
    const afterShed = () => [shed(), idsIn(play(0.2))];
    expect(afterShed()).toEqual([true, [1, 3]]);
    expect(afterShed()).toEqual([true, [1]]);
    expect(afterShed()).toEqual([false, [1]]);
  });
});

describe('silence', () => {
  test('it ends every voice and tail, and leaves no trace in the next note', () => {
    const [used, fresh] = [openWithTables(WET), openWithTables(WET)];
    press(used.engine, range(1, 10));
    used.play(0.4);
    used.engine.silence();
    used.play(0.01);
    expect(peak(used.play(0.2))).toBe(0);
    [used, fresh].forEach(({ engine }) => press(engine, [11]));
    expect(used.play(0.2)).toEqual(fresh.play(0.2));
  });

  test.each([[[1]], [[]]])('a note straight after it plays, with %j sounding before', (before) => {
    const { engine, play } = openWithTables(LONG_SINE);
    press(engine, before);
    play(0.05);
    engine.silence();
    press(engine, [2]);
    play(0.02);
    expect(idsIn(play(0.2))).toEqual([2]);
  });

  test('tails end in true silence by themselves, but not between slow echoes', () => {
    const { engine, play } = openWithTables({ ...WET, delayTimeMs: 2000, delayFeedback: 0.1 });
    press(engine, [3]);
    engine.noteOff(3);
    play(5.9);
    expect(peak(play(0.5))).toBeGreaterThan(1e-4);
    play(10);
    expect(peak(play(2))).toBe(0);
  });
});

test.each([44100, 96000])('a new kernel at %d Hz takes up the held notes, in tune', (rate) => {
  const { engine, play, startKernel } = openWithTables(LONG_SINE);
  engine.noteOn(1, 220, 1);
  engine.setPitch(1, 1200);
  press(engine, [2]);
  engine.noteOff(2);
  play(0.1);
  const heard = partials(startKernel(rate).play(0.3), rate, 60);
  expect(heard.map(({ hz }) => hz)).toEqual([expect.closeTo(440, 3)]);
});

describe('tables', () => {
  /** The harmonic nearest below `topHz`, where a true saw has 1. */
  function trebleOf(sound, hz, topHz) {
    const heard = spectrum(sound, RATE);
    const harmonic = Math.floor(topHz / hz);
    return (harmonic * amplitudeAt(heard, harmonic * hz)) / amplitudeAt(heard, hz);
  }

  test.each([
    [41.2, 2500],
    [220, 14000],
    [3000, 14000],
  ])('a first note of %d Hz reaches %d Hz at once, and 14 kHz after two slices', (hz, topHz) => {
    // A new engine makes a new custom wave, so none of its cycles has been built before.
    const { engine, play, tasks } = openRemote({ wave: 'custom' });
    engine.setWaveform(Float32Array.from({ length: 2048 }, (_, i) => 1 - i / 1024));
    engine.noteOn(1, hz, 1);
    expect(trebleOf(play(0.5), hz, topHz)).toBeGreaterThan(0.99);
    tasks.shift()();
    tasks.shift()();
    expect(trebleOf(play(0.5), hz, 14000)).toBeGreaterThan(0.99);
  });

  test('a slider that never rests reaches even the lowest note, and its last value stays', () => {
    const { engine, play, tasks, finishTables } = openWithTables({});
    engine.noteOn(1, 40, 1);
    const fifthIn = (sound) => amplitudeAt(spectrum(sound, RATE), 60);
    for (const move of range(50, 70)) {
      engine.setParams({ fifthHarmonic: move / 100 });
      expect(tasks).toHaveLength(1);
      tasks.shift()();
    }
    expect(fifthIn(play(1))).toBeGreaterThan(0.04);
    finishTables();
    const settled = steadySound({ fifthHarmonic: 0.7 }, 40, { seconds: 1 });
    expect(fifthIn(play(1))).toBeCloseTo(fifthIn(settled), 5);
  });

  test('controls that leave the wave alone rebuild nothing', () => {
    const { engine, tasks } = openWithTables({});
    engine.setParams({ ...WET, fmAmount: 1, rows: 3 });
    engine.setWaveform(new Float32Array(2048));
    expect(tasks).toEqual([]);
  });
});

test('numbers that are not numbers spoil neither the note that is held nor the next', () => {
  const { engine, play } = openSynth({ ...WET, wave: 'custom' });
  engine.noteOn(1, 440, 1);
  for (const bad of [NaN, Infinity, -Infinity, undefined]) {
    engine.noteOn(2, bad, 1);
    engine.noteOn(3, 440, bad, bad);
    engine.setPitch(1, bad);
    engine.setHeight(1, bad);
    engine.setParams({ ...WET, wave: 'custom', touchFmAmount: 1, filterCutoffHz: bad });
    engine.setWaveform(new Float32Array(2048).fill(bad, 0, 1));
    expect(peak(play(0.05).left)).toBeLessThan(1);
  }
  engine.setParams(WET);
  play(1);
  expect(pitchHz(play(0.3).left, RATE)).toBeCloseTo(440, 0);
});
