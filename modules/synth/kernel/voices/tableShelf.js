import { LEVEL_HARMONICS } from '../protocol';

const SILENT_TABLE = { samples: new Float32Array(3), cycles: 1, startCycles: 0 };

/** The table for each level. One that has not arrived yet is covered by the fullest below it. */
export function createTableShelf() {
  const tables = LEVEL_HARMONICS.map(() => SILENT_TABLE);
  const hasArrived = LEVEL_HARMONICS.map(() => false);
  return {
    tables,
    put(level, table) {
      hasArrived[level] = true;
      tables[level] = table;
      for (let above = level + 1; hasArrived[above] === false; above++) tables[above] = table;
    },
  };
}
