import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

import IconButton from '../../components/controls/IconButton';
import { PARAMETERS } from '../../constants/parameters';
import { useLibrary, usePatch, useStoreValue } from '../../contexts';
import SoundRow from './SoundRow';
import StarButton from './StarButton';

const choiceLabel = (params, key) =>
  PARAMETERS[key].options.find(({ value }) => value === params[key]).label;

/** Stands in for the hint that a player's own preset lacks. */
const summaryOf = (params) =>
  `${choiceLabel(params, 'wave')} · ${choiceLabel(params, 'polyMode')} · ${params.temperament} steps`;

function PresetRow({ preset, testID, onActions }) {
  const { presets } = useLibrary();
  const current = useStoreValue(usePatch(), ({ presetId }) => presetId === preset.id);
  const noteLines = useWindowDimensions().fontScale > 1.1 ? 1 : 2;
  const details = preset.isFactory
    ? { icon: Lock, iconLabel: 'locked', tag: preset.category, note: preset.hint, noteLines }
    : { note: summaryOf(preset.params) };

  // After a search the keyboard would cover the grid, or take the keys that play it.
  function load() {
    Keyboard.dismiss();
    presets.load(preset.id);
  }

  return (
    <SoundRow testID={testID} name={preset.name} current={current} onPress={load} {...details}>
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
