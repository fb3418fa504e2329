import { MAX_ZIP_ENTRIES, MAX_ZIP_ENTRY_BYTES } from '../../constants/limits';
import { withCommas } from '../../utils/counts';
import { baseName } from '../../utils/fileName';
import { fitName } from '../../utils/names';
import { attempt, pastLimit, unsupported } from './refusals';
import { readCycle } from './wav/cycle';
import { isWav, readLayout } from './wav/layout';
import { peek, unpack } from './zip/unpack';

// A choice is `{ path, read }`, where `read()` resolves to the cycle's samples.

// Enough for a plain header, then for the notes that editors put before the sound.
const PEEK_BYTES = [128, 1024, 16384];

// Only decoding shows that a wave is silent. Past this many, that waits until the wave is chosen.
const DECODED_AT_ONCE = 4;

export function choicesInWav(path, bytes) {
  const samples = readCycle(bytes);
  return [{ path, read: async () => samples }];
}

/** False for an entry that is no WAV file. One whose header rules a cycle out is refused. */
async function mayHoldCycle(source, entry, pace) {
  for (const length of PEEK_BYTES) {
    const head = await peek(source, entry, length, pace);
    if (!isWav(head)) return false;
    if (entry.size > MAX_ZIP_ENTRY_BYTES) {
      throw unsupported(pastLimit('Unpacked, it', entry.size, 'an entry', MAX_ZIP_ENTRY_BYTES));
    }
    if (readLayout(head, entry.size)) break;
  }
  return true;
}

/** As a file browser lists them: "Saw 2" before "saw 10". */
function inPathOrder(entries) {
  const keyOf = (path) => path.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(9, '0'));
  return entries
    .map((entry) => ({ ...entry, key: keyOf(entry.path) }))
    .sort((a, b) => (a.key < b.key ? -1 : 1));
}

function describeFaults(faults) {
  if (!faults.length) return 'It is a zip file with no WAV file inside';
  const [{ path, cause }] = faults;
  return `${cause} (${fitName(baseName(path), 'a file')}, in the zip)`;
}

/** The single cycles in a zip, by path. Other entries are unpacked no further than their header. */
export async function choicesInZip(source, { count, entries }, pace) {
  if (count > MAX_ZIP_ENTRIES) {
    throw unsupported(
      `It has ${withCommas(count)} entries; the limit for a zip is ${withCommas(MAX_ZIP_ENTRIES)}`
    );
  }
  const choices = [];
  const faults = [];
  let cycles = 0;

  async function offer(entry) {
    if (!entry.size || !(await mayHoldCycle(source, entry, pace))) return;
    let reading;
    const read = () => (reading ??= unpack(source, entry, pace).then(readCycle));
    if (++cycles <= DECODED_AT_ONCE) await read();
    choices.push({ path: entry.path, read });
  }

  for (const entry of inPathOrder(entries)) {
    const { cause } = await attempt(() => offer(entry));
    if (cause) faults.push({ path: entry.path, cause });
    await pace();
  }
  if (!choices.length) throw unsupported(describeFaults(faults));
  return choices;
}
