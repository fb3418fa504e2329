import History from 'lucide-react-native/icons/history';
import { StyleSheet } from 'react-native';

import Button from '../../components/controls/Button';
import { useLibrary, useStoreValue } from '../../contexts';

/** It shares a heading's row, so that its arrival moves no preset from under a finger. */
export default function LastUnsavedButton() {
  const { presets } = useLibrary();
  const sound = useStoreValue(presets, (state) => state.lastUnsaved);
  if (!sound) return null;
  return (
    <Button
      testID="last-unsaved"
      title="Last unsaved sound"
      label={sound.presetId ? `Last unsaved sound: your edits to ${sound.name}` : undefined}
      icon={History}
      onPress={presets.loadLastUnsaved}
      style={styles.button}
      faceStyle={styles.face}
      titleStyle={styles.title}
    />
  );
}

const styles = StyleSheet.create({
  button: { flexShrink: 1 },
  face: { minHeight: 30, paddingHorizontal: 10 },
  title: { textTransform: 'none', letterSpacing: 0 },
});
