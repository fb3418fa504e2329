import { StyleSheet } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR } from '../../constants/theme';

export default function FooterButton({ title, icon: Icon, ...props }) {
  return (
    <Tappable label={title} style={styles.button} {...props}>
      <Icon size={16} color={COLOR.activeEdge} />
      <Label kind="note" numberOfLines={1}>
        {title}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
});
