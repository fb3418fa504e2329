import { PARAMETERS } from '../../constants/parameters';
import { moveItem } from '../../utils/lists';
import { createSetting } from '../storage/setting';

export const MAX_PERFORMANCE_ITEMS = 12;

const PARAM_KEYS = Object.keys(PARAMETERS);

/** The first twelve items that name a parameter, each parameter once, numbered in order. */
const tidy = (items) =>
  items
    .filter((item) => typeof item?.id === 'string' && PARAM_KEYS.includes(item.paramKey))
    .filter((item, index, all) => index === all.findIndex((it) => it.paramKey === item.paramKey))
    .slice(0, MAX_PERFORMANCE_ITEMS)
    .map(({ id, paramKey }, order) => ({ id, paramKey, order }));

/** The controls of the performance menu. */
export function createPerformanceList({ records, notices, newId }) {
  const { getState, subscribe, load, update } = createSetting({
    records,
    key: 'performance',
    label: 'the performance menu',
    shared: true,
    read: (raw) => ({ items: Array.isArray(raw?.items) ? tidy(raw.items) : [] }),
  });

  const setItems = (items) => update({ items: tidy(items) });

  /** Appends those of `paramKeys` that are missing, while there is room. */
  const append = (paramKeys) =>
    setItems([...getState().items, ...paramKeys.map((paramKey) => ({ id: newId(), paramKey }))]);

  function toggle(paramKey) {
    const { items } = getState();
    const others = items.filter((item) => item.paramKey !== paramKey);
    if (others.length < items.length) setItems(others);
    else if (items.length < MAX_PERFORMANCE_ITEMS) append([paramKey]);
    else {
      notices.inform(
        `The performance menu holds up to ${MAX_PERFORMANCE_ITEMS} controls`,
        `Remove one to make room for ${PARAMETERS[paramKey].label}.`
      );
    }
  }

  const move = (from, to) => setItems(moveItem(getState().items, from, to));

  return { getState, subscribe, load, toggle, move, append };
}
