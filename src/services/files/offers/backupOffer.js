import { countOf } from '../../../utils/counts';
import { listFaults } from '../refusals';

const NOUNS = { presets: 'preset', waves: 'wave', recordings: 'recording' };

/** "2 presets, 1 wave", or nothing where every count is zero. */
const describeCounts = (countFor) =>
  Object.entries(NOUNS)
    .filter(([key]) => countFor(key))
    .map(([key, noun]) => countOf(countFor(key), noun))
    .join(', ');

export const offerBackup = ({ backup }, { backups, notices }) => ({
  shown: {
    kind: 'backup',
    createdAt: backup.contents.createdAt,
    holds: describeCounts((key) => backup.contents[key].length),
    notes: backup.faults.length
      ? [`These values take their defaults:\n${listFaults(backup.faults)}`]
      : [],
  },
  async save() {
    const { added, faults } = await backups.restore(backup);
    const counts = describeCounts((key) => added[key]);
    const news = counts ? `Added ${counts}.` : 'No preset, wave or recording was added.';
    if (!faults.length) notices.inform('Backup restored', news);
    else {
      const headline = `${countOf(faults.length, 'recording')} could not be restored`;
      notices.warn(headline, `${listFaults(faults)}\n${news}`);
    }
  },
});
