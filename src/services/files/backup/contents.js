import { strToU8 } from 'fflate';
import * as v from 'valibot';
import { parseJsonFile } from '../../../utils/jsonFile';
import { refusal } from '../../../utils/refusal';
import { BAD_BACKUP } from '../refusals';
import {
  hasFormat,
  listOf,
  looseValues,
  nameOr,
  objectOf,
  readSamples,
  readVersioned,
  readWrittenParams,
  text,
} from '../schemas';

// The JSON part of a backup, which holds all of it but the takes.

const FORMAT = 'quartal-backup';
const VERSION = 1;

// Ids become storage keys and file names.
const id = v.pipe(text, v.regex(/^[\w-]{1,64}$/, 'must be letters, digits and hyphens'));

// An item that has lost its date is still restored, as the oldest.
const date = v.fallback(
  v.pipe(
    text,
    v.isoTimestamp(),
    v.check((written) => Date.parse(written) >= 0),
    v.transform((written) => new Date(written).toISOString())
  ),
  new Date(0).toISOString()
);

const schema = objectOf({
  createdAt: date,
  presets: listOf(
    objectOf({ id, name: nameOr('Preset'), createdAt: date, updatedAt: date, params: looseValues })
  ),
  waves: listOf(
    objectOf({
      id,
      name: nameOr('Wave'),
      sourceFileName: v.nullish(text, ''),
      importedAt: date,
      samples: text,
    })
  ),
  stars: listOf(text),
  performance: listOf(text),
  settings: looseValues,
  recordings: listOf(objectOf({ id, name: nameOr('Recording'), createdAt: date })),
});

export const writeContents = (contents) =>
  strToU8(JSON.stringify({ format: FORMAT, version: VERSION, ...contents }));

/** `faults` names the values that took their default. */
export async function readContents(bytes, pace) {
  const value = parseJsonFile(bytes, BAD_BACKUP);
  if (!hasFormat(value, FORMAT)) throw refusal(BAD_BACKUP, `Its "format" is not "${FORMAT}"`);
  await pace();
  const contents = readVersioned(value, { latestVersion: VERSION, schema, message: BAD_BACKUP });

  // The slow checks stand outside the schema, where they can pause.
  for (const [index, { samples }] of contents.waves.entries()) {
    readSamples(samples, `waves.${index}.samples`, BAD_BACKUP);
    await pace();
  }
  const faults = [];
  for (const preset of contents.presets) {
    const read = readWrittenParams(preset.params);
    preset.params = read.params;
    for (const fault of read.faults) faults.push(`${preset.name}: ${fault}`);
    await pace();
  }
  return { contents, faults };
}
