import Archive from 'lucide-react-native/icons/archive';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileInput from 'lucide-react-native/icons/file-input';
import Search from 'lucide-react-native/icons/search';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import TextField from '../../components/controls/TextField';
import Panel from '../../components/layout/Panel';
import { COLOR, SPACE } from '../../constants/theme';
import { useExchange, useLibrary, usePatch, useStoreValue } from '../../contexts';
import FooterButton from './FooterButton';
import PresetActions from './PresetActions';
import PresetList from './PresetList';
import SaveDialog from './SaveDialog';

export default function PresetsPage({ onOpenPage, onOpenRecordings, onClose }) {
  const exchange = useExchange();
  const dirty = useStoreValue(usePatch(), (state) => state.dirty);
  const addCount = useStoreValue(useLibrary().presets, (state) => state.addCount);
  const [search, setSearch] = useState(null);
  const [saving, setSaving] = useState(false);
  const [chosen, setChosen] = useState(null);
  // A new preset ends the search and takes the list back to its top, where the preset appears.
  const query = search?.addCount === addCount ? search.text : '';

  const links = [
    { testID: 'open-set-list', title: 'Set list', icon: Star, onPress: () => onOpenPage('set') },
    { testID: 'import-file', title: 'Import', icon: FileInput, onPress: exchange.pickFile },
    { testID: 'open-backup', title: 'Backup', icon: Archive, onPress: () => onOpenPage('backup') },
    { testID: 'open-recordings', title: 'Recordings', icon: AudioLines, onPress: onOpenRecordings },
  ];

  const header = (
    <View style={styles.header}>
      <TextField
        key={addCount}
        testID="preset-search"
        label="Search presets"
        placeholder="Search"
        icon={Search}
        clearable
        autoCapitalize="none"
        enterKeyHint="search"
        onChangeText={(text) => setSearch({ text, addCount })}
        style={styles.search}
      />
      <Button
        testID="save-preset"
        title="Save"
        tone={dirty ? 'active' : 'plain'}
        onPress={() => setSaving(true)}
      />
    </View>
  );

  return (
    <Panel label="Presets" testID="preset-browser" actions={header} onClose={onClose}>
      <PresetList key={`${addCount} ${query}`} query={query} onActions={setChosen} />
      <View style={styles.footer}>
        {links.map((link) => (
          <FooterButton key={link.testID} {...link} />
        ))}
      </View>
      {saving && <SaveDialog onClose={() => setSaving(false)} />}
      {chosen && <PresetActions preset={chosen} onClose={() => setChosen(null)} />}
    </Panel>
  );
}

const styles = StyleSheet.create({
  header: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACE.sm,
    marginLeft: -SPACE.sm,
    paddingVertical: 6,
  },
  search: { flex: 1 },
  footer: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: COLOR.panelEdge,
    backgroundColor: COLOR.stageBottom,
  },
});
