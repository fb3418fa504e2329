import { fieldTable, toggleField } from '../../constants/fieldKinds';
import { readFields } from '../../utils/fields';
import { readStrings } from '../../utils/lists';
import { createSetting } from '../storage/setting';

export const KEEP_FIELDS = fieldTable({
  keepLayout: toggleField('Keep my layout', false, {
    help: 'A preset leaves the rows, columns, base note and pads as they are.',
  }),
  keepTuning: toggleField('Keep my tuning', false, {
    help: 'A preset leaves the temperament, A4, transposition and scale as they are.',
  }),
});

/** The player's choices that belong to no preset. */
export const createPreferences = ({ records }) =>
  createSetting({
    records,
    key: 'preferences',
    label: 'your preferences',
    shared: true,
    read: (raw) => ({
      ...readFields(KEEP_FIELDS, raw).values,
      hintsSeen: readStrings(raw?.hintsSeen),
    }),
  });
