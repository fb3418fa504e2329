import CircleDot from 'lucide-react-native/icons/circle-dot';
import { useCallback, useEffect, useRef, useState } from 'react';

import WindowedList from '../../components/controls/WindowedList';
import ConfirmDialog from '../../components/layout/ConfirmDialog';
import EmptyState from '../../components/layout/EmptyState';
import NameDialog from '../../components/layout/NameDialog';
import Panel from '../../components/layout/Panel';
import { MAX_RECORDING_SECONDS } from '../../constants/takes';
import { useRecordings, useStoreValue } from '../../contexts';
import ExportProgress from './ExportProgress';
import RecordingRow, { rowHeight } from './RecordingRow';

const keyOf = (item) => item.id;

export default function RecordingsPanel({ onClose }) {
  const recordings = useRecordings();
  const items = useStoreValue(recordings, (state) => state.items);
  const list = useRef(null);
  const [chosenId, setChosenId] = useState(null);
  const [renaming, setRenaming] = useState(null);
  const [deleting, setDeleting] = useState(null);

  useEffect(
    () =>
      recordings.onStopped(({ id }) => {
        setChosenId(id);
        list.current?.scrollToIndex(0);
      }),
    [recordings]
  );

  const openId = (items.find(({ id }) => id === chosenId) ?? items[0])?.id;
  const heightOf = useCallback((item) => rowHeight(item, item.id === openId), [openId]);

  return (
    <Panel title="Recordings" testID="recordings" onClose={onClose}>
      {items.length === 0 ? (
        <EmptyState
          icon={CircleDot}
          text="No recordings yet"
          note={`Press the red dot in the top bar, play for up to ${MAX_RECORDING_SECONDS / 60} minutes, and press it again.`}
        />
      ) : (
        <WindowedList
          ref={list}
          items={items}
          keyOf={keyOf}
          heightOf={heightOf}
          renderItem={(item, index) => (
            <RecordingRow
              item={item}
              testID={`recording-${index}`}
              open={item.id === openId}
              onOpen={() => setChosenId(item.id)}
              onRename={() => setRenaming(item)}
              onDelete={() => setDeleting(item)}
            />
          )}
        />
      )}
      <ExportProgress />
      {renaming && (
        <NameDialog
          title="Rename recording"
          initialValue={renaming.name}
          confirmTitle="Rename"
          onSubmit={(name) => recordings.rename(renaming.id, name)}
          onClose={() => setRenaming(null)}
        />
      )}
      {deleting && (
        <ConfirmDialog
          title="Delete recording"
          text={`“${deleting.name}” will be gone for good. Files that you exported stay.`}
          onConfirm={() => recordings.remove(deleting.id)}
          onClose={() => setDeleting(null)}
        />
      )}
    </Panel>
  );
}
