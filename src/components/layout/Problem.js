import { StyleSheet, View } from 'react-native';

import { COLOR } from '../../constants/theme';
import Label from '../Label';

/** An error's message, and its detail where it has one. */
export default function Problem({ error }) {
  if (!error) return null;
  return (
    <View role="alert">
      <Label kind="label" style={styles.message}>
        {error.message}
      </Label>
      {error.detail ? <Label kind="note">{error.detail}</Label> : null}
    </View>
  );
}

const styles = StyleSheet.create({ message: { color: COLOR.danger } });
