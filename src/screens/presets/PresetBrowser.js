import { useState } from 'react';

import BackupPage from './BackupPage';
import PresetsPage from './PresetsPage';
import SetListPage from './SetListPage';

export default function PresetBrowser({ onClose, onOpenRecordings }) {
  const [page, setPage] = useState('presets');
  const inner = { onBack: () => setPage('presets'), onClose };

  if (page === 'set') return <SetListPage {...inner} />;
  if (page === 'backup') return <BackupPage {...inner} />;
  return <PresetsPage onOpenPage={setPage} onOpenRecordings={onOpenRecordings} onClose={onClose} />;
}
