import History from 'lucide-react-native/icons/history';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import WindowedList from '../../components/controls/WindowedList';
import Label from '../../components/Label';
import { COLOR, SPACE } from '../../constants/theme';
import { useLibrary, useStoreValue } from '../../contexts';
import { heightOf, keyOf, listRows, summaryOf } from './listRows';
import PresetRow from './PresetRow';
import SoundRow from './SoundRow';

export default function PresetList({ query, onActions }) {
  const { presets, preferences } = useLibrary();
  const { user, factory, lastUnsaved, loaded } = useStoreValue(presets);
  const { keepLayout, keepTuning } = useStoreValue(preferences);
  const rows = useMemo(
    () => listRows({ user, factory, lastUnsaved, loaded, query, keepLayout, keepTuning }),
    [user, factory, lastUnsaved, loaded, query, keepLayout, keepTuning]
  );

  function renderRow({ kind, text, note, count, sound, preset, index }) {
    switch (kind) {
      case 'heading':
        return (
          <View role="heading" aria-level={2} accessible style={[styles.line, styles.heading]}>
            <Label kind="title">{text}</Label>
            {count > 0 && <Label kind="value">{count}</Label>}
          </View>
        );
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
      case 'lastUnsaved':
        return (
          <SoundRow
            testID="last-unsaved"
            name="Last unsaved sound"
            icon={History}
            note={sound.presetId ? `Your edits to ${sound.name}` : summaryOf(sound.params)}
            onPress={presets.loadLastUnsaved}
          />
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
  line: { flex: 1, justifyContent: 'center', paddingHorizontal: SPACE.sm },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: SPACE.sm,
  },
  remark: { color: COLOR.teal },
});
