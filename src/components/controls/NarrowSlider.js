import { StyleSheet, View } from 'react-native';

import { SPACE } from '../../constants/theme';
import { valueText } from '../../utils/fieldDisplay';
import Label from '../Label';
import Slider from './Slider';

/** A slider under its label. Its value opens no keyboard, since this one is used on stage. */
export default function NarrowSlider({ field, value, ...props }) {
  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <Label kind="label" numberOfLines={1} style={styles.name}>
          {field.label}
        </Label>
        <Label kind="value">{valueText(field, value)}</Label>
      </View>
      <Slider field={field} value={value} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginTop: SPACE.xs,
    marginBottom: -6,
  },
  name: { flex: 1 },
});
