import { useIsFocused } from '@react-navigation/native';

/** A hidden tab is unmounted, so that it costs the touch thread nothing. */
export default function WhileFocused({ children }) {
  return useIsFocused() ? children : null;
}
