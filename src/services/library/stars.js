import { moveItem, readStrings } from '../../utils/lists';
import { createSetting } from '../storage/setting';

/** The starred presets' ids, in the order of the set. `exists(id)` tells which of them to show. */
export function createStars({ records, exists }) {
  const { getState, subscribe, load, update } = createSetting({
    records,
    key: 'stars',
    label: 'your stars',
    shared: true,
    read: (raw) => ({ ids: readStrings(raw?.ids) }),
  });

  const shown = () => getState().ids.filter(exists);
  const add = (ids) => update({ ids: readStrings([...getState().ids, ...ids]) });
  const has = (id) => getState().ids.includes(id);

  function remove(id) {
    if (has(id)) update({ ids: getState().ids.filter((other) => other !== id) });
  }

  return {
    subscribe,
    load,
    shown,
    add,
    remove,
    toggle: (id) => (has(id) ? remove(id) : add([id])),
    // The star of a preset that cannot be read today is kept for when it can.
    move: (from, to) =>
      update({ ids: readStrings([...moveItem(shown(), from, to), ...getState().ids]) }),
  };
}
