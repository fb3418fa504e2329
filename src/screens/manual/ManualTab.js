import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import ScrollArea from '../../components/controls/ScrollArea';
import Label from '../../components/Label';
import { SPACE } from '../../constants/theme';
import About from './About';
import { CHAPTERS } from './chapters';
import ContentsRow from './ContentsRow';
import ManualBlock from './ManualBlock';

const TITLES = [...CHAPTERS.map(({ title }) => title), 'About and licences'];

export default function ManualTab() {
  const [open, setOpen] = useState(null);
  const link = (index) => (
    <ContentsRow
      key={index}
      number={index + 1}
      title={TITLES[index]}
      onPress={() => setOpen(index)}
    />
  );

  if (open === null) {
    return (
      <ScrollArea testID="manual-contents">
        <Label kind="heading" role="heading" aria-level={2}>
          Contents
        </Label>
        {TITLES.map((title, index) => link(index))}
      </ScrollArea>
    );
  }

  const back = (testID) => (
    <Button title="Contents" icon={ChevronLeft} testID={testID} onPress={() => setOpen(null)} />
  );
  return (
    <ScrollArea key={open} testID="manual-chapter" contentStyle={styles.page}>
      <View style={styles.top}>
        <Label kind="heading" role="heading" aria-level={2} style={styles.title}>
          {TITLES[open]}
        </Label>
        {back('open-contents')}
      </View>
      {CHAPTERS[open]?.blocks.map((block, index) => <ManualBlock key={index} block={block} />) ?? (
        <About />
      )}
      {open + 1 < TITLES.length && link(open + 1)}
      {back()}
    </ScrollArea>
  );
}

const styles = StyleSheet.create({
  page: { gap: SPACE.sm },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  title: { flex: 1 },
});
