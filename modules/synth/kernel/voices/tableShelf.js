import { LEVEL_HARMONICS } from '../protocol';

/** A table as the oscillators read it. `nextSamples` spares them an addition for each sample. */
const tableFrom = ({ samples, cycles, startCycles }) => ({
  samples,
  nextSamples: samples.subarray(1),
  mask: samples.length - 2,
  cycleLength: (samples.length - 1) / cycles,
  startCycles,
});

const SILENT_TABLE = tableFrom({ samples: new Float32Array(3), cycles: 1, startCycles: 0 });

/** The table for each level. One that has not arrived yet is covered by the fullest below it. */
export function createTableShelf() {
  const tables = LEVEL_HARMONICS.map(() => SILENT_TABLE);
  const hasArrived = LEVEL_HARMONICS.map(() => false);
  return {
    tables,
    put(level, payload) {
      const table = tableFrom(payload);
      hasArrived[level] = true;
      tables[level] = table;
      for (let above = level + 1; hasArrived[above] === false; above++) tables[above] = table;
    },
  };
}
