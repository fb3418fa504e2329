import ParamControl from '../../components/ParamControl';
import ParamPage from './ParamPage';
import WaveDisplay from './WaveDisplay';

const INSTEAD = { wave: <ParamControl paramKey="wave" bare />, customWaveId: <WaveDisplay /> };
const needsHelp = (key) => ['touchFmAmount', 'gain', 'body', 'decayMs'].includes(key);

export default function SoundTab() {
  return <ParamPage tab="sound" instead={INSTEAD} explains={needsHelp} />;
}
