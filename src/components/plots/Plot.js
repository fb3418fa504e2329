import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { COLOR, RADIUS } from '../../constants/theme';
import { useMeasuredSize } from '../hooks/useMeasuredSize';

const MARGIN = 6;

/** A line through evenly spaced `levels`, each from 0 at the bottom to 1 at the top. */
export default function Plot({ levels, label, height = 56, filled = false, style, testID }) {
  const [{ width }, onLayout] = useMeasuredSize();
  const line = levels
    .map((level, index) => {
      const x = (index / (levels.length - 1)) * width;
      const y = MARGIN + (1 - level) * (height - 2 * MARGIN);
      return `${index ? 'L' : 'M'}${x.toFixed(1)} ${y.toFixed(1)}`;
    })
    .join('');

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      testID={testID}
      onLayout={onLayout}
      style={[styles.well, { height }, style]}
    >
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        {filled && <Path d={`${line}V${height}H0Z`} fill={COLOR.active} fillOpacity={0.25} />}
        <Path
          d={line}
          fill="none"
          stroke={COLOR.activeEdge}
          strokeWidth={1.75}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  well: { overflow: 'hidden', borderRadius: RADIUS.sm, backgroundColor: COLOR.well },
});
