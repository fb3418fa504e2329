import ConfirmDialog from '../../components/layout/ConfirmDialog';

const DAY = { day: 'numeric', month: 'long', year: 'numeric' };

export default function BackupImport({ offer: { createdAt, holds }, onAccept, onClose }) {
  const day = new Date(createdAt).toLocaleDateString(undefined, DAY);
  return (
    <ConfirmDialog
      title={`Restore the backup of ${day}?`}
      text={`It holds ${holds ? `${holds} and your settings` : 'only settings'}. Restoring adds what is missing here. It replaces nothing, and keeps the settings that you have changed.`}
      confirmTitle="Restore"
      tone="active"
      onConfirm={onAccept}
      onClose={onClose}
    />
  );
}
