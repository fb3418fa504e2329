import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { rangeText, readTyped, typedText, valueText } from '../../utils/fieldDisplay';
import Label from '../Label';
import NameDialog from '../layout/NameDialog';
import Slider from './Slider';
import Tappable from './Tappable';

// The number pad has no minus sign and no letters.
const keypadFor = (field) => (field.min < 0 || field.unit === 'note' ? 'text' : 'decimal');

const titleFor = ({ label, unit }) => (unit && unit !== 'note' ? `${label} (${unit})` : label);

/** A label, a slider and the value, which can be tapped to type one. */
export default function NumberControl({ field, value, onChange, narrow, testID }) {
  const [typing, setTyping] = useState(false);
  const text = valueText(field, value);
  const name = (
    <Label kind="label" numberOfLines={2} style={narrow ? styles.nameAbove : styles.name}>
      {field.label}
    </Label>
  );
  const slider = (
    <Slider
      field={field}
      value={value}
      onChange={onChange}
      testID={testID}
      style={narrow ? styles.below : styles.beside}
    />
  );
  const readout = (
    <Tappable
      label={`${field.label}, ${text}. Type a value`}
      testID={`value-${field.key}`}
      onPress={() => setTyping(true)}
      style={narrow ? styles.heading : styles.readout}
    >
      {narrow && name}
      <Label kind="value" numberOfLines={1}>
        {text}
      </Label>
    </Tappable>
  );

  return (
    <View style={!narrow && styles.row}>
      {narrow ? readout : name}
      {slider}
      {!narrow && readout}
      {typing && (
        <NameDialog
          title={titleFor(field)}
          label={rangeText(field)}
          initialValue={typedText(field, value)}
          inputMode={keypadFor(field)}
          confirmTitle="Set"
          onSubmit={(typed) => onChange(readTyped(field, typed))}
          onClose={() => setTyping(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { width: 88 },
  beside: { flex: 1 },
  readout: { width: 80, alignItems: 'flex-end', justifyContent: 'center' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  nameAbove: { flex: 1 },
  below: { marginTop: -14 },
});
