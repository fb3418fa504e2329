import VolumeOff from 'lucide-react-native/icons/volume-off';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import Button from '../components/controls/Button';
import Label from '../components/Label';
import { COLOR, SPACE } from '../constants/theme';

export default function ErrorScreen({ error, onRetry }) {
  return (
    <GestureHandlerRootView style={styles.screen}>
      <VolumeOff size={36} color={COLOR.activeEdge} />
      <Label kind="heading" role="alert">
        Quartal hit a fault
      </Label>
      <Label style={styles.text}>
        All sound has stopped, here and over MIDI. Your presets, waves and recordings are as you
        left them.
      </Label>
      <Button title="Back to the instrument" tone="active" testID="recover" onPress={onRetry} />
      <Label kind="note" selectable numberOfLines={3} style={styles.text}>
        {error.message}
      </Label>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.md,
    padding: SPACE.lg,
  },
  text: { maxWidth: 400, textAlign: 'center' },
});
