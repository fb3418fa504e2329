import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../constants/theme';
import PadLabel from './PadLabel';
import { padFace } from './padMetrics';

const LIT = [COLOR.padTop, COLOR.padBottom];
const INK = { root: COLOR.gold, light: COLOR.text, dark: COLOR.quiet };

/** The pads at rest. Playing never renders them: the lights are a layer above. */
function Pads({ pads, metrics }) {
  function draw(pad, row, column) {
    const key = `${row}:${column}`;
    const style = [styles.pad, styles[pad.tone], padFace(metrics, row, column)];
    const label = <PadLabel pad={pad} metrics={metrics} color={INK[pad.tone]} />;
    return pad.tone === 'dark' ? (
      <View key={key} style={style}>
        {label}
      </View>
    ) : (
      <LinearGradient key={key} colors={LIT} style={style}>
        {label}
      </LinearGradient>
    );
  }

  return (
    <View testID="pads" aria-hidden style={styles.layer}>
      {pads.flatMap((line, row) => line.map((pad, column) => draw(pad, row, column)))}
    </View>
  );
}

export default memo(Pads);

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  pad: { alignItems: 'center', justifyContent: 'center', borderWidth: 1 },
  root: { borderColor: COLOR.goldEdge },
  light: { borderColor: COLOR.padEdge },
  dark: { borderColor: COLOR.darkPadEdge, backgroundColor: COLOR.darkPad },
});
