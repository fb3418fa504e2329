import { refusal } from '../../utils/refusal';
import { createStore } from '../../utils/store';

/**
 * State kept in one record. `label` ends a sentence ("the MIDI settings"), and `read` turns
 * anything, or undefined, into a valid state. A `shared` setting follows other browser tabs.
 */
export function createSetting({ records, key, label, read, shared = false }) {
  const { getState, setState, subscribe } = createStore(read(undefined));
  let unsaved = {};
  let ownKey;
  let loading;

  // A record that cannot be read is never overwritten. The setting moves on to the next spare
  // key ("midi~", "midi~~"), so that the player's new choices are still kept.
  async function findRecord(candidate, passedFault) {
    const { value, fault } = await records.read(candidate, read);
    if (fault === 'unavailable') return { fault };
    if (fault) return findRecord(`${candidate}~`, fault);
    return { foundKey: candidate, value, fault: value ? undefined : passedFault };
  }

  async function refresh() {
    const { foundKey, value, fault } = await findRecord(key);
    ownKey = foundKey;
    if (fault) records.reportFault(label, fault, 'It was left untouched, and defaults are in use.');
    if (value) setState({ ...value, ...unsaved });
  }

  const load = () => (loading ??= refresh());

  async function save() {
    if (!ownKey) await refresh();
    if (!ownKey) throw refusal(`Could not save ${label}`, 'Storage did not answer.');
    const written = unsaved;
    await records.write([[ownKey, getState()]], label);
    if (unsaved === written) unsaved = {};
  }

  if (shared) records.onChange((changedKey) => changedKey === ownKey && refresh());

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
