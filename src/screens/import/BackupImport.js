import ConfirmDialog from '../../components/layout/ConfirmDialog';

const DAY = { day: 'numeric', month: 'long', year: 'numeric' };

export default function BackupImport({ offer: { createdAt, holds, notes }, onAccept, onClose }) {
  const paragraphs = [
    `It holds ${holds ? `${holds} and settings` : 'only settings'}.`,
    'Restoring adds what is missing here. It replaces nothing, and keeps the settings that you have changed.',
    ...notes,
  ];
  return (
    <ConfirmDialog
      title={`Restore the backup of ${new Date(createdAt).toLocaleDateString('en', DAY)}?`}
      text={paragraphs.join('\n')}
      confirmTitle="Restore"
      tone="active"
      onConfirm={onAccept}
      onClose={onClose}
    />
  );
}
