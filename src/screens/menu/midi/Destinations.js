import { StyleSheet, View } from 'react-native';

import Toggle from '../../../components/controls/Toggle';
import Label from '../../../components/Label';
import { COLOR, RADIUS, SPACE } from '../../../constants/theme';
import { useMidi, useStoreValue } from '../../../contexts';
import NoDestinations from './NoDestinations';

const KIND_NAMES = {
  hardware: 'Hardware',
  network: 'Network',
  virtual: 'Virtual',
  bluetooth: 'Bluetooth',
};

export default function Destinations() {
  const midi = useMidi();
  const { destinations, access } = useStoreValue(midi);

  return (
    <View style={styles.group}>
      {destinations.length > 0 && (
        <Label kind="note">Turn on each synth that you want to play.</Label>
      )}
      <View style={styles.well}>
        {destinations.length === 0 && <NoDestinations status={access.status} onRetry={midi.open} />}
        {destinations.map(({ id, name, kind, enabled }, index) => (
          <Toggle
            key={id}
            testID={`midi-destination-${index}`}
            label={name}
            note={KIND_NAMES[kind]}
            value={enabled}
            onChange={(isOn) => midi.setDestination(id, isOn)}
            style={[styles.row, index > 0 && styles.ruled]}
          />
        ))}
      </View>
      {access.networkRefused && (
        <Label kind="note">
          For network MIDI, turn on Local Network on Quartal’s page in Settings.
        </Label>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.sm, paddingBottom: SPACE.xs },
  well: { borderRadius: RADIUS.md, backgroundColor: COLOR.well },
  row: { paddingHorizontal: 12, paddingVertical: SPACE.sm },
  ruled: { borderTopWidth: 1, borderTopColor: COLOR.darkPadEdge },
});
