import { firstFew } from '../../../utils/counts';
import { fitName, readName } from '../../../utils/names';

const MOST_KEYS_NAMED = 5;

function notesOn({ params, faults, unknownKeys, wave }, waves) {
  const notes = faults.map((fault) => `${fault}. It takes its default.`);
  if (unknownKeys.length) {
    const keys = firstFew(unknownKeys, MOST_KEYS_NAMED).map((key) => fitName(key, '""'));
    notes.push(`Ignored, as Quartal has no such setting: ${keys.join(', ')}.`);
  }
  if (params.wave === 'custom' && !wave && !waves.samplesOf(params.customWaveId)) {
    notes.push('Its custom wave is not in the file, so it plays saw.');
  }
  return notes;
}

export const offerPreset = ({ preset, fileName }, { library: { presets, waves } }) => ({
  shown: {
    kind: 'preset',
    name: preset.name,
    wave: preset.wave,
    notes: notesOn(preset, waves),
  },
  async save(typed) {
    const name = readName(typed);
    const wave = preset.wave && (await waves.add({ ...preset.wave, sourceFileName: fileName }));
    const params = wave ? { ...preset.params, customWaveId: wave.id } : preset.params;
    const saved = await presets.add({ name, params });
    presets.load(saved.id);
  },
});
