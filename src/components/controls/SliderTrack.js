import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR, TOUCH_SIZE } from '../../constants/theme';

const HAIR = 0.0001;

/** The phone's own slider, from 0 to 1. Its parent speaks to screen readers in real units. */
export default function SliderTrack({ position, onSlide }) {
  // The native thumb stays under the last touch until `value` changes, even after a reset. Moving
  // the value by a hair at each lift puts the thumb back where the parameter is.
  const [nudged, setNudged] = useState(false);
  return (
    <Slider
      value={nudged ? Math.abs(position - HAIR) : position}
      onSlidingComplete={() => setNudged((was) => !was)}
      onValueChange={onSlide}
      tapToSeek
      minimumTrackTintColor={COLOR.teal}
      maximumTrackTintColor={COLOR.track}
      thumbTintColor={COLOR.teal}
      importantForAccessibility="no-hide-descendants"
      // `style` sizes only a wrapper. Android's own view would stay as thin as its thumb.
      minHeight={TOUCH_SIZE}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
