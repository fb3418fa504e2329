import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useScreenSize } from '../../components/hooks/useScreenSize';
import { clamp } from '../../utils/numbers';
import MainMenu from '../menu/MainMenu';
import PerformanceEditor from '../performance/PerformanceEditor';
import PerformanceOverlay from '../performance/PerformanceOverlay';
import PresetBrowser from '../presets/PresetBrowser';
import RecordingsPanel from '../recordings/RecordingsPanel';
import { PAD_GAP, TOP_GAP } from './padMetrics';

// It stays open through a set, so it takes little from the grid.
const OVERLAY_WIDTH = 192;

/** Whichever panel is open: beside the grid, or below it in a portrait window. */
export default function SidePanel({ name, onOpen, tab, onTab }) {
  const { width, height, portrait } = useScreenSize();
  const slim = name === 'performance';
  const place = portrait
    ? [styles.below, { height: height * (slim ? 0.32 : 0.52) }]
    : [styles.beside, { width: slim ? OVERLAY_WIDTH : clamp(width * 0.47, 352, 440) }];
  const onClose = () => onOpen(null);

  return (
    <GestureHandlerRootView style={place}>
      {name === 'menu' && <MainMenu tab={tab} onTab={onTab} onClose={onClose} />}
      {name === 'performance' && (
        <PerformanceOverlay onEdit={() => onOpen('editor')} onClose={onClose} />
      )}
      {name === 'editor' && (
        <PerformanceEditor onDone={() => onOpen('performance')} onClose={onClose} />
      )}
      {name === 'presets' && (
        <PresetBrowser onOpenRecordings={() => onOpen('recordings')} onClose={onClose} />
      )}
      {name === 'recordings' && <RecordingsPanel onClose={onClose} />}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  beside: { marginLeft: 6, marginTop: TOP_GAP + PAD_GAP / 2, marginBottom: PAD_GAP / 2 },
  below: { marginTop: 6, marginBottom: PAD_GAP },
});
