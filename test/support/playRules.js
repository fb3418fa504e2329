import { createPlayRules } from '../../src/services/play/playRules';
import { editParams, readParams } from '../../src/utils/params';
import { createSteppedClock } from '../../src/utils/steppedClock';
import { createVoiceLedger } from './voiceLedger';

/** Gestures in columns and rows, where a whole column is a pad's centre. */
export const gesturesOn = (handle) => ({
  down: (id, column, row = 0) => handle({ type: 'down', id, x: column + 0.5, y: row + 0.5 }),
  move: (id, column, row = 0) => handle({ type: 'move', id, x: column + 0.5, y: row + 0.5 }),
  up: (id) => handle({ type: 'up', id }),
  hold: (on) => handle({ type: 'hold', on }),
  whammy(from, to = from) {
    handle({ type: 'whammyDown', position: from });
    handle({ type: 'whammyMove', position: to });
  },
  send: (type) => handle({ type }),
});

/** Play rules with middle C on the first pad and no snap, unless `given` says otherwise. */
export function openRules(given) {
  const clock = createSteppedClock();
  let { params } = readParams({ baseNote: 60, snapSpeed: 0, ...given });
  const rules = createPlayRules({ clock, params });
  const ledger = createVoiceLedger();
  rules.listen(ledger.listener);
  const change = (loaded) => (changes) =>
    rules.setParams((params = editParams(params, changes)), { loaded });
  return {
    ...rules,
    ...ledger,
    ...gesturesOn(rules.handle),
    clock,
    wait: clock.advance,
    edit: change(false),
    load: change(true),
  };
}
