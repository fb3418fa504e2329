import ParamControl from '../../components/ParamControl';
import GapNote from './GapNote';
import ParamPage from './ParamPage';

const AFTER = {
  temperament: <GapNote />,
  keepToScale: <ParamControl paramKey="padSpan" explained />,
};

export default function TuningTab() {
  return <ParamPage tab="tuning" after={AFTER} explains={() => true} />;
}
