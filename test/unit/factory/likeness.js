import { DEFAULT_PARAMS, LAYOUT_KEYS, TUNING_KEYS } from '../../../src/constants/parameters';
import { pick } from '../../../src/utils/objects';
import { during, powerWhere, rms, spectrum, toDb } from '../../support/measure';
import { renderTake } from '../../support/renderTake';

const RATE = 24000;
const FLOOR_DB = -40;
const LIFT_SECONDS = 1.5;
const END_SECONDS = 2.7;
// Closest after the touch and after the lift, where envelopes move fastest.
const ENVELOPE_EDGES = [0, 0.02, 0.06, 0.15, 0.4, 0.9, LIFT_SECONDS, 1.6, 1.8, 2.1, END_SECONDS];
// Half octaves, with the note in the middle of the first and its fifth in the second.
const BAND_EDGES_HZ = Array.from({ length: 13 }, (_, index) => 220 * 2 ** ((index - 0.5) / 2));

const ONE_TUNING = pick(DEFAULT_PARAMS, [...LAYOUT_KEYS, ...TUNING_KEYS]);

/** The level between each two edges, in dB below the loudest. */
function contour(edges, levelBetween) {
  const levels = edges.slice(1).map((edge, index) => levelBetween(edges[index], edge));
  return levels.map((level) => Math.max(FLOOR_DB, toDb(level / Math.max(...levels))));
}

/**
 * The spectrum and envelope of a sound. Every sound plays the same A3, so that a copy cannot hide
 * behind another level, register, scale or temperament.
 */
export function portrait(params) {
  const { left } = renderTake({
    sampleRate: RATE,
    seconds: END_SECONDS,
    params: { ...params, ...ONE_TUNING },
    events: [
      { t: 0, type: 'down', id: 1, x: 2.5, y: 3.5 },
      { t: LIFT_SECONDS, type: 'up', id: 1 },
    ],
  });
  const attackSeconds = params.attackMs / 1000;
  const tone = spectrum(during(left, RATE, attackSeconds, attackSeconds + 0.3), RATE);
  return {
    bands: contour(BAND_EDGES_HZ, (low, high) =>
      Math.sqrt(powerWhere(tone, (hz) => hz >= low && hz < high))
    ),
    envelope: contour(ENVELOPE_EDGES, (from, to) => rms(during(left, RATE, from, to))),
  };
}

const gapDb = (one, other) => rms(one.map((db, index) => db - other[index]));

/** How far two portraits lie apart, with spectrum and envelope as the two axes. */
export const distanceDb = (one, other) =>
  Math.hypot(gapDb(one.bands, other.bands), gapDb(one.envelope, other.envelope));
