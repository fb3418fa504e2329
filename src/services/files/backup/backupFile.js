import { strToU8 } from 'fflate';
import * as v from 'valibot';
import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_PARTS,
  MAX_BACKUP_PART_BYTES,
} from '../../../constants/limits';
import { describeBytes, withCommas } from '../../../utils/counts';
import { baseName } from '../../../utils/fileName';
import { parseJsonFile } from '../../../utils/jsonFile';
import { readParams } from '../../../utils/params';
import { refusal } from '../../../utils/refusal';
import { BAD_BACKUP, pastLimit } from '../refusals';
import {
  hasFormat,
  listOf,
  looseValues,
  nameOr,
  objectOf,
  readVersioned,
  waveText,
} from '../schemas';
import { unpack } from '../zip/unpack';
import { createZipWriter } from '../zip/writer';

const FORMAT = 'quartal-backup';
const VERSION = 1;
const CONTENTS_NAME = 'quartal-backup.json';
const TOO_LARGE = 'The library is too large to back up';

export const BACKUP_EXTENSION = 'quartalbackup';

const takeName = (id) => `take-${id}.json`;

const text = v.string('must be text');

// Ids become storage keys and file names.
const id = v.pipe(text, v.regex(/^[\w-]{1,64}$/, 'must be letters, digits and hyphens'));

// An item that has lost its date is still restored, as the oldest.
const date = v.fallback(
  v.pipe(
    text,
    v.isoTimestamp(),
    v.check((written) => !Number.isNaN(Date.parse(written)))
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
      samples: waveText,
    })
  ),
  stars: listOf(text),
  performance: listOf(text),
  settings: looseValues,
  recordings: listOf(objectOf({ id, name: nameOr('Recording'), createdAt: date })),
});

function checkPart(subject, bytes) {
  if (bytes.length <= MAX_BACKUP_PART_BYTES) return bytes;
  throw refusal(TOO_LARGE, pastLimit(subject, bytes.length, 'one part', MAX_BACKUP_PART_BYTES));
}

/**
 * Writes `contents` and the take of each of its recordings. It keeps to the limits that reading
 * has, so a backup that was written can always be restored. One take that cannot be read must not
 * keep the rest from being saved: it is left out, and named in the lines that this gives.
 */
export async function writeBackup({ contents, readTake, write, pace }) {
  if (contents.recordings.length >= MAX_BACKUP_PARTS) {
    throw refusal(
      TOO_LARGE,
      `A backup holds ${withCommas(MAX_BACKUP_PARTS - 1)} recordings at most`
    );
  }
  let written = 0;
  const zip = createZipWriter((chunk) => {
    written += chunk.length;
    if (written <= MAX_BACKUP_BYTES) return write(chunk);
    throw refusal(TOO_LARGE, `A backup holds ${describeBytes(MAX_BACKUP_BYTES)} at most`);
  }, pace);

  const recordings = [];
  const faults = [];
  for (const recording of contents.recordings) {
    let take;
    try {
      take = checkPart('It', await readTake(recording));
    } catch (error) {
      faults.push(`${recording.name}: ${error.detail ?? error.message}`);
      continue;
    }
    await zip.add(takeName(recording.id), take);
    recordings.push(recording);
  }
  const json = JSON.stringify({ format: FORMAT, version: VERSION, ...contents, recordings });
  await zip.add(CONTENTS_NAME, checkPart('The part with presets and waves', strToU8(json)));
  await zip.end();
  return faults;
}

// By base name, so that a backup still opens after it was unzipped and zipped again as a folder.
export const isBackup = (entries) => entries.some(({ path }) => baseName(path) === CONTENTS_NAME);

/**
 * A backup's checked contents; `faults` names the values that took their default. Takes stay in
 * the file until `readTake` asks for one.
 */
export async function readBackup(source, entries, pace) {
  const parts = new Map(entries.map((entry) => [baseName(entry.path), entry]));

  async function readPart(name) {
    const entry = parts.get(name);
    if (!entry) throw refusal(BAD_BACKUP, 'It is missing from the backup');
    if (entry.size <= MAX_BACKUP_PART_BYTES) return unpack(source, entry, pace);
    throw refusal(BAD_BACKUP, pastLimit(name, entry.size, 'one part', MAX_BACKUP_PART_BYTES));
  }

  const value = parseJsonFile(await readPart(CONTENTS_NAME), BAD_BACKUP);
  if (!hasFormat(value, FORMAT)) throw refusal(BAD_BACKUP, `Its "format" is not "${FORMAT}"`);
  await pace();
  const contents = readVersioned(value, { latestVersion: VERSION, schema, message: BAD_BACKUP });
  const faults = [];
  for (const preset of contents.presets) {
    const read = readParams(preset.params);
    preset.params = read.params;
    faults.push(...read.faults.map((fault) => `${preset.name}: ${fault}`));
    await pace();
  }
  return {
    contents,
    faults,
    readTake: (recording) => readPart(takeName(recording.id)),
  };
}
