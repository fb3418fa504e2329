import { strFromU8 } from 'fflate';
import { MAX_BACKUP_BYTES, MAX_IMPORT_BYTES, MAX_PRESET_BYTES } from '../../constants/limits';
import { refusal } from '../../utils/refusal';
import { BACKUP_EXTENSION, isBackup, readBackup } from './backup/backupFile';
import { inMemory } from './bytes';
import { PRESET_EXTENSION, readPresetFile } from './presetFile';
import { attempt, BAD_BACKUP, pastLimit, unsupported } from './refusals';
import { isWav } from './wav/layout';
import { choicesInWav, choicesInZip } from './waveChoices';
import { isZip, listZip } from './zip/directory';

const SIGNATURE_BYTES = 256;

const isNamed = (name, extension) => name.toLowerCase().endsWith(`.${extension}`);

function checkSize({ size }, kind, limit) {
  if (size > limit) throw unsupported(pastLimit('It', size, kind, limit));
}

const checkImportSize = (source) => checkSize(source, 'an imported file', MAX_IMPORT_BYTES);

async function readZip(name, source, pace) {
  const { value: zip, cause } = await attempt(() => listZip(source));
  if (zip && isBackup(zip.entries)) {
    const read = await attempt(() => readBackup(source, zip.entries, pace));
    if (read.cause) throw refusal(BAD_BACKUP, read.cause);
    return { kind: 'backup', backup: read.value };
  }
  if (cause && isNamed(name, BACKUP_EXTENSION)) throw refusal(BAD_BACKUP, cause);
  checkImportSize(source);
  if (cause) throw unsupported(cause);
  return { kind: 'wave', choices: await choicesInZip(source, zip, pace) };
}

/**
 * What an incoming file holds: `{ kind: 'wave', choices }`, `{ kind: 'preset', preset }` or
 * `{ kind: 'backup', backup }`. Its content decides; its name only helps to word a refusal.
 */
export async function readImport(incoming, pace) {
  const { name } = incoming;
  // Only a backup may be larger than an import, and of that we read just the parts that we need.
  const source = incoming.size > MAX_IMPORT_BYTES ? incoming : inMemory(await incoming.read());
  if (!source.size) throw unsupported('It is empty');
  const head = await source.read(0, SIGNATURE_BYTES);

  if (isZip(head) && source.size <= MAX_BACKUP_BYTES) return readZip(name, source, pace);
  checkImportSize(source);
  if (isWav(head)) return { kind: 'wave', choices: choicesInWav(name, await source.read()) };

  if (!strFromU8(head).trim().startsWith('{') && !isNamed(name, PRESET_EXTENSION)) {
    throw unsupported('It is not a WAV file, a zip, or a Quartal preset or backup');
  }
  checkSize(source, 'a preset file', MAX_PRESET_BYTES);
  return { kind: 'preset', fileName: name, preset: readPresetFile(name, await source.read()) };
}
