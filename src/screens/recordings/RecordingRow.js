import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import KeyboardMusic from 'lucide-react-native/icons/keyboard-music';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/controls/Button';
import IconButton from '../../components/controls/IconButton';
import Tappable from '../../components/controls/Tappable';
import Label from '../../components/Label';
import { COLOR, RADIUS, SPACE } from '../../constants/theme';
import { useAudio, useRecordings, useStoreValue } from '../../contexts';
import { formatDuration } from '../../utils/duration';

const HEAD_HEIGHT = 52;
const LINE_HEIGHT = 48;

const EXPORTS = [
  { format: 'wav', title: 'WAV', icon: AudioWaveform },
  { format: 'midi', title: 'MIDI', icon: KeyboardMusic },
];

const DATE_STYLE = { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' };

export const rowHeight = (item, open) =>
  HEAD_HEIGHT + SPACE.xs + (open ? LINE_HEIGHT * (item.unsaved ? 2 : 1) + SPACE.xs : 0);

/** One recording. The open one shows what can be done with it. */
export default function RecordingRow({ item, testID, open, onOpen, onRename, onDelete }) {
  const { id, name } = item;
  const audio = useAudio();
  const recordings = useRecordings();
  const isRecording = useStoreValue(recordings, (state) => state.recording);
  const isExporting = useStoreValue(recordings, (state) => state.exporting !== null);
  const played = useStoreValue(recordings, ({ playing }) =>
    playing?.id === id ? playing.seconds : null
  );
  const isPlaying = played !== null;
  const length = formatDuration(Math.max(1, item.seconds));
  const date = new Date(item.createdAt).toLocaleString(undefined, DATE_STYLE);
  const summary = `${length} · ${item.unsaved ? 'Not saved' : date}`;

  function play() {
    audio.wake();
    recordings.play(id);
  }

  return (
    <View style={[styles.card, open && styles.open]}>
      <View style={styles.head}>
        <IconButton
          icon={isPlaying ? Square : Play}
          color={COLOR.teal}
          filled
          label={`${isPlaying ? 'Stop' : 'Play'} ${name}`}
          testID={`${testID}-play`}
          disabled={isRecording}
          onPress={isPlaying ? recordings.stopPlayback : play}
        />
        <Tappable
          label={`${name}, ${summary}`}
          aria-expanded={open}
          testID={testID}
          onPress={onOpen}
          style={styles.words}
        >
          <Label kind="label" numberOfLines={1}>
            {name}
          </Label>
          {isPlaying ? (
            <Label kind="value">{`${formatDuration(played)} / ${length}`}</Label>
          ) : (
            <Label kind="note" numberOfLines={1} style={item.unsaved && styles.unsaved}>
              {summary}
            </Label>
          )}
        </Tappable>
        {open && (
          <>
            <IconButton
              icon={Pencil}
              label={`Rename ${name}`}
              testID="rename-recording"
              onPress={onRename}
            />
            <IconButton
              icon={Trash}
              label={`Delete ${name}`}
              testID="delete-recording"
              onPress={onDelete}
            />
          </>
        )}
      </View>
      {open && (
        <View style={styles.line}>
          {EXPORTS.map(({ format, title, icon }) => (
            <Button
              key={format}
              title={`Export ${title}`}
              icon={icon}
              testID={`export-${format}`}
              disabled={isExporting}
              onPress={() => recordings.exportAs(id, format)}
              style={styles.wide}
              faceStyle={styles.face}
            />
          ))}
        </View>
      )}
      {open && item.unsaved && (
        <View style={styles.line}>
          <Button
            title="Try saving again"
            tone="active"
            testID="save-recording"
            onPress={() => recordings.saveAgain(id)}
            style={styles.wide}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    marginBottom: SPACE.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: COLOR.darkPadEdge,
  },
  open: { backgroundColor: COLOR.glass, borderColor: COLOR.glassEdge },
  head: { height: HEAD_HEIGHT - 2, flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1, justifyContent: 'center' },
  unsaved: { color: COLOR.danger },
  line: {
    height: LINE_HEIGHT,
    flexDirection: 'row',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
  },
  wide: { flex: 1 },
  face: { paddingHorizontal: SPACE.xs },
});
