import ConfirmDialog from '../../components/layout/ConfirmDialog';
import { useLibrary, useStoreValue } from '../../contexts';
import { countOf } from '../../utils/counts';

export default function DeleteWaveDialog({ wave, onClose }) {
  const { presets, waves } = useLibrary();
  const playsIt = ({ params }) => params.wave === 'custom' && params.customWaveId === wave.id;
  const users = useStoreValue(presets, ({ user }) => user.filter(playsIt).length);
  const effect = users
    ? `${countOf(users, 'preset')} will play saw in its place.`
    : 'No saved preset plays it.';

  return (
    <ConfirmDialog
      title={`Delete “${wave.name}”?`}
      text={`${effect} This cannot be undone.`}
      onConfirm={() => waves.remove(wave.id)}
      onClose={onClose}
    />
  );
}
