import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import Label from '../../components/Label';
import PercentBar from '../../components/plots/PercentBar';
import { COLOR, SPACE } from '../../constants/theme';
import { useRecordings, useStoreValue } from '../../contexts';

/** The export that is under way, if there is one. */
export default function ExportProgress() {
  const recordings = useRecordings();
  const exporting = useStoreValue(recordings, (state) => state.exporting);
  if (!exporting) return null;
  const { format, percent } = exporting;
  const title = `Exporting ${format.toUpperCase()}`;

  return (
    <View style={styles.footer}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        testID="export-progress"
        style={styles.progress}
      >
        <View style={styles.words}>
          <Label kind="label">{title}</Label>
          <Label kind="value">{`${percent}%`}</Label>
        </View>
        <PercentBar percent={percent} />
      </View>
      <Button title="Cancel" testID="cancel-export" onPress={recordings.cancelExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderTopColor: COLOR.panelEdge,
  },
  progress: { flex: 1, gap: SPACE.xs },
  words: { flexDirection: 'row', justifyContent: 'space-between' },
});
