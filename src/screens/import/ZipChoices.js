import { StyleSheet } from 'react-native';

import WindowedList from '../../components/controls/WindowedList';
import { TOUCH_SIZE } from '../../constants/theme';
import { baseName } from '../../utils/fileName';
import WaveChoice from '../waves/WaveChoice';

const heightOf = () => TOUCH_SIZE;

/** The waves in a zip, each with the folder that it lies in. */
export default function ZipChoices({ paths, index, onChoose }) {
  return (
    <WindowedList
      contentStyle={styles.list}
      items={[...paths.keys()]}
      keyOf={String}
      heightOf={heightOf}
      renderItem={(at) => (
        <WaveChoice
          testID={`zip-wave-${at}`}
          name={baseName(paths[at])}
          note={paths[at].slice(0, -baseName(paths[at]).length - 1)}
          chosen={at === index}
          onPress={() => onChoose(at)}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: 0, paddingBottom: 0 } });
