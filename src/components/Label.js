import { StyleSheet, Text } from 'react-native';

import { TYPE } from '../constants/theme';

// Panels share a phone's short side with the grid, which bounds how far their text can grow.
const MAX_TEXT_SCALE = 1.3;

/** All text. `kind` is one of the theme's type styles. */
export default function Label({ kind = 'body', style, ...props }) {
  return <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles[kind], style]} {...props} />;
}

const styles = StyleSheet.create(TYPE);
