import GapNote from './GapNote';
import ParamPage from './ParamPage';

const AFTER = { temperament: <GapNote /> };

export default function TuningTab() {
  return <ParamPage tab="tuning" after={AFTER} explained />;
}
