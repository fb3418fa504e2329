import { isRefusal } from '../utils/refusal';
import { createStore } from '../utils/store';

const INFO_MS = 5000;

/** Messages for the player. News leaves by itself; a problem stays until it is dismissed. */
export function createNotices({ clock }) {
  const { getState, setState, subscribe } = createStore({ items: [] });
  let lastId = 0;

  const dismiss = (id) => setState({ items: getState().items.filter((item) => item.id !== id) });

  function add(kind, text, detail) {
    const id = ++lastId;
    const others = getState().items.filter((item) => item.text !== text);
    setState({ items: [...others, { id, kind, text, detail }] });
    if (kind === 'info') clock.after(INFO_MS, () => dismiss(id));
  }

  return {
    getState,
    subscribe,
    dismiss,
    inform: (text, detail) => add('info', text, detail),
    warn: (text, detail) => add('problem', text, detail),
    /** Shows a refusal in its own words, and any other error as the cause of `text`. */
    report: (error, text) =>
      isRefusal(error)
        ? add('problem', error.message, error.detail)
        : add('problem', text, error?.message),
  };
}
