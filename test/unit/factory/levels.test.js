import { loudestDb, peak, powerWhere, spectrum } from '../../support/measure';
import { RATE } from '../../support/synth';
import { hold, listen, PRESETS } from './audition';

const PADS = {
  lowest: () => [0.5, 0.5],
  middle: ({ columns, rows }) => [Math.floor(columns / 2) + 0.5, Math.floor(rows / 2) + 0.5],
  highest: ({ columns, rows }) => [columns - 0.5, rows - 0.5],
};

test('a held note lies within 5 dB, and above −30 dBFS, on any preset, low, middle or high', () => {
  const notes = PRESETS.flatMap(({ name, params }) =>
    Object.entries(PADS).map(([pad, locate]) => ({
      name,
      pad,
      db: loudestDb(hold(params, [locate(params)], 1).left, RATE),
    }))
  );
  const floorDb = Math.max(-30, ...notes.map(({ db }) => db - 5));
  expect(notes.filter(({ db }) => !(db > floorDb))).toEqual([]);
});

describe.each(PRESETS)('$name', ({ params }) => {
  test('does not clip on ten notes', () => {
    const fingers = [0, 1, 2, 3, 4].flatMap((row) => [
      [0.5, row + 0.1],
      [7.5, row + 0.9],
    ]);
    const { left, right } = hold({ ...params, polyMode: 'poly' }, fingers, 0.6);
    expect(Math.max(peak(left), peak(right))).toBeLessThan(1);
    // The limiter holds peaks at 0.85, and rounds off only the few that catch it unprepared.
    const rounded = left.filter((sample) => Math.abs(sample) > 0.9);
    expect(rounded.length / left.length).toBeLessThan(0.002);
  });

  test('keeps its lowest note within 15 dB on a speaker that falls away below 500 Hz', () => {
    const sound = spectrum(listen(params, [PADS.lowest()]), RATE);
    const passed = powerWhere(sound, (hz) => 1 / (1 + (500 / hz) ** 4));
    expect(10 * Math.log10(passed / powerWhere(sound, () => 1))).toBeGreaterThan(-15);
  });
});
