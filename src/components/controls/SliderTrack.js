import Slider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { COLOR, TOUCH_SIZE } from '../../constants/theme';

/** The phone's own slider, from 0 to 1. Its parent speaks to screen readers in real units. */
export default function SliderTrack({ position, onSlide }) {
  return (
    <Slider
      value={position}
      onValueChange={onSlide}
      tapToSeek
      minimumTrackTintColor={COLOR.teal}
      maximumTrackTintColor={COLOR.track}
      thumbTintColor={COLOR.teal}
      importantForAccessibility="no-hide-descendants"
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
