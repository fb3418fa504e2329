import { StyleSheet, Text, View } from 'react-native';

import Label from '../../components/Label';
import { COLOR, FONT, SPACE } from '../../constants/theme';

const styled = (spans) =>
  spans.map(({ type, text }, index) => (
    <Text key={index} style={styles[type]}>
      {text}
    </Text>
  ));

/** A heading, paragraph, list or table. A table's row is a term, its figures and its meaning. */
export default function ManualBlock({ block }) {
  if (block.type === 'heading') {
    return (
      <Label kind="title" role="heading" aria-level={block.depth} style={styles.heading}>
        {block.text}
      </Label>
    );
  }
  if (block.type === 'paragraph') return <Label>{styled(block.spans)}</Label>;
  if (block.type === 'list') {
    return block.items.map((spans, index) => (
      <View key={index} style={styles.item}>
        <Label style={styles.marker}>{block.ordered ? `${index + 1}.` : '•'}</Label>
        <Label style={styles.rest}>{styled(spans)}</Label>
      </View>
    ));
  }
  return block.rows.map(([term, ...cells], index) => (
    <View key={index}>
      <View style={styles.term}>
        <Label kind="label">{styled(term)}</Label>
        {cells.slice(0, -1).map((figures, column) => (
          <Label key={column} kind="note" style={styles.figures}>
            {styled(figures)}
          </Label>
        ))}
      </View>
      <Label style={styles.meaning}>{styled(cells[cells.length - 1])}</Label>
    </View>
  ));
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACE.sm },
  strong: { fontFamily: FONT.strong, color: COLOR.activeEdge },
  codespan: { color: COLOR.teal },
  item: { flexDirection: 'row' },
  marker: { width: 20, color: COLOR.teal },
  rest: { flex: 1 },
  term: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACE.sm },
  figures: { flexShrink: 1, color: COLOR.teal },
  meaning: { color: COLOR.quiet },
});
