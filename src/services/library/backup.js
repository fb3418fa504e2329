import { nameKey } from '../../utils/names';
import { waveFromText } from '../../utils/waveText';

const itemsOf = (shelf) => shelf.getState().items;

/** What tells a preset that is already here, even if an earlier restore renamed it. */
function marksOf({ id, name, createdAt, params }) {
  const sound = Object.values(params).join();
  return [`id ${id}`, `name ${nameKey(name)}`, `made ${createdAt}`].map((it) => `${it}\n${sound}`);
}

/** The whole library as plain data, and the merge that brings such data back. */
export function createBackup({ presetShelf, waveShelf, presets, performanceList, newId, loadAll }) {
  /**
   * Adds the incoming items that share no mark with an item on the shelf. Each keeps its id and
   * name where those are free. Gives how many were added, and the id here of every incoming id.
   */
  const merge = (shelf, incoming, marks, reservedIds = []) =>
    shelf.inTurn(async () => {
      const usedIds = new Set([...(await shelf.storedIds()), ...reservedIds]);
      const present = new Map(
        itemsOf(shelf).flatMap((item) => marks(item).map((mark) => [mark, item.id]))
      );
      const claimName = shelf.namer();
      const ids = new Map();
      const added = [];
      for (const item of incoming) {
        let id = present.get(marks(item).find((mark) => present.has(mark)));
        if (!id) {
          id = usedIds.has(item.id) ? newId() : item.id;
          usedIds.add(id);
          added.push({ ...item, id, name: claimName(item.name) });
        }
        ids.set(item.id, id);
      }
      await shelf.put(added);
      return { count: added.length, idOf: (id) => ids.get(id) ?? id };
    });

  return {
    async snapshot() {
      await loadAll();
      return {
        presets: itemsOf(presetShelf).map(({ isFactory, ...preset }) => preset),
        waves: itemsOf(waveShelf).filter(({ samples }) => waveFromText(samples)),
        stars: presets.getState().stars,
        performance: performanceList.getState().items.map(({ paramKey }) => paramKey),
      };
    },

    /** Only ever adds. Waves go first, so that no preset is stored without its wave. */
    async restore(snapshot) {
      await loadAll();
      const waves = await merge(waveShelf, snapshot.waves, ({ samples }) => [samples]);
      const relinked = snapshot.presets.map((preset) => ({
        ...preset,
        isFactory: false,
        params: { ...preset.params, customWaveId: waves.idOf(preset.params.customWaveId) },
      }));
      const factoryIds = presets.getState().factory.map(({ id }) => id);
      const merged = await merge(presetShelf, relinked, marksOf, factoryIds);
      presets.addStars(snapshot.stars.map(merged.idOf));
      performanceList.append(snapshot.performance);
      return { presets: merged.count, waves: waves.count };
    },
  };
}
