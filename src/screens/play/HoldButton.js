import Button from '../../components/controls/Button';
import { useInstrument, useNotices, useStoreValue } from '../../contexts';

export default function HoldButton() {
  const instrument = useInstrument();
  const notices = useNotices();
  const hold = useStoreValue(instrument, (state) => state.hold);

  function press() {
    instrument.handle({ type: 'hold', on: !hold });
    if (instrument.getState().hold === hold) {
      notices.inform('Press Hold while notes are down', 'They go on sounding after you lift.');
    }
  }

  return (
    <Button
      title="Hold"
      testID="hold"
      role="switch"
      aria-checked={hold}
      tone={hold ? 'active' : 'plain'}
      onPress={press}
    />
  );
}
