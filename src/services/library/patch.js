import { DEFAULT_PARAMS } from '../../constants/parameters';
import { matches, pick } from '../../utils/objects';
import { editParams } from '../../utils/params';
import { createStore } from '../../utils/store';
import { UNSAVED_NAME } from './appState';
import { applyKeeps } from './keep';

const SOUND_KEYS = ['name', 'presetId', 'dirty', 'params'];

/** The sound that is playing now: its params, its wave, and the preset that it came from. */
export function createPatch({ appState, preferences, waves, notices }) {
  const { getState, setState, subscribe } = createStore({
    params: DEFAULT_PARAMS,
    waveform: null,
    name: UNSAVED_NAME,
    presetId: null,
    dirty: false,
    loadCount: 0,
  });
  // The params as they were loaded or saved, so that undoing an edit clears the dot.
  let cleanParams = null;

  function commit(part) {
    if (part.dirty === false) cleanParams = part.params ?? getState().params;
    const sound = pick({ ...getState(), ...part }, SOUND_KEYS);
    if (!matches(sound, appState.getState().sound ?? {})) appState.update({ sound });
    setState(part);
  }

  /** The params with their custom wave's samples, or with saw in place of a wave that is gone. */
  function findWave(params) {
    const waveform = params.customWaveId && waves.samplesOf(params.customWaveId);
    if (waveform || !params.customWaveId) return { params, waveform };
    const wave = params.wave === 'custom' ? 'saw' : params.wave;
    return { params: { ...params, wave, customWaveId: null }, waveform };
  }

  function withWave(params, name) {
    const found = findWave(params);
    if (found.params.wave !== params.wave) {
      notices.inform(`The wave of “${name}” is missing`, 'It plays saw instead.');
    }
    return found;
  }

  const kept = (preset) =>
    applyKeeps({
      preset: preset.params,
      live: getState().params,
      spacing: appState.getState().spacing,
      ...preferences.getState(),
    });

  function play(sound) {
    cleanParams = null;
    commit({
      ...sound,
      ...withWave(sound.params, sound.name),
      loadCount: getState().loadCount + 1,
    });
  }

  /** Plays another sound, and keeps any edits that it replaces. */
  function replace(sound) {
    if (getState().dirty) appState.update({ lastUnsaved: pick(getState(), SOUND_KEYS) });
    play(sound);
  }

  return {
    getState,
    subscribe,
    play,
    replace,

    edit(changes) {
      const live = getState();
      const params = editParams(live.params, changes);
      if (matches(params, live.params)) return;
      const keepsWave = params.customWaveId === live.params.customWaveId;
      const next = keepsWave ? { params } : withWave(params, live.name);
      commit({ ...next, dirty: !(cleanParams && matches(next.params, cleanParams)) });
    },

    loadPreset(preset) {
      const { params, spacing } = kept(preset);
      appState.update({ spacing });
      replace({ name: preset.name, presetId: preset.id, dirty: false, params });
    },

    /** Makes the name and the dot true of `preset`, or of no preset, and leaves the sound alone. */
    belongTo(preset) {
      const live = getState();
      const isLive = (params) => matches(findWave(params).params, live.params);
      // What a Keep switch held over from the last sound is no edit.
      const isClean = () => isLive(preset.params) || (!live.dirty && isLive(kept(preset).params));
      const part = preset
        ? { name: preset.name, presetId: preset.id, dirty: !isClean() }
        : { name: UNSAVED_NAME, presetId: null, dirty: true };
      if (part.dirty) cleanParams = preset?.params ?? null;
      if (!matches(part, live)) commit(part);
    },

    /** Falls back to saw if the wave in use has been deleted. */
    checkWave() {
      const { params, name } = getState();
      const found = withWave(params, name);
      if (found.params !== params) commit({ ...found, dirty: getState().dirty });
    },
  };
}
