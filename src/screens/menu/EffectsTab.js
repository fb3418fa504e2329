import FilterCurve from './FilterCurve';
import ParamPage from './ParamPage';

const AFTER = { filterResonance: <FilterCurve /> };

export default function EffectsTab() {
  return <ParamPage tab="effects" after={AFTER} />;
}
