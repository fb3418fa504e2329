import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import WindowedList from '../../components/controls/WindowedList';
import Label from '../../components/Label';
import { COLOR, SPACE } from '../../constants/theme';
import { useLibrary, useStoreValue } from '../../contexts';
import LastUnsavedButton from './LastUnsavedButton';
import ListHeading from './ListHeading';
import { heightOf, keyOf, listRows } from './listRows';
import PresetRow from './PresetRow';

export default function PresetList({ query, onActions }) {
  const { presets, preferences } = useLibrary();
  const { user, factory, loaded } = useStoreValue(presets);
  const { keepLayout, keepTuning } = useStoreValue(preferences);
  const rows = useMemo(
    () => listRows({ user, factory, loaded, query, keepLayout, keepTuning }),
    [user, factory, loaded, query, keepLayout, keepTuning]
  );

  function renderRow({ kind, text, note, count, preset, index }) {
    switch (kind) {
      case 'userHeading':
        return (
          <ListHeading text={text} count={count}>
            <LastUnsavedButton />
          </ListHeading>
        );
      case 'factoryHeading':
        return <ListHeading text={text} count={count} />;
      case 'message':
        return (
          <View style={styles.line}>
            <Label>{text}</Label>
            <Label kind="note">{note}</Label>
          </View>
        );
      case 'remark':
        return (
          <View style={styles.line}>
            <Label kind="note" style={styles.remark}>
              {text}
            </Label>
          </View>
        );
      default:
        return (
          <PresetRow testID={`${kind}-preset-${index}`} preset={preset} onActions={onActions} />
        );
    }
  }

  return (
    <WindowedList
      testID="preset-list"
      items={rows}
      keyOf={keyOf}
      heightOf={heightOf}
      renderItem={renderRow}
      contentStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.sm },
  line: { paddingHorizontal: SPACE.sm },
  remark: { color: COLOR.teal },
});
