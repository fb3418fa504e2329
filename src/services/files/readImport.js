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

async function asBackup(work) {
  const { value, cause } = await attempt(work);
  if (cause) throw refusal(BAD_BACKUP, cause);
  return value;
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

  let zip;
  if (isZip(head) && source.size <= MAX_BACKUP_BYTES) {
    const list = () => listZip(source);
    zip = await (isNamed(name, BACKUP_EXTENSION) ? asBackup(list) : list());
    if (isBackup(zip.entries)) {
      const backup = await asBackup(() => readBackup(source, zip.entries, pace));
      return { kind: 'backup', backup };
    }
  }

  checkSize(source, 'an imported file', MAX_IMPORT_BYTES);
  if (zip) return { kind: 'wave', choices: await choicesInZip(source, zip, pace) };
  if (isWav(head)) return { kind: 'wave', choices: choicesInWav(name, await source.read()) };

  if (!strFromU8(head).trim().startsWith('{') && !isNamed(name, PRESET_EXTENSION)) {
    throw unsupported('It is not a WAV file, a zip, or a Quartal preset or backup');
  }
  checkSize(source, 'a preset file', MAX_PRESET_BYTES);
  return { kind: 'preset', fileName: name, preset: readPresetFile(name, await source.read()) };
}
