import Ear from 'lucide-react-native/icons/ear';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import Button from '../../../components/controls/Button';
import Label from '../../../components/Label';
import { SPACE } from '../../../constants/theme';
import { useMidi, useStoreValue } from '../../../contexts';

const STAGE_TITLES = { plain: 'Plain note', bent: 'Bent note' };

export default function SetupButtons() {
  const midi = useMidi();
  const { connectedCount, testStage, config } = useStoreValue(midi);
  const common = { disabled: connectedCount === 0, style: styles.button, faceStyle: styles.face };

  return (
    <>
      <View style={styles.row}>
        <Button
          title={STAGE_TITLES[testStage] ?? 'Test bend'}
          icon={Ear}
          tone={testStage ? 'active' : 'plain'}
          testID="midi-test-bend"
          onPress={midi.testBend}
          {...common}
        />
        <Button
          title="Send setup"
          icon={Send}
          testID="midi-send-setup"
          onPress={midi.sendSetup}
          {...common}
        />
      </View>
      <Label kind="note">
        {common.disabled
          ? 'Turn on a destination to test it.'
          : `Test bend plays two notes that should match. If they differ, tap Send setup, or set the bend range to ${config.bendRangeSemis} on the synth itself.`}
      </Label>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingTop: SPACE.sm },
  button: { flex: 1 },
  face: { paddingHorizontal: SPACE.xs },
});
