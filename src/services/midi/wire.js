import { appendControl, channelOfControl, resetControllers, valueAfterReset } from './messages';

// A five-pin cable carries 3.125 bytes a millisecond. The rest is room for notes, which never wait.
const BYTES_PER_MS = 2.8;

// Controls may run this far ahead of the cable: one bend for each of ten fingers.
const BURST_BYTES = 30;

const CONTROL_BYTES = 3;

/**
 * The bytes on their way to one receiver. Messages gather until `flush` sends them in one call.
 * Controls that the cable has no room for wait their turn, and only their latest value goes.
 */
export function createWire({ clock, send }) {
  const sentValues = new Map();
  const waitingValues = new Map();
  let bytes = [];
  let backlogBytes = 0;
  let flushedAtMs = clock.now();
  let isRetryDue = false;

  const put = (message) => bytes.push(...message);

  function putControl(control, value) {
    waitingValues.delete(control);
    sentValues.set(control, value);
    appendControl(bytes, control, value);
  }

  const valueAtReceiver = (control) => sentValues.get(control) ?? valueAfterReset(control);

  function hurry(control) {
    const value = waitingValues.get(control);
    if (waitingValues.delete(control) && value !== valueAtReceiver(control))
      putControl(control, value);
  }

  const hasRoom = () => backlogBytes + bytes.length + CONTROL_BYTES <= BURST_BYTES;

  function putWhatFits() {
    for (const control of waitingValues.keys()) {
      hurry(control);
      if (!hasRoom()) return;
    }
  }

  function retry() {
    isRetryDue = false;
    flush();
  }

  function flush() {
    if (bytes.length === 0 && waitingValues.size === 0) return;
    const nowMs = clock.now();
    backlogBytes = Math.max(0, backlogBytes - (nowMs - flushedAtMs) * BYTES_PER_MS);
    flushedAtMs = nowMs;
    if (hasRoom()) putWhatFits();
    backlogBytes += bytes.length;

    if (waitingValues.size > 0 && !isRetryDue) {
      isRetryDue = true;
      clock.after((backlogBytes - BURST_BYTES / 2) / BYTES_PER_MS, retry);
    }
    if (bytes.length > 0) {
      const gathered = bytes;
      bytes = [];
      send(gathered);
    }
  }

  const controlsSentOn = (channel) =>
    [...sentValues.keys()].filter((control) => channelOfControl(control) === channel);

  return {
    put,
    putControl,
    flush,
    valueAtReceiver,
    /** Sends a value when there is room for it, unless the receiver has it by then. */
    offerControl: (control, value) => waitingValues.set(control, value),
    /** Lets a waiting value go at once. */
    hurry,
    hasMovedControls: (channel) => controlsSentOn(channel).length > 0,
    resetChannel(channel) {
      controlsSentOn(channel).forEach((control) => sentValues.delete(control));
      put(resetControllers(channel));
    },
  };
}
