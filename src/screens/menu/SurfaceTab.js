import { useSyncExternalStore } from 'react';

import Toggle from '../../components/controls/Toggle';
import Section from '../../components/layout/Section';
import { useDevice } from '../../contexts';
import GapNote from './GapNote';
import ParamPage from './ParamPage';

const AFTER = { baseNote: <GapNote /> };

export default function SurfaceTab() {
  const { fullScreen } = useDevice();
  const isFull = useSyncExternalStore(fullScreen.onChange, fullScreen.isOn);
  return (
    <ParamPage tab="surface" after={AFTER} explained>
      {fullScreen.available && (
        <Section title="Window">
          <Toggle
            label="Full screen"
            testID="full-screen"
            value={isFull}
            onChange={() => fullScreen.toggle()}
          />
        </Section>
      )}
    </ParamPage>
  );
}
