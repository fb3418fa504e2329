import { fitName } from '../../utils/names';
import { isObject, pick } from '../../utils/objects';
import { readParams } from '../../utils/params';
import { createSetting } from '../storage/setting';
import { SPACING_KEYS } from './keep';

export const UNSAVED_NAME = 'Unsaved sound';

const readSound = (raw) =>
  isObject(raw?.params)
    ? {
        name: fitName(raw.name, UNSAVED_NAME),
        presetId: typeof raw.presetId === 'string' ? raw.presetId : null,
        dirty: raw.dirty !== false,
        params: readParams(raw.params).params,
      }
    : null;

/** The live sound and the edits that it replaced share a record, so one write moves both. */
export const createAppState = ({ records }) =>
  createSetting({
    records,
    key: 'app-state',
    label: 'the current sound',
    read: (raw) => ({
      sound: readSound(raw?.sound),
      lastUnsaved: readSound(raw?.lastUnsaved),
      spacing: isObject(raw?.spacing) ? pick(readParams(raw.spacing).params, SPACING_KEYS) : null,
    }),
  });
