import {
  MAX_RECORDING_BYTES,
  MAX_RECORDING_SECONDS,
  RECORDING_SAMPLE_RATE,
} from '../../constants/takes';
import { changedValues } from '../../utils/changes';
import { waveToText } from '../../utils/waveText';
import { ringSeconds } from './ringTime';
import { EVENTS_PER_LINE, headLine, toLine } from './takeLog';

const CHECKPOINT_MS = 2000;

// To a ten-thousandth of a pad, and downward, so that no touch moves to the next pad or row.
const trim = (pads) => Math.floor(pads * 1e4 + 1e-9) / 1e4;

const textOf = (waveform) => waveform && waveToText(waveform);

/**
 * Writes down all input and every change of the patch, starting from the present state. Every
 * few seconds `onCheckpoint({ text, seconds })` gets the new part of the log; `stop` gives the rest.
 */
export function startRecorder({ instrument, patch, clock, onCheckpoint, onLimit }) {
  const startMs = clock.now();
  const start = patch.getState();
  const events = instrument.snapshot().map((event) => ({ t: 0, ...event }));
  let text = headLine({
    sampleRate: RECORDING_SAMPLE_RATE,
    params: start.params,
    waveform: textOf(start.waveform),
  });
  let byteCount = 0;
  let lastSeconds = 0;

  // A suspended app's timers run late, which must not lengthen the take.
  const elapsed = () => Math.min(MAX_RECORDING_SECONDS, Math.round(clock.now() - startMs) / 1000);

  function closeLine() {
    const line = toLine(events.splice(0));
    text += line;
    byteCount += line.length;
  }

  function add(event) {
    lastSeconds = event.t;
    if (events.push(event) < EVENTS_PER_LINE) return;
    closeLine();
    if (byteCount > MAX_RECORDING_BYTES) onLimit('size');
  }

  function drain(seconds) {
    if (events.length > 0) closeLine();
    const part = { text, seconds };
    text = '';
    return part;
  }

  function checkpoint() {
    cancelCheckpoint = clock.after(CHECKPOINT_MS, checkpoint);
    onCheckpoint(drain(elapsed()));
  }

  function hearInput(event) {
    const { type, id, x, y } = event;
    const t = elapsed();
    add(x === undefined ? { t, ...event } : { t, type, id, x: trim(x), y: trim(y) });
  }

  function hearPatch({ params, waveform, loadCount }, previous) {
    const t = elapsed();
    if (waveform !== previous.waveform) add({ t, type: 'waveform', waveform: textOf(waveform) });
    const changes = changedValues(previous.params, params);
    // Left out, the row interval would be rescaled when the change is played back.
    if ('temperament' in changes) changes.rowIntervalSteps = params.rowIntervalSteps;
    const event = { t, type: 'params', params: changes };
    if (loadCount !== previous.loadCount) add({ ...event, loaded: true });
    else if (Object.keys(changes).length > 0) add(event);
  }

  let cancelCheckpoint = clock.after(CHECKPOINT_MS, checkpoint);
  const endings = [
    () => cancelCheckpoint(),
    clock.after(1000 * MAX_RECORDING_SECONDS, () => onLimit('time')),
    instrument.onInput(hearInput),
    patch.subscribe(hearPatch),
  ];

  return {
    /** Notes that are still down end in the take, which runs on until they have rung out. */
    stop() {
      endings.forEach((end) => end());
      const t = elapsed();
      if (instrument.isSounding()) {
        events.push({ t, type: 'releaseAll' });
        lastSeconds = t;
      }
      const silentAt = lastSeconds + ringSeconds(patch.getState().params);
      return drain(Math.max(t, Math.ceil(10 * silentAt) / 10));
    },
  };
}
