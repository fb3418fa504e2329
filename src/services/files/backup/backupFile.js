import {
  MAX_BACKUP_BYTES,
  MAX_BACKUP_PARTS,
  MAX_BACKUP_PART_BYTES,
} from '../../../constants/limits';
import { describeBytes, withCommas } from '../../../utils/counts';
import { baseName } from '../../../utils/fileName';
import { refusal } from '../../../utils/refusal';
import { BAD_BACKUP, pastLimit } from '../refusals';
import { unpack } from '../zip/unpack';
import { createZipWriter } from '../zip/writer';
import { readContents, writeContents } from './contents';

const CONTENTS_NAME = 'quartal-backup.json';
const TOO_LARGE = 'The library is too large to back up';

export const BACKUP_EXTENSION = 'quartalbackup';

const takeName = (id) => `take-${id}.json`;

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
  const library = writeContents({ ...contents, recordings });
  await zip.add(CONTENTS_NAME, checkPart('The part with presets and waves', library));
  await zip.end();
  return faults;
}

// By base name, so that a backup still opens after it was unzipped and zipped again as a folder.
export const isBackup = (entries) => entries.some(({ path }) => baseName(path) === CONTENTS_NAME);

/** A backup's checked contents. Takes stay in the file until `readTake` asks for one. */
export async function readBackup(source, entries, pace) {
  const parts = new Map(entries.map((entry) => [baseName(entry.path), entry]));

  async function readPart(name) {
    const entry = parts.get(name);
    if (!entry) throw refusal(BAD_BACKUP, 'It is missing from the backup');
    if (entry.size <= MAX_BACKUP_PART_BYTES) return unpack(source, entry, pace);
    throw refusal(BAD_BACKUP, pastLimit(name, entry.size, 'one part', MAX_BACKUP_PART_BYTES));
  }

  return {
    ...(await readContents(await readPart(CONTENTS_NAME), pace)),
    readTake: (recording) => readPart(takeName(recording.id)),
  };
}
