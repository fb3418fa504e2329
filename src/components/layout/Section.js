import { StyleSheet, View } from 'react-native';

import { COLOR, SPACE } from '../../constants/theme';
import Label from '../Label';

/** A titled group. A page's first group goes without one, under the panel's own title. */
export default function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Label kind="title" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm, borderTopWidth: 1, borderTopColor: COLOR.darkPadEdge },
  title: { paddingTop: SPACE.md, paddingBottom: SPACE.sm },
});
