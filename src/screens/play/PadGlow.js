import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../constants/theme';
import PadLabel from './PadLabel';
import { padFace } from './padMetrics';

const FILL = [COLOR.glow, COLOR.active];

function PadGlow({ pad, row, column, latched, metrics }) {
  return (
    <View
      testID={latched ? 'latched-pad' : 'lit-pad'}
      style={[styles.halo, padFace(metrics, row, column)]}
    >
      <LinearGradient
        colors={FILL}
        style={[styles.face, latched && styles.latched, { borderRadius: metrics.radius }]}
      >
        <PadLabel pad={pad} metrics={metrics} color={COLOR.bright} />
      </LinearGradient>
    </View>
  );
}

export default memo(PadGlow);

const styles = StyleSheet.create({
  halo: { boxShadow: `0 0 16px ${COLOR.glow}` },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: COLOR.activeEdge,
  },
  latched: { borderWidth: 2, borderColor: COLOR.teal },
});
