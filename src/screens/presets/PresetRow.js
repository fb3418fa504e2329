import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';

import IconButton from '../../components/controls/IconButton';
import { useLibrary, usePatch, useStoreValue } from '../../contexts';
import { summaryOf } from './listRows';
import SoundRow from './SoundRow';
import StarButton from './StarButton';

function PresetRow({ preset, testID, onActions }) {
  const { presets } = useLibrary();
  const current = useStoreValue(usePatch(), ({ presetId }) => presetId === preset.id);
  const details = preset.isFactory
    ? { icon: Lock, iconLabel: 'locked', tag: preset.category, note: preset.hint, noteLines: 2 }
    : { note: summaryOf(preset.params) };

  return (
    <SoundRow
      testID={testID}
      name={preset.name}
      current={current}
      onPress={() => presets.load(preset.id)}
      {...details}
    >
      <StarButton testID={`${testID}-star`} preset={preset} />
      <IconButton
        testID={`${testID}-actions`}
        label={`Actions for ${preset.name}`}
        icon={Ellipsis}
        onPress={() => onActions(preset)}
      />
    </SoundRow>
  );
}

export default memo(PresetRow);
