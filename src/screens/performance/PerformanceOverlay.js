import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';

import ScrollArea from '../../components/controls/ScrollArea';
import EmptyState from '../../components/layout/EmptyState';
import HeaderButton from '../../components/layout/HeaderButton';
import Panel from '../../components/layout/Panel';
import ParamControl from '../../components/ParamControl';
import { useLibrary, useStoreValue } from '../../contexts';
import { EMPTY_MENU_TEXT } from './words';

export default function PerformanceOverlay({ onEdit, onClose }) {
  const items = useStoreValue(useLibrary().performanceList, (state) => state.items);
  const edit = (
    <HeaderButton
      title="Edit"
      label="Edit the performance menu"
      testID="edit-performance"
      tone={items.length ? 'plain' : 'active'}
      onPress={onEdit}
    />
  );

  return (
    <Panel label="Performance" testID="performance" actions={edit} onClose={onClose}>
      {items.length === 0 ? (
        <EmptyState icon={SlidersHorizontal} text={EMPTY_MENU_TEXT} />
      ) : (
        <ScrollArea contentStyle={styles.list}>
          {items.map(({ id, paramKey }) => (
            <View key={id} style={styles.item}>
              <ParamControl paramKey={paramKey} narrow />
            </View>
          ))}
        </ScrollArea>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Below the grid, in a portrait window, there is room for two or more columns.
  list: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, paddingHorizontal: 10 },
  item: { flexGrow: 1, width: 170 },
});
