import { StyleSheet, View } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR, RADIUS } from '../../constants/theme';

/** One wave in a list of which one is chosen. */
export default function WaveChoice({ name, note, chosen, ...props }) {
  return (
    <Tappable role="radio" aria-checked={chosen} label={name} style={styles.target} {...props}>
      <View style={[styles.face, chosen && styles.chosen]}>
        <Label kind="label" numberOfLines={1}>
          {name}
        </Label>
        {note ? (
          <Label kind="note" numberOfLines={1} style={chosen && styles.chosenNote}>
            {note}
          </Label>
        ) : null}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, paddingVertical: 2 },
  face: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: COLOR.buttonEdge,
    backgroundColor: COLOR.button,
  },
  chosen: { borderColor: COLOR.activeEdge, backgroundColor: COLOR.active },
  chosenNote: { color: COLOR.text },
});
