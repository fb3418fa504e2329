import { centsBetween, clickSize, during, partials, peak } from '../../support/measure';
import { renderTake } from '../../support/renderTake';

const RATE = 48000;

const touch =
  (type) =>
  (t, id, x, y = 0.5) => ({ t, type, id, x, y });
const [down, move] = ['down', 'move'].map(touch);

/** Renders sines with A4 on the first pad. `centsDuring` gives the pitches heard, lowest first. */
function hear(params, seconds, events) {
  const sine = { wave: 'sine', baseNote: 69, releaseMs: 20, ...params };
  const { left } = renderTake({ seconds, params: sine, events });
  const centsDuring = (from, to) =>
    partials(during(left, RATE, from, to), RATE)
      .map(({ hz }) => centsBetween(hz, 440))
      .sort((a, b) => a - b);
  return { left, centsDuring };
}

const near = (...cents) => cents.map((value) => expect.closeTo(value, 1));

const halfPadSlide = [
  down(0, 1, 0.5),
  ...[1, 2, 3, 4, 5].map((n) => move(0.3 + n / 50, 1, 0.5 + n / 10)),
];

test('with snap off, a slide of half a pad is 50 cents and stays there', () => {
  const { centsDuring } = hear({ snapSpeed: 0 }, 2, halfPadSlide);
  expect(centsDuring(0.05, 0.3)).toEqual(near(0));
  expect(centsDuring(0.45, 0.7)).toEqual(near(50));
  expect(centsDuring(1.7, 2)).toEqual(near(50));
});

test('with full snap, the pitch settles on the nearest note within 200 ms', () => {
  expect(hear({ snapSpeed: 1 }, 1, halfPadSlide).centsDuring(0.57, 0.63)).toEqual(near(0));
  const further = [...halfPadSlide, move(0.4, 1, 1.1)];
  expect(hear({ snapSpeed: 1 }, 1, further).centsDuring(0.57, 0.63)).toEqual(near(100));
});

test('in string mode only the second note of a row sounds, and two rows sound together', () => {
  const events = [down(0, 1, 0.5), down(0.2, 2, 3.5), down(0.6, 3, 2.5, 1.5)];
  const { centsDuring } = hear({ polyMode: 'string', releaseMs: 5000 }, 1, events);
  expect(centsDuring(0.25, 0.6)).toEqual(near(300));
  expect(centsDuring(0.65, 1)).toEqual(near(300, 700));
});

test.each([
  ['relative', [0, 100, 0]],
  ['absolute', [40, 140, 140]],
])('a %s whammy, pressed, raised and released, gives %j cents', (whammyMode, cents) => {
  const { centsDuring } = hear({ whammyMode }, 0.9, [
    down(0, 1, 0.5),
    { t: 0, type: 'whammyDown', position: 0.6 },
    { t: 0.3, type: 'whammyMove', position: 0.85 },
    { t: 0.6, type: 'whammyUp' },
  ]);
  expect([0.1, 0.4, 0.7].flatMap((t) => centsDuring(t, t + 0.2))).toEqual(near(...cents));
});

test('in 53 divisions, neighbouring pads are 22.6 cents apart', () => {
  const { centsDuring } = hear({ temperament: 53 }, 0.6, [down(0, 1, 0.5), down(0.3, 1, 1.5)]);
  expect([...centsDuring(0.1, 0.3), ...centsDuring(0.4, 0.6)]).toEqual(near(0, 22.64));
});

test('a 17th note fades the oldest long release, with no click', () => {
  const taps = Array.from({ length: 16 }, (_, id) => [
    down(0, id, id === 0 ? 0.5 : 7.5),
    { t: 0.1 + id / 1000, type: 'up', id },
  ]);
  const params = { baseNote: 45, releaseMs: 10000, attackMs: 50, levelDb: -18 };
  const { left, centsDuring } = hear(params, 1.5, [...taps.flat(), down(0.8, 16, 7.5)]);
  expect(centsDuring(0.2, 0.8)).toHaveLength(2);
  expect(centsDuring(0.9, 1.5)).toHaveLength(1);
  expect(clickSize(during(left, RATE, 0.75, 0.9))).toBeLessThan(0.001);
});

test.each([665, -665])(
  'rows %i semitones apart give no sample past ±1, and the next note is right',
  (rowIntervalSteps) => {
    const events = [
      down(0, 1, 0.5, 11.5),
      down(0, 2, 0.5, 1.5),
      move(0.05, 1, 900),
      { t: 0.1, type: 'releaseAll' },
      down(0.3, 1, 0.5),
    ];
    const { left, centsDuring } = hear({ rowIntervalSteps, rows: 12 }, 0.7, events);
    expect(peak(left)).toBeLessThanOrEqual(1);
    expect(centsDuring(0.4, 0.7)).toEqual(near(0));
  }
);
