import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../constants/theme';
import { padFace } from './padMetrics';

/** Outlines every pad that plays `step`. */
function NoteEchoes({ step, pads, metrics }) {
  return pads.map((line, row) => {
    const column = line.findIndex((pad) => pad.step === step);
    return (
      column >= 0 && (
        <View key={row} testID="echo" style={[styles.echo, padFace(metrics, row, column)]} />
      )
    );
  });
}

export default memo(NoteEchoes);

const styles = StyleSheet.create({
  echo: {
    borderWidth: 1,
    borderColor: COLOR.activeEdge,
    boxShadow: `inset 0 0 10px ${COLOR.glow}`,
  },
});
