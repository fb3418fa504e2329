import { fitName } from '../../utils/names';
import { isRefusal, refusal } from '../../utils/refusal';
import { listFaults } from './refusals';

/** Tells the player of refused files. Where several came together, each cause names its file. */
export function createRefusalNotices(notices) {
  let refused = [];

  return {
    add(error, fileName) {
      const { message, detail } = isRefusal(error)
        ? error
        : refusal('This file could not be opened', error.message);
      const line = fileName ? `${fitName(fileName, 'A file')}: ${detail}` : detail;
      refused.push({ message, line });
      const lines = refused.filter((it) => it.message === message).map((it) => it.line);
      notices.warn(message, listFaults(lines));
    },

    /** What was said of the last file would seem to speak of the next. */
    withdraw() {
      for (const { id, text } of notices.getState().items) {
        if (refused.some(({ message }) => message === text)) notices.dismiss(id);
      }
      refused = [];
    },
  };
}
