import { createStore } from '../../utils/store';
import { once } from '../../utils/turns';

/**
 * State kept in one record. `label` ends a sentence ("the MIDI settings"), and `read` turns
 * anything, or undefined, into a valid state. A `shared` setting follows other browser tabs.
 */
export function createSetting({ records, key, label, read, shared = false }) {
  const { getState, setState, subscribe } = createStore(read(undefined));
  let unsaved = {};
  let ownKey;

  // A record that cannot be read is never overwritten. The setting moves on to the next spare
  // key ("midi~", "midi~~"), so that the player's new choices are still kept.
  async function findRecord(candidate, passedFault) {
    const { value, fault } = await records.read(candidate, read);
    if (fault === 'unavailable') return { fault };
    if (fault) return findRecord(`${candidate}~`, fault);
    return { foundKey: candidate, value, fault: value ? undefined : passedFault };
  }

  async function locate() {
    const { foundKey, value, fault } = await findRecord(key);
    ownKey = foundKey;
    const outcome = foundKey ? 'the defaults are in use' : 'changes will not be saved until then';
    if (fault) records.reportFault(label, fault, `It was left untouched, and ${outcome}.`);
    return value;
  }

  async function refresh() {
    const value = await locate();
    if (value) setState({ ...value, ...unsaved });
  }

  const load = once(refresh);

  async function save() {
    if (!ownKey) await load();
    // State built on the defaults must not replace a record that storage failed to give.
    if (!ownKey) return;
    const written = unsaved;
    await records.write([[ownKey, getState()]], label);
    if (unsaved === written) unsaved = {};
  }

  // Even a setting that is not shared looks again, as the other tab may run a newer version.
  records.onChange((changedKey) => changedKey === ownKey && (shared ? refresh() : locate()));

  return {
    getState,
    subscribe,
    load,
    /** Acts at once, and writes later. */
    update(part) {
      unsaved = { ...unsaved, ...part };
      records.later(save);
      setState(part);
    },
  };
}
