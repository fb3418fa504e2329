import { StyleSheet, View } from 'react-native';

import { COLOR, RADIUS } from '../../constants/theme';
import Label from '../Label';
import Tappable from './Tappable';

/**
 * `tone` is `plain`, `active` or `danger`. `label` is the accessible name, where the title alone
 * does not say enough. `children` go before the title.
 */
export default function Button({
  title,
  label = title,
  icon: Icon,
  tone = 'plain',
  style,
  faceStyle,
  titleStyle,
  children,
  ...props
}) {
  const color = tone === 'plain' ? COLOR.text : COLOR.bright;
  return (
    <Tappable label={label} style={[styles.target, style]} {...props}>
      {(pressed) => (
        <View style={[styles.face, styles[tone], faceStyle, pressed && styles.pressed]}>
          {Icon && <Icon size={16} color={color} />}
          {children}
          {title !== undefined && (
            <Label kind="button" numberOfLines={2} style={[styles.title, { color }, titleStyle]}>
              {title}
            </Label>
          )}
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', paddingVertical: 3 },
  face: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 12,
    borderRadius: RADIUS.md,
    borderWidth: 1,
  },
  plain: { backgroundColor: COLOR.button, borderColor: COLOR.buttonEdge },
  active: { backgroundColor: COLOR.active, borderColor: COLOR.activeEdge },
  danger: { backgroundColor: COLOR.dangerFill, borderColor: COLOR.danger },
  pressed: { backgroundColor: COLOR.pressed },
  title: { flexShrink: 1, textAlign: 'center' },
});
