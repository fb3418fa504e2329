import { AUDIO_SETTINGS } from '../../../constants/audioSettings';
import { defaultsOf } from '../../../constants/fieldKinds';
import { MIDI_FIELDS } from '../../../constants/midiConfig';
import { readFields } from '../../../utils/fields';
import { matches, pick } from '../../../utils/objects';
import { KEEP_FIELDS } from '../../library/preferences';

// These belong to one device, as the enabled MIDI destinations do.
const DEVICE_KEYS = ['virtualSource', 'bufferFrames'];

const portable = (fields) =>
  pick(
    fields,
    Object.keys(fields).filter((key) => !DEVICE_KEYS.includes(key))
  );

/** The settings that a backup carries, in groups that are restored whole or not at all. */
export function createSettingsBackup({ preferences, midi, audio }) {
  const groups = Object.entries({
    preferences: { fields: KEEP_FIELDS, get: preferences.getState, set: preferences.update },
    midi: { fields: portable(MIDI_FIELDS), get: () => midi.getState().config, set: midi.update },
    audio: {
      fields: portable(AUDIO_SETTINGS),
      get: () => audio.getState().settings,
      set: (values) => Object.keys(values).forEach((key) => audio.setSetting(key, values[key])),
    },
  });

  return {
    snapshot: () =>
      Object.fromEntries(
        groups.map(([name, { fields, get }]) => [name, pick(get(), Object.keys(fields))])
      ),

    /** A group that the player has changed here is kept. */
    restore(saved) {
      for (const [name, { fields, get, set }] of groups) {
        const { values } = readFields(fields, saved[name]);
        if (matches(defaultsOf(fields), get()) && !matches(values, get())) set(values);
      }
    },
  };
}
