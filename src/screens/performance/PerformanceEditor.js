import { StyleSheet, View } from 'react-native';

import ReorderList from '../../components/controls/ReorderList';
import ScrollArea from '../../components/controls/ScrollArea';
import Label from '../../components/Label';
import EmptyState from '../../components/layout/EmptyState';
import HeaderButton from '../../components/layout/HeaderButton';
import Panel from '../../components/layout/Panel';
import { PARAMETER_SECTIONS, PARAMETERS } from '../../constants/parameters';
import { COLOR, RADIUS, SPACE } from '../../constants/theme';
import { useLibrary, useStoreValue } from '../../contexts';
import { MAX_PERFORMANCE_ITEMS } from '../../services/library/performanceList';
import PickRow from './PickRow';
import { EMPTY_MENU_TEXT } from './words';

const labelOf = (item) => PARAMETERS[item.paramKey].label;

/** Two lists side by side, so that adding to one never moves the other under the finger. */
export default function PerformanceEditor({ onDone, onClose }) {
  const { performanceList } = useLibrary();
  const items = useStoreValue(performanceList, (state) => state.items);
  const done = <HeaderButton title="Done" testID="done-editing" tone="active" onPress={onDone} />;

  return (
    <Panel
      title="Performance"
      label="Performance editor"
      testID="performance-editor"
      actions={done}
      onClose={onClose}
    >
      <View style={styles.columns}>
        <ScrollArea style={styles.column} contentStyle={styles.list}>
          {PARAMETER_SECTIONS.map(({ title, fields }) => (
            <View key={title}>
              <Label kind="note" role="heading" aria-level={2} style={styles.heading}>
                {title}
              </Label>
              {fields.map((field) => (
                <PickRow
                  key={field.key}
                  field={field}
                  picked={items.some((item) => item.paramKey === field.key)}
                  onToggle={performanceList.toggle}
                />
              ))}
            </View>
          ))}
        </ScrollArea>
        <View style={[styles.column, styles.chosen]}>
          <Label kind="note" style={styles.count}>
            Your menu: {items.length} of {MAX_PERFORMANCE_ITEMS}
          </Label>
          {items.length === 0 ? (
            <EmptyState text={EMPTY_MENU_TEXT} />
          ) : (
            <ScrollArea testID="chosen-controls" contentStyle={styles.order}>
              <ReorderList
                items={items}
                keyOf={(item) => item.id}
                labelOf={labelOf}
                renderItem={(item) => (
                  <Label kind="label" numberOfLines={2}>
                    {labelOf(item)}
                  </Label>
                )}
                onMove={performanceList.move}
              />
            </ScrollArea>
          )}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flexGrow: 1, flexBasis: 0 },
  list: { paddingRight: SPACE.xs },
  heading: { paddingTop: SPACE.sm },
  chosen: {
    marginRight: SPACE.sm,
    marginBottom: SPACE.sm,
    borderRadius: RADIUS.md,
    backgroundColor: COLOR.stageBottom,
  },
  count: { padding: SPACE.sm, paddingBottom: SPACE.xs, textAlign: 'center' },
  order: { paddingLeft: 12, paddingRight: SPACE.xs, paddingBottom: 0 },
});
