import { PARAMETERS } from '../../../src/constants/parameters';
import { PRESETS } from './audition';
import { distanceDb, portrait } from './likeness';

const NEAR_COPY_DB = 3.5;

const sounds = PRESETS.map((preset) => ({ ...preset, ...portrait(preset.params) }));

const namesNear = (sound) =>
  sounds.filter((other) => distanceDb(sound, other) < NEAR_COPY_DB).map(({ name }) => name);

/** Every slider moved by a twentieth, and the level, register and temperament changed outright. */
function disguise(params) {
  const moved = Object.values(PARAMETERS)
    .filter(({ kind }) => kind === 'number')
    .map(({ key }, index) => [key, params[key] * (index % 2 ? 1.05 : 0.95)]);
  return {
    ...params,
    ...Object.fromEntries(moved),
    levelDb: -9,
    transposeSemis: 7,
    temperament: 24,
  };
}

describe.each(sounds)('$name', (sound) => {
  test('is near no other preset in spectrum and envelope', () => {
    expect(namesNear(sound)).toEqual([sound.name]);
  });

  test('would be caught if it came again slightly altered', () => {
    expect(namesNear(portrait(disguise(sound.params)))).toContain(sound.name);
  });
});
