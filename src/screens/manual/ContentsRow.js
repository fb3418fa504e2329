import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR } from '../../constants/theme';

export default function ContentsRow({ number, title, onPress }) {
  return (
    <Tappable label={title} testID={`chapter-${number}`} onPress={onPress} style={styles.row}>
      <Label kind="value" style={styles.number}>
        {number}
      </Label>
      <Label kind="label" style={styles.title}>
        {title}
      </Label>
      <ChevronRight size={16} color={COLOR.quiet} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: COLOR.darkPadEdge,
  },
  number: { width: 32 },
  title: { flex: 1 },
});
