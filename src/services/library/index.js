import { once } from '../../utils/turns';
import { createAppState } from './appState';
import { createBackup } from './backup';
import { loadFactory } from './factory';
import { createPatch } from './patch';
import { createPerformanceList } from './performanceList';
import { createPreferences } from './preferences';
import { createPresetShelf, createPresets } from './presets';
import { createWaveShelf, createWaves } from './waves';

/** Everything that the player keeps: the live sound, presets, waves and the performance menu. */
export function createLibrary({ records, notices, newId, haptics, readFactoryPresets }) {
  const appState = createAppState({ records });
  const preferences = createPreferences({ records });
  const performanceList = createPerformanceList({ records, notices, newId });
  const presetShelf = createPresetShelf({ records, newId });
  const waveShelf = createWaveShelf({ records, newId });
  const waves = createWaves({ waveShelf });
  const patch = createPatch({ appState, preferences, waves, notices });
  const presets = createPresets({ records, presetShelf, appState, patch, haptics });

  const factory = once(() => loadFactory({ readFactoryPresets, notices }));

  /** Reads only what the first screen needs, however large the library is. */
  const loadSound = once(async () => {
    await Promise.all([appState.load(), preferences.load(), performanceList.load()]);
    const { sound } = appState.getState();
    if (sound) {
      if (sound.params.customWaveId) await waveShelf.preload(sound.params.customWaveId);
      patch.play(sound);
    } else {
      const [first] = await factory();
      if (first) patch.loadPreset(first);
    }
  });

  const loadAll = once(async () => {
    await loadSound();
    await waveShelf.load();
    waveShelf.subscribe(patch.checkWave);
    await presets.open(await factory());
  });

  return {
    patch,
    presets,
    waves,
    performanceList,
    preferences,
    loadSound,
    loadAll,
    ...createBackup({ presetShelf, waveShelf, presets, performanceList, newId, loadAll }),
  };
}
