import { safeFileName } from '../../../utils/fileName';
import { pick } from '../../../utils/objects';
import { createPacer } from '../../../utils/pacer';
import { OWN_MIME_TYPE } from '../presetFile';
import { attempt } from '../refusals';
import { BACKUP_EXTENSION, writeBackup } from './backupFile';
import { createSettingsBackup } from './settings';

const localDay = (date) =>
  [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map((part) => String(part).padStart(2, '0'))
    .join('-');

/** Moves everything that the player keeps into a backup file, and back. */
export function createBackups({ files, library, settings, recordings, clock }) {
  const settingsBackup = createSettingsBackup({ preferences: library.preferences, ...settings });

  return {
    /** Gives the file's `share`, and a line for each recording that had to be left out. */
    async write() {
      await recordings.load();
      const now = new Date();
      const contents = {
        createdAt: now.toISOString(),
        ...(await library.snapshot()),
        settings: settingsBackup.snapshot(),
        recordings: recordings.getState().items.map((it) => pick(it, ['id', 'name', 'createdAt'])),
      };
      const name = safeFileName(`Quartal ${localDay(now)}`, BACKUP_EXTENSION);
      const writer = await files.createWriter({ name, mimeType: OWN_MIME_TYPE });
      try {
        const faults = await writeBackup({
          contents,
          readTake: ({ id }) => recordings.readFile(id),
          write: writer.write,
          pace: createPacer(clock),
        });
        return { faults, share: writer.share };
      } catch (error) {
        await writer.discard();
        throw error;
      }
    },

    /** Gives how much was added, and a line for each recording that could not be. */
    async restore({ contents, readTake }) {
      const added = { ...(await library.restore(contents)), recordings: 0 };
      settingsBackup.restore(contents.settings);

      await recordings.load();
      const present = new Set(recordings.getState().items.map(({ id }) => id));
      const faults = [];
      for (const recording of contents.recordings.filter(({ id }) => !present.has(id))) {
        const { value: isNew, cause } = await attempt(async () =>
          recordings.restore(recording, await readTake(recording))
        );
        if (isNew) added.recordings++;
        if (cause) faults.push(`${recording.name}: ${cause}`);
      }
      return { added, faults };
    },
  };
}
