import { StyleSheet } from 'react-native';

import ScrollArea from '../../components/controls/ScrollArea';
import Label from '../../components/Label';
import { COLOR } from '../../constants/theme';

/** What the player should know of a file before saving it. */
export default function Notes({ lines }) {
  if (!lines.length) return null;
  return (
    <ScrollArea contentStyle={styles.lines}>
      {lines.map((line) => (
        <Label key={line} kind="note" style={styles.line}>
          {line}
        </Label>
      ))}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: 0, paddingBottom: 0 },
  line: { color: COLOR.gold, paddingVertical: 2 },
});
