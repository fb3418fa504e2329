import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenSize } from '../components/hooks/useScreenSize';
import { SPACE } from '../constants/theme';
import { useRecordings } from '../contexts';
import ImportDialog from './import/ImportDialog';
import PlayArea from './play/PlayArea';
import SidePanel from './play/SidePanel';
import TopBar from './play/TopBar';

/**
 * The top bar, the playing area and the open panel each have a gesture root of their own, with none
 * around them: on Android a slider that grabs a touch cancels every gesture under its root.
 */
export default function PlayScreen() {
  const { insets, portrait } = useScreenSize();
  const recordings = useRecordings();
  const [panel, setPanel] = useState(null);
  const [tab, setTab] = useState('sound');
  useEffect(() => recordings.onStopped(() => setPanel('recordings')), [recordings]);

  function openMidi() {
    setTab('midi');
    setPanel('menu');
  }

  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: Math.max(insets.bottom, SPACE.xs),
    paddingLeft: Math.max(insets.left, SPACE.sm),
    paddingRight: Math.max(insets.right, SPACE.sm),
  };

  return (
    <View style={[styles.screen, safeArea]}>
      <TopBar
        panel={panel}
        onToggle={(name) => setPanel(name === panel ? null : name)}
        onOpenMidi={openMidi}
      />
      <View style={[styles.screen, !portrait && styles.sideBySide]}>
        <PlayArea hinting={panel === null} />
        {panel && <SidePanel name={panel} onOpen={setPanel} tab={tab} onTab={setTab} />}
      </View>
      <ImportDialog />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
});
