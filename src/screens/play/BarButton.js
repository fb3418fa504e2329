import { StyleSheet } from 'react-native';

import Button from '../../components/controls/Button';

/** The part of a top-bar target that lies above its face. None lies below, where the pads begin. */
export const BAR_HEADROOM = 6;

export default function BarButton(props) {
  return <Button style={styles.target} faceStyle={styles.face} {...props} />;
}

const styles = StyleSheet.create({
  target: { paddingTop: BAR_HEADROOM, paddingBottom: 0 },
  face: { paddingHorizontal: 10 },
});
