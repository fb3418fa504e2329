import { StyleSheet } from 'react-native';

import Button from '../controls/Button';

/** A button for a panel's header: a slim face in a full-sized target. */
export default function HeaderButton(props) {
  return <Button faceStyle={styles.face} {...props} />;
}

const styles = StyleSheet.create({ face: { minHeight: 30 } });
