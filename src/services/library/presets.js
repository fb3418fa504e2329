import { fitName } from '../../utils/names';
import { modulo } from '../../utils/numbers';
import { isObject } from '../../utils/objects';
import { readParams } from '../../utils/params';
import { refusal } from '../../utils/refusal';
import { createStore } from '../../utils/store';
import { withLazyParams } from './lazyParams';
import { createShelf, readTimestamp, timestamp } from './shelf';
import { createStars } from './stars';

const readPreset = ({ name, createdAt, updatedAt, params }, id) =>
  isObject(params) &&
  withLazyParams(
    {
      id,
      name,
      isFactory: false,
      createdAt: readTimestamp(createdAt),
      updatedAt: readTimestamp(updatedAt),
    },
    params
  );

export const createPresetShelf = ({ records, newId }) =>
  createShelf({ records, newId, noun: 'preset', dateKey: 'createdAt', read: readPreset });

/** Factory and user presets, the stars, and what each of their actions does to the live patch. */
export function createPresets({ records, presetShelf, appState, patch, haptics }) {
  const { getState, setState, subscribe } = createStore({
    factory: [],
    user: [],
    stars: [],
    damagedIds: [],
    lastUnsaved: null,
    loaded: false,
    addCount: 0,
  });

  const get = (id) => presetShelf.get(id) ?? getState().factory.find((preset) => preset.id === id);
  const stars = createStars({ records, exists: get });

  function followPreset() {
    const { presetId } = patch.getState();
    if (presetId) patch.belongTo(get(presetId));
  }

  function publish(part) {
    const { items: user, damagedIds } = presetShelf.getState();
    setState({ user, damagedIds, stars: stars.shown(), ...part });
    if (getState().loaded) followPreset();
  }

  presetShelf.subscribe(() => publish());
  stars.subscribe(() => setState({ stars: stars.shown() }));
  appState.subscribe(({ lastUnsaved }) => {
    if (lastUnsaved !== getState().lastUnsaved) setState({ lastUnsaved });
  });

  function load(id) {
    const preset = get(id);
    if (!preset) return;
    patch.loadPreset(preset);
    haptics.tap();
  }

  async function add({ name, params }) {
    const now = timestamp();
    const fields = { name, isFactory: false, createdAt: now, updatedAt: now };
    const preset = await presetShelf.inTurn(() =>
      presetShelf.insert({ ...fields, params: readParams(params).params })
    );
    setState({ addCount: getState().addCount + 1 });
    return preset;
  }

  function refuseFactory(id) {
    if (get(id)?.isFactory) {
      throw refusal('Factory presets cannot be changed', 'Save the sound as a new preset.');
    }
  }

  async function change(id, fields) {
    refuseFactory(id);
    return presetShelf.change(id, { ...fields, updatedAt: timestamp() });
  }

  /** The saved preset becomes the current one, unless another was loaded during the write. */
  async function saveLive(write) {
    const { params, loadCount } = patch.getState();
    const preset = await write(params);
    if (patch.getState().loadCount === loadCount) patch.belongTo(preset);
    return preset;
  }

  return {
    getState,
    subscribe,
    get,
    load,
    add,
    toggleStar: stars.toggle,
    moveStar: stars.move,
    addStars: stars.add,

    /** Shows the library. Call it once the waves and the live sound have loaded. */
    async open(factory) {
      setState({ factory });
      await Promise.all([presetShelf.load(), stars.load()]);
      publish({ loaded: true });
    },

    loadLastUnsaved() {
      patch.replace(getState().lastUnsaved);
      publish();
      haptics.tap();
    },

    /** Loads the next or previous preset: among the stars, if there are any. */
    step(direction) {
      const { factory, user, stars: starred, loaded } = getState();
      if (!loaded) return;
      const ids = starred.length ? starred : [...user, ...factory].map(({ id }) => id);
      const at = ids.indexOf(patch.getState().presetId);
      load(ids[modulo(at < 0 ? Math.min(direction, 0) : at + direction, ids.length)]);
    },

    /** A free name for the live sound. */
    suggestName() {
      const source = get(patch.getState().presetId);
      const name = source?.isFactory === false ? source.name : `My ${source?.name ?? 'sound'}`;
      return presetShelf.namer()(fitName(name));
    },

    saveAsNew: (name) => saveLive((params) => add({ name, params })),
    overwrite: (id) => saveLive((params) => change(id, { params })),
    rename: (id, name) => change(id, { name }),

    async duplicate(id) {
      if (!get(id)) throw refusal('This preset has been deleted');
      return add(get(id));
    },

    async remove(id) {
      refuseFactory(id);
      await presetShelf.remove(id);
      stars.remove(id);
    },
  };
}
