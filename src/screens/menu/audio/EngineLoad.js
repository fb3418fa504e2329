import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../../constants/theme';
import { useAudio, useStoreValue } from '../../../contexts';
import Reading from './Reading';

const HIGH_LOAD_PERCENT = 80;

export default function EngineLoad() {
  const { status, loadPercent, lateBlocks } = useStoreValue(useAudio());
  const percent = status === 'running' ? loadPercent : 0;
  const isHigh = percent >= HIGH_LOAD_PERCENT;
  return (
    <>
      <Reading
        label="Load"
        testID="engine-load"
        value={`${percent}%`}
        alarming={isHigh}
        note="Near 100%, released notes fade early so that held ones stay clean."
      >
        <View style={styles.track}>
          <View
            style={[styles.bar, isHigh && styles.high, { width: `${Math.min(percent, 100)}%` }]}
          />
        </View>
      </Reading>
      <Reading
        label="Late blocks"
        testID="late-blocks"
        value={lateBlocks}
        note="Sound that was not ready in time. If this climbs as you play, shorten the release or use fewer effects."
      />
    </>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: COLOR.track },
  bar: { height: '100%', backgroundColor: COLOR.teal },
  high: { backgroundColor: COLOR.danger },
});
