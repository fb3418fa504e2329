import { MIDI_FIELDS, MIDI_PROFILES } from '../../constants/midiConfig';
import { readFields } from '../../utils/fields';
import { readStrings } from '../../utils/lists';
import { matches } from '../../utils/objects';

// An absent destination cannot be switched off, so the list keeps only the latest choices.
const REMEMBERED_DESTINATIONS = 64;

/** A whole, valid MidiConfig from anything. */
export const readMidiConfig = (raw) => ({
  ...readFields(MIDI_FIELDS, raw).values,
  enabledDestinationIds: readStrings(raw?.enabledDestinationIds).slice(-REMEMBERED_DESTINATIONS),
});

/** The profile whose options all hold in `config`, if there is one. */
export const profileOf = (config) => MIDI_PROFILES.find(({ options }) => matches(options, config));
