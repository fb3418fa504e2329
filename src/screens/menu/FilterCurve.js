import Plot from '../../components/plots/Plot';
import { PARAMETERS } from '../../constants/parameters';
import { useParam } from '../../contexts';
import { valueAt } from '../../utils/fieldDisplay';
import { filterGainDb } from '../../utils/filterCurve';

const POINTS = 160;
const FLOOR_DB = -36;
const CEILING_DB = 24;

const FREQUENCIES = Array.from({ length: POINTS }, (_, index) =>
  valueAt({ ...PARAMETERS.filterCutoffHz, step: 0.01 }, index / (POINTS - 1))
);

export default function FilterCurve() {
  const cutoffHz = useParam('filterCutoffHz');
  const resonance = useParam('filterResonance');
  const levels = FREQUENCIES.map((hz) =>
    Math.max(-1, (filterGainDb(hz, cutoffHz, resonance) - FLOOR_DB) / (CEILING_DB - FLOOR_DB))
  );
  return <Plot testID="filter-curve" label="The filter's curve" levels={levels} filled />;
}
