import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '../../components/controls/IconButton';
import { usePatch } from '../../contexts';
import WaveChoice from './WaveChoice';

function WaveRow({ wave, index, chosen, onRename, onDelete }) {
  const patch = usePatch();
  return (
    <View style={styles.row}>
      <WaveChoice
        testID={`wave-${index}`}
        name={wave.name}
        chosen={chosen}
        onPress={() => patch.edit({ wave: 'custom', customWaveId: wave.id })}
      />
      <IconButton
        testID={`wave-${index}-rename`}
        icon={Pencil}
        label={`Rename ${wave.name}`}
        onPress={() => onRename(wave)}
      />
      <IconButton
        testID={`wave-${index}-delete`}
        icon={Trash}
        label={`Delete ${wave.name}`}
        onPress={() => onDelete(wave)}
      />
    </View>
  );
}

export default memo(WaveRow);

const styles = StyleSheet.create({ row: { flexDirection: 'row' } });
