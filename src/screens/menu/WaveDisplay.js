import FileUp from 'lucide-react-native/icons/file-up';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import WavePlot from '../../components/plots/WavePlot';
import { SPACE } from '../../constants/theme';
import { useExchange, useParams, usePatch, useStoreValue } from '../../contexts';
import { sketchWave } from '../../utils/waveShape';
import WaveLibrary from '../waves/WaveLibrary';

const SHAPE_KEYS = ['wave', 'octaveHarmonic', 'fifthHarmonic', 'fmAmount'];
const HEIGHT = 52;

/** The present wave, the import button and, for Custom, the player's waves. */
export default function WaveDisplay() {
  const exchange = useExchange();
  const params = useParams(SHAPE_KEYS);
  const waveform = useStoreValue(usePatch(), (state) => state.waveform);
  const samples = useMemo(() => sketchWave(params, waveform), [params, waveform]);

  return (
    <>
      <View style={styles.row}>
        <WavePlot testID="wave-display" samples={samples} height={HEIGHT} style={styles.plot} />
        <Button
          title="Import"
          label="Import a waveform"
          icon={FileUp}
          testID="import-wave"
          onPress={() => exchange.pickFile()}
          style={styles.button}
          faceStyle={styles.face}
        />
      </View>
      {params.wave === 'custom' && <WaveLibrary />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  plot: { flex: 1 },
  button: { width: '23.7%', paddingVertical: 0 },
  face: { height: HEIGHT, flexDirection: 'column', gap: 2, paddingHorizontal: SPACE.xs },
});
