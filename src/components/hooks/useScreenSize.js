import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** The room inside the safe area, and what kind of window that is. */
export function useScreenSize() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const width = window.width - insets.left - insets.right;
  const height = window.height - insets.top - insets.bottom;
  return {
    width,
    height,
    insets,
    portrait: height > width,
    tablet: Math.min(width, height) >= 600,
  };
}
