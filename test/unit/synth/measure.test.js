import {
  aliasingDb,
  centroidHz,
  clickSize,
  loudestDb,
  partials,
  peak,
  pitchHz,
} from '../../support/measure';

const RATE = 48000;

const sines = (...parts) =>
  Float64Array.from({ length: RATE }, (_, i) =>
    parts.reduce((sum, [hz, size]) => sum + size * Math.sin((2 * Math.PI * hz * i) / RATE), 0)
  );

test('partials come back with their frequency and amplitude', () => {
  const sound = sines([261.63, 0.1], [523.26, 0.4]);
  expect(partials(sound, RATE)).toEqual([
    { hz: expect.closeTo(523.26, 5), amplitude: expect.closeTo(0.4, 5) },
    { hz: expect.closeTo(261.63, 5), amplitude: expect.closeTo(0.1, 5) },
  ]);
  expect(pitchHz(sound, RATE)).toBeCloseTo(261.63, 5);
  expect(centroidHz(sound, RATE)).toBeCloseTo((261.63 + 16 * 523.26) / 17, 3);
});

test('a stray partial 120 dB down reads as that much aliasing', () => {
  expect(aliasingDb(sines([440, 1], [5000, 1e-6]), RATE, 440)).toBeCloseTo(-120, 1);
});

test('a step reads as a click of its own size', () => {
  const smooth = sines([220, 1]);
  expect(clickSize(smooth)).toBeLessThan(2e-5);
  expect(clickSize(smooth.map((sample, i) => sample + (i > 999) / 10))).toBeCloseTo(0.1, 3);
});

test('loudness ignores the silence around a note, and a peak does not hide a NaN', () => {
  expect(loudestDb(sines([1000, 1]).fill(0, RATE / 2), RATE)).toBeCloseTo(-3.01, 1);
  expect(peak([0, NaN, 1])).toBeNaN();
});
