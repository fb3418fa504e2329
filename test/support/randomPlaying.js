import * as fc from 'fast-check';

import { PARAMETERS } from '../../src/constants/parameters';
import { pick } from '../../src/utils/objects';
import { anyParams } from './anyParams';

const between = (min, max) => fc.integer({ min: 100 * min, max: 100 * max }).map((n) => n / 100);
const event = (type, fields) => fc.record({ type: fc.constant(type), ...fields });

const id = fc.nat(19);
const touch = { id, x: between(-2, 27), y: between(-1, 6) };

const PLAY_KEYS = Object.keys(PARAMETERS).filter((key) =>
  /tuning|surface/.test(PARAMETERS[key].tab)
);

/** Some of the params that the play rules read. */
export const anySettings = fc.tuple(anyParams, fc.subarray(PLAY_KEYS)).map((pair) => pick(...pair));

const weighted = (pairs) =>
  fc.oneof(...pairs.map(([weight, arbitrary]) => ({ weight, arbitrary })));

/** One thing that a player does, for `perform`. */
export const anyAction = weighted([
  [12, event('down', touch)],
  [8, event('move', touch)],
  [6, event('up', { id })],
  [6, event('wait', { ms: fc.nat(120) })],
  [2, event('hold', { on: fc.boolean() })],
  [2, event('edit', { changes: anySettings })],
  [2, event('key', { code: fc.constantFrom('KeyZ', 'KeyS', 'Digit9'), down: fc.boolean() })],
  [1, event('whammyDown', { position: between(0, 1) })],
  [1, event('whammyMove', { position: between(-1, 2) })],
  [
    2,
    fc.oneof(
      ...['whammyUp', 'forgetOctave', 'panic', 'releaseAll', 'nextPreset'].map((type) =>
        event(type)
      )
    ),
  ],
]);

export function perform(studio, action) {
  const special = {
    wait: () => studio.wait(action.ms),
    edit: () => studio.patch.edit(action.changes),
    key: () => (action.down ? studio.keys.press : studio.keys.release)(action.code),
    nextPreset: () => studio.presets.step(1),
  }[action.type];
  return special ? special() : studio.instrument.handle({ ...action });
}

export function liftEverything(studio) {
  for (let finger = 0; finger < 20; finger++) studio.up(finger);
  studio.keys.releaseAll();
}
