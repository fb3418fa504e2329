import { StyleSheet } from 'react-native';

import { COLOR } from '../../constants/theme';
import Tappable from './Tappable';

export default function IconButton({
  icon: Icon,
  color = COLOR.quiet,
  filled = false,
  style,
  ...props
}) {
  return (
    <Tappable style={[styles.button, style]} {...props}>
      <Icon size={18} color={color} fill={filled ? color : 'none'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
