import Cable from 'lucide-react-native/icons/cable';
import Lock from 'lucide-react-native/icons/lock';
import Search from 'lucide-react-native/icons/search';
import Unplug from 'lucide-react-native/icons/unplug';
import { Platform } from 'react-native';

import Button from '../../../components/controls/Button';
import EmptyState from '../../../components/layout/EmptyState';

const BY_ACCESS = {
  closed: {
    icon: Search,
    text: 'Looking for MIDI destinations',
    note: 'Allow MIDI if you are asked.',
  },
  open: {
    icon: Cable,
    text: 'No MIDI destinations found; connect a device or open a synth app',
    retry: 'Look again',
  },
  refused: {
    icon: Lock,
    text: 'This browser refused access to MIDI',
    note: 'Allow MIDI devices in the settings for this site.',
    retry: 'Ask again',
  },
  unsupported: {
    icon: Unplug,
    ...Platform.select({
      web: {
        text: 'Web MIDI is not available in this browser',
        note: 'It needs an https address and a browser such as Chrome or Edge. On an iPhone or iPad, use the Quartal app.',
      },
      default: { text: 'MIDI is not available on this device' },
    }),
  },
};

/** Says why the list is empty, and what to do about it. */
export default function NoDestinations({ status, onRetry }) {
  const { retry, ...words } = BY_ACCESS[status];
  return (
    <EmptyState {...words}>
      {retry && <Button title={retry} testID="midi-retry" onPress={onRetry} />}
    </EmptyState>
  );
}
