import { readFileSync } from 'node:fs';

import { DEFAULT_PARAMS, PARAMETERS } from '../../../src/constants/parameters';
import { openExchangeRig } from '../../support/exchangeRig';
import { causeOf, readFile } from '../../support/importing';
import { testWave } from '../../support/library';
import { largestError, sineCycle } from '../../support/waveFiles';

const AWAY = {
  number: ({ min, max, whole }) => (whole ? max - 1 : min + (max - min) / Math.PI),
  choice: ({ options }) => options[options.length - 1].value,
  toggle: (field) => !field.default,
  link: () => 'set below',
};

function awayFromDefault(field) {
  const value = AWAY[field.kind](field);
  return value === field.default ? field.options[0].value : value;
}

const presetText = (fields) =>
  JSON.stringify(
    { format: 'quartal-preset', version: 1, name: 'Lead', params: {}, ...fields },
    null,
    2
  );

test('every parameter set away from its default is equal once saved, shared and imported', async () => {
  const sender = await openExchangeRig();
  await sender.loadAll();
  const wave = await sender.waves.add({ name: 'Fifth', samples: testWave(5) });
  const entries = Object.values(PARAMETERS).map((field) => [field.key, awayFromDefault(field)]);
  const params = { ...Object.fromEntries(entries), customWaveId: wave.id };
  expect(Object.keys(params).filter((key) => params[key] === DEFAULT_PARAMS[key])).toEqual([]);
  sender.patch.edit(params);
  const { id } = await sender.presets.saveAsNew('<b>Ünï</b> / 🎸');
  const file = await sender.sharePreset(id);
  expect(file.name).toBe('b Ünï b 🎸.quartal');

  const receiver = await openExchangeRig();
  expect(await receiver.open(file)).toMatchObject({ name: '<b>Ünï</b> / 🎸', notes: [] });
  await receiver.confirm();
  const [received] = receiver.waves.getState().items;
  expect(received.name).toBe('Fifth');
  expect(receiver.patch.getState()).toMatchObject({
    name: '<b>Ünï</b> / 🎸',
    dirty: false,
    params: { ...params, customWaveId: received.id },
  });
  expect(receiver.patch.getState().waveform).toEqual(testWave(5));

  await sender.importFile(file);
  expect(sender.patch.getState()).toMatchObject({ name: '<b>Ünï</b> / 🎸 (2)', params });
  expect(sender.waves.getState().items).toHaveLength(1);
});

test('a shared factory preset is plain JSON with the documented keys', async () => {
  const app = await openExchangeRig();
  expect(JSON.parse(Buffer.from((await app.sharePreset('lead')).bytes))).toEqual({
    format: 'quartal-preset',
    version: 1,
    name: 'Lead',
    params: { ...DEFAULT_PARAMS, fmAmount: 0.2 },
  });
});

test('where sharing is unavailable, the player is told', async () => {
  const app = await openExchangeRig();
  app.files.canShare = false;
  await app.exchange.sharePreset('lead');
  expect(app.told()).toEqual([['Sharing is not available on this device', undefined]]);
});

test('a preset file of version 1 opens', async () => {
  const bytes = readFileSync(require.resolve('../../fixtures/files/version-1.quartal'));
  const { preset } = await readFile(bytes);
  expect(preset).toMatchObject({
    name: 'Flûte 🎶',
    params: JSON.parse(bytes).params,
    faults: [],
    unknownKeys: [],
    wave: { name: 'Third' },
  });
  expect(largestError(preset.wave.samples, sineCycle(3))).toBeLessThan(1e-4);
});

describe('a file saved by a text editor gives the same preset', () => {
  const clean = presetText({
    name: '808',
    params: { wave: 'square', tuningA4Hz: 415.3, temperament: 53, legato: true },
  });

  test.each([
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['CRLF', (text) => text.replace(/\n/g, '\r\n')],
    ['blank lines around it', (text) => `\n\n  ${text}\n\n`],
    ['numbers in quotes', (text) => text.replace(/: ([\d.]+)/g, ': "$1"')],
    ['a decimal comma', (text) => text.replace('415.3', '"415,3"')],
    ['capitals', (text) => text.replace('square', 'Square').replace('quartal', 'Quartal')],
    ['a switch in words', (text) => text.replace('true', '"On"')],
    ['a name with no quotes', (text) => text.replace('"808"', '808')],
  ])('with %s', async (_, edit) => {
    expect(edit(clean)).not.toBe(clean);
    expect(await readFile(edit(clean), 'a.txt')).toEqual(await readFile(clean, 'a.txt'));
  });
});

test('values out of range clamp; unreadable and unknown ones are named', async () => {
  const app = await openExchangeRig();
  const params = {
    rows: 99,
    gain: -1,
    attackMs: 'slow',
    wave: 'triangle',
    body: null,
    cutoff: 300,
  };
  const { notes } = await app.open({ bytes: presetText({ params }) });
  expect(notes).toEqual([
    'wave must be one of sine, saw, square, custom, not "triangle". It takes its default.',
    'attackMs must be a number, not "slow". It takes its default.',
    'body has no value. It takes its default.',
    'Ignored, as Quartal has no such setting: cutoff.',
  ]);
  await app.confirm();
  expect(app.patch.getState().params).toEqual({ ...DEFAULT_PARAMS, rows: 12, gain: 0 });
});

test('a preset with no name takes its file name, and one with no wave warns that it plays saw', async () => {
  const app = await openExchangeRig();
  const bytes = presetText({ name: undefined, params: { wave: 'custom', customWaveId: 'gone' } });
  expect(await app.open({ name: 'Night Drive.quartal', bytes })).toMatchObject({
    name: 'Night Drive',
    notes: ['Its custom wave is not in the file, so it plays saw.'],
  });
  await app.confirm();
  expect(app.patch.getState().params.wave).toBe('saw');
});

test.each([
  [{ version: 2, params: 'anything' }, /newer Quartal wrote it \(version 2.*Update the app/],
  [{ version: undefined }, /"version" is missing/],
  [{ version: 'one' }, /"version" must be a number/],
  [{ params: undefined }, /"params" is missing/],
  [{ params: [] }, /"params" must be an object/],
  [{ waveform: { samples: 'AAAA' } }, /"waveform.samples" must be 2048 samples/],
])('a preset with %j is refused', async (fields, cause) => {
  const message = 'This preset cannot be imported';
  expect(await causeOf(presetText(fields), { message })).toMatch(cause);
});

test.each([
  [/not valid JSON/, presetText().slice(0, -9)],
  [/"format" is not "quartal-preset"/, '{"name":"my-package"}'],
  [/"format" is not "quartal-preset"/, 'null'],
  [/save it again as UTF-8/, Buffer.from(`\ufeff${presetText()}`, 'utf16le')],
])('other text is no preset, %#: %s', async (cause, content) => {
  expect(await causeOf(content, { name: 'a.quartal' })).toMatch(cause);
});
