import Star from 'lucide-react-native/icons/star';

import IconButton from '../../components/controls/IconButton';
import { COLOR } from '../../constants/theme';
import { useLibrary, useStoreValue } from '../../contexts';

export default function StarButton({ preset, testID }) {
  const { presets } = useLibrary();
  const starred = useStoreValue(presets, ({ stars }) => stars.includes(preset.id));
  return (
    <IconButton
      testID={testID}
      role="checkbox"
      aria-checked={starred}
      label={`Star ${preset.name}`}
      icon={Star}
      filled={starred}
      color={starred ? COLOR.gold : COLOR.quiet}
      onPress={() => presets.toggleStar(preset.id)}
    />
  );
}
