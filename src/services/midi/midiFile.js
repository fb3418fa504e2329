import { writeMidi } from 'midi-file';
import { createMidiEncoder } from './encoder';
import { CHANNEL_PRESSURE, CONTROL_CHANGE, NOTE_OFF, NOTE_ON, PITCH_BEND } from './messages';
import { BEND_CENTRE } from './pitch';

const HEADER = { format: 0, ticksPerBeat: 480 };
const MS_PER_BEAT = 500;

// The library copies all that it has written at each long pause, so it gets a short run at a time.
// That also spreads the work over the export.
const EVENTS_PER_RUN = 256;

const EVENT_READERS = {
  [NOTE_OFF]: (noteNumber, velocity) => ({ type: 'noteOff', noteNumber, velocity }),
  [NOTE_ON]: (noteNumber, velocity) => ({ type: 'noteOn', noteNumber, velocity }),
  [CONTROL_CHANGE]: (controllerType, value) => ({ type: 'controller', controllerType, value }),
  [CHANNEL_PRESSURE]: (amount) => ({ type: 'channelAftertouch', amount }),
  [PITCH_BEND]: (low, high) => ({ type: 'pitchBend', value: (high << 7) + low - BEND_CENTRE }),
};

const fileOf = (events) => Uint8Array.from(writeMidi({ header: HEADER, tracks: [events] }));

/** Puts runs of events behind the head of a file, whose last four bytes are its track's length. */
function joinRuns(head, runs) {
  const trackLength = runs.reduce((sum, run) => sum + run.length, 0);
  const file = new Uint8Array(head.length + trackLength);
  let offset = 0;
  for (const part of [head, ...runs]) {
    file.set(part, offset);
    offset += part.length;
  }
  new DataView(file.buffer).setUint32(head.length - 4, trackLength);
  return file;
}

/**
 * A voice listener that writes a Standard MIDI File of one track, at 120 beats a minute. The track
 * holds what a destination would get, and starts at the clock's present time.
 */
export function createMidiFileWriter({ clock, config }) {
  const startMs = clock.now();
  const head = fileOf([]);
  const runs = [];
  const events = [];
  let lastTick = 0;

  const writeRun = () => runs.push(fileOf(events.splice(0)).subarray(head.length));

  function add(event) {
    const tick = Math.round(((clock.now() - startMs) * HEADER.ticksPerBeat) / MS_PER_BEAT);
    event.deltaTime = tick - lastTick;
    lastTick = tick;
    if (events.push(event) === EVENTS_PER_RUN) writeRun();
  }

  function send(bytes) {
    for (let at = 0; at < bytes.length;) {
      const kind = bytes[at] & 0xf0;
      const event = EVENT_READERS[kind](bytes[at + 1], bytes[at + 2]);
      event.channel = bytes[at] & 0x0f;
      add(event);
      at += kind === CHANNEL_PRESSURE ? 2 : 3;
    }
  }

  const { start, change, end, silence, setup, endAll } = createMidiEncoder({ clock, config, send });
  add({ type: 'trackName', text: 'Quartal' });
  add({ type: 'setTempo', microsecondsPerBeat: MS_PER_BEAT * 1000 });
  setup();

  return {
    start,
    change,
    end,
    silence,
    finish() {
      endAll();
      add({ type: 'endOfTrack' });
      writeRun();
      return joinRuns(head, runs);
    },
  };
}
