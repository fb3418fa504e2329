import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../constants/theme';

const HEIGHT = 6;

export default function PercentBar({ percent, color = COLOR.teal, style }) {
  return (
    <View style={[styles.track, style]}>
      <View
        style={[styles.fill, { width: `${Math.min(percent, 100)}%`, backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: HEIGHT / 2, overflow: 'hidden', backgroundColor: COLOR.track },
  fill: { height: HEIGHT },
});
