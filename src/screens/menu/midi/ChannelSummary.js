import { StyleSheet } from 'react-native';

import Label from '../../../components/Label';
import { COLOR, SPACE } from '../../../constants/theme';
import { useMidi, useStoreValue } from '../../../contexts';
import { describeChannels } from '../../../services/midi/channels';

export default function ChannelSummary() {
  const text = useStoreValue(useMidi(), ({ config }) => describeChannels(config));
  return (
    <Label kind="note" testID="midi-channels" aria-live="polite" style={styles.text}>
      {text}
    </Label>
  );
}

const styles = StyleSheet.create({ text: { color: COLOR.teal, paddingBottom: SPACE.xs } });
