import Star from 'lucide-react-native/icons/star';
import { StyleSheet } from 'react-native';

import FieldControl from '../../components/controls/FieldControl';
import ReorderList from '../../components/controls/ReorderList';
import ScrollArea from '../../components/controls/ScrollArea';
import Label from '../../components/Label';
import EmptyState from '../../components/layout/EmptyState';
import Panel from '../../components/layout/Panel';
import Section from '../../components/layout/Section';
import { SPACE } from '../../constants/theme';
import { useLibrary, usePatch, useStoreValue } from '../../contexts';
import { KEEP_FIELDS } from '../../services/library/preferences';
import SoundRow from './SoundRow';
import StarButton from './StarButton';

const ROW_HEIGHT = 46;

/** The starred presets in playing order, and what stays the same from one to the next. */
export default function SetListPage({ onBack, onClose }) {
  const { presets, preferences } = useLibrary();
  const { stars } = useStoreValue(presets);
  const keeps = useStoreValue(preferences);
  const currentId = useStoreValue(usePatch(), ({ presetId }) => presetId);

  const renderStar = (preset, index) => (
    <SoundRow
      testID={`starred-${index}`}
      name={preset.name}
      current={preset.id === currentId}
      onPress={() => presets.load(preset.id)}
    >
      <StarButton testID={`starred-${index}-star`} preset={preset} />
    </SoundRow>
  );

  return (
    <Panel title="Set list" onBack={onBack} onClose={onClose}>
      <ScrollArea>
        {Object.values(KEEP_FIELDS).map((field) => (
          <FieldControl
            key={field.key}
            field={field}
            explained
            value={keeps[field.key]}
            onChange={(value) => preferences.update({ [field.key]: value })}
          />
        ))}
        <Section title="Starred">
          {stars.length ? (
            <Label kind="note" style={styles.note}>
              The top bar steps through these. Drag to reorder.
            </Label>
          ) : (
            <EmptyState
              icon={Star}
              text="No starred presets yet"
              note="Star some for the top bar to step through."
            />
          )}
          <ReorderList
            items={stars.map(presets.get)}
            keyOf={({ id }) => id}
            labelOf={({ name }) => name}
            rowHeight={ROW_HEIGHT}
            renderItem={renderStar}
            onMove={presets.moveStar}
          />
        </Section>
      </ScrollArea>
    </Panel>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: SPACE.xs } });
