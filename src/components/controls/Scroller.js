import { ScrollView } from 'react-native-gesture-handler';

/** The phone's own scroll view, as gesture-handler wraps it so that it yields to a drag inside. */
export default function Scroller(props) {
  return (
    <ScrollView
      indicatorStyle="white"
      keyboardShouldPersistTaps="always"
      keyboardDismissMode="on-drag"
      {...props}
    />
  );
}
