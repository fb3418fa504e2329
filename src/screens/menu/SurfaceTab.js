import { useSyncExternalStore } from 'react';

import Toggle from '../../components/controls/Toggle';
import Section from '../../components/layout/Section';
import { useDevice, useNotices } from '../../contexts';
import GapNote from './GapNote';
import NoScaleNote from './NoScaleNote';
import ParamPage from './ParamPage';

const AFTER = { baseNote: <GapNote />, padSpan: <NoScaleNote /> };
const needsHelp = (key) => !['rows', 'columns', 'labels'].includes(key);

export default function SurfaceTab() {
  const { fullScreen } = useDevice();
  const notices = useNotices();
  const isFull = useSyncExternalStore(fullScreen.onChange, fullScreen.isOn);
  return (
    <ParamPage tab="surface" after={AFTER} explains={needsHelp}>
      {fullScreen.available && (
        <Section title="Window">
          <Toggle
            label="Full screen"
            testID="full-screen"
            value={isFull}
            onChange={() =>
              fullScreen
                .toggle()
                .catch((error) => notices.report(error, 'The browser refused full screen'))
            }
          />
        </Section>
      )}
    </ParamPage>
  );
}
