import * as fc from 'fast-check';

import { LAYOUT_KEYS, PARAMETERS, TUNING_KEYS } from '../../../src/constants/parameters';
import { pick } from '../../../src/utils/objects';
import { anyParams } from '../../support/anyParams';
import { openLibrary } from '../../support/library';

let library, patch, presets, preferences;
const use = (next) => ({ patch, presets, preferences } = library = next);
beforeEach(async () => use(await openLibrary()));

const live = () => patch.getState().params;
const loadSound = async (params) => presets.load((await presets.add({ name: 'Next', params })).id);

const walk = (...directions) =>
  directions.map((direction) => {
    presets.step(direction);
    return patch.getState().name;
  });

describe('stepping', () => {
  test('goes round all presets when none is starred', async () => {
    await presets.add({ name: 'Mine', params: {} });
    expect(walk(1, 1, 1, 1, 1, -1)).toEqual([
      'Chapel',
      'Uşşak Lute',
      'Glass',
      'Mine',
      'Lead',
      'Mine',
    ]);
  });

  test('goes round the stars alone, in their order, after a restart too', async () => {
    ['organ', 'lute', 'glass'].forEach(presets.toggleStar);
    presets.moveStar(2, 0);
    presets.toggleStar('lute');
    use(await library.restart());
    expect(walk(1, 1, 1)).toEqual(['Glass', 'Chapel', 'Glass']);
  });

  test('back from outside the set starts at its end', () => {
    ['glass', 'organ', 'lute'].forEach(presets.toggleStar);
    expect(walk(-1, -1)).toEqual(['Uşşak Lute', 'Chapel']);
  });

  test('follows a starred preset through a rename, and forgets a deleted one', async () => {
    const { id } = await presets.add({ name: 'Mine', params: {} });
    presets.toggleStar(id);
    await presets.rename(id, 'Encore');
    expect(walk(1)).toEqual(['Encore']);
    await presets.remove(id);
    expect(presets.getState().stars).toEqual([]);
    expect(walk(1)).toEqual(['Lead']);
  });
});

test('both Keep switches start off, and outlast a restart', async () => {
  expect(preferences.getState()).toMatchObject({ keepLayout: false, keepTuning: false });
  preferences.update({ keepTuning: true });
  use(await library.restart());
  expect(preferences.getState()).toMatchObject({ keepLayout: false, keepTuning: true });
});

describe('Keep my layout', () => {
  beforeEach(() => preferences.update({ keepLayout: true }));

  test('takes the sound and tuning of a preset, with no dot even after a restart', async () => {
    patch.edit({ rows: 8, baseNote: 28, labels: 'none' });
    presets.load('organ');
    use(await library.restart());
    expect(live()).toMatchObject({
      rows: 8,
      baseNote: 28,
      labels: 'none',
      wave: 'sine',
      tuningA4Hz: 415,
    });
    expect(patch.getState().dirty).toBe(false);
  });

  test('keeps rows of fifths and semitone pads in 53 and 665', () => {
    patch.edit({ rowIntervalSteps: 7 });
    presets.load('lute');
    expect(live()).toMatchObject({
      temperament: 53,
      columns: 13,
      rowIntervalSteps: 31,
      padSpan: 'semitone',
    });
    presets.load('glass');
    expect(live()).toMatchObject({ rowIntervalSteps: 389, padSpan: 'semitone' });
  });

  test('follows a layout that the player changes on the way', () => {
    presets.load('lute');
    patch.edit({ rowIntervalSteps: 31 });
    presets.load('lead');
    expect(live().rowIntervalSteps).toBe(7);
  });

  test('brings any layout back exactly after any presets and a restart', async () => {
    const property = fc.asyncProperty(
      anyParams,
      fc.array(anyParams, { maxLength: 3 }),
      async (own, trip) => {
        use(await openLibrary());
        preferences.update({ keepLayout: true });
        patch.edit(own);
        for (const params of trip) await loadSound(params);
        use(await library.restart());
        await loadSound(pick(own, TUNING_KEYS));
        expect(live()).toMatchObject(pick(own, LAYOUT_KEYS));
      }
    );
    await fc.assert(property, { seed: 4, numRuns: 60 });
  });
});

describe('Keep my tuning', () => {
  beforeEach(() => preferences.update({ keepTuning: true }));

  test('plays a 12-step preset in 53 with its fourths and its semitone pads', () => {
    patch.edit({ temperament: 53, tuningA4Hz: 432, transposeSemis: -2 });
    presets.load('organ');
    expect(live()).toMatchObject({ temperament: 53, tuningA4Hz: 432, transposeSemis: -2 });
    expect(live()).toMatchObject({ rows: 4, rowIntervalSteps: 22, padSpan: 'semitone' });
  });

  test('plays a 53-step preset in 12 with rows a fourth apart', () => {
    presets.load('lute');
    expect(live()).toMatchObject({
      temperament: 12,
      columns: 25,
      rowIntervalSteps: 5,
      padSpan: 'step',
    });
  });

  test('with Keep my layout changes neither, and everything else', async () => {
    const keptKeys = [...LAYOUT_KEYS, ...TUNING_KEYS];
    preferences.update({ keepLayout: true });
    const property = fc.asyncProperty(anyParams, anyParams, async (own, params) => {
      patch.edit(own);
      await loadSound(params);
      expect(live()).toEqual({ ...params, ...pick(own, keptKeys) });
    });
    await fc.assert(property, { seed: 5, numRuns: 60 });
  });
});

describe('the performance list', () => {
  const keys = () => library.performanceList.getState().items.map(({ paramKey }) => paramKey);

  test('keeps its controls in the order of the player', async () => {
    const { toggle, move } = library.performanceList;
    ['delayMix', 'gain', 'releaseMs', 'body', 'gain'].forEach(toggle);
    move(2, 0);
    use(await library.restart());
    expect(library.performanceList.getState().items).toEqual(
      ['body', 'delayMix', 'releaseMs'].map((paramKey, order) => ({
        id: expect.any(String),
        paramKey,
        order,
      }))
    );
  });

  test('refuses a thirteenth control with the reason', () => {
    const wanted = Object.keys(PARAMETERS).slice(-13);
    wanted.forEach(library.performanceList.toggle);
    expect(keys()).toEqual(wanted.slice(0, 12));
    expect(library.told()).toEqual([expect.stringContaining('up to 12 controls')]);
  });

  test('drops stored items that name no parameter, or one twice', async () => {
    const items = [
      null,
      ...['gain', 'sparkle', 'toString', 'gain'].map((paramKey, id) => ({ id: `${id}`, paramKey })),
    ];
    library.keyValue.data.set(
      'quartal/performance',
      JSON.stringify({ version: 1, data: { items } })
    );
    use(await library.restart());
    expect(keys()).toEqual(['gain']);
  });
});
