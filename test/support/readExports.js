import { parseMidi } from 'midi-file';
import { WaveFile } from 'wavefile';

import { createMidiReceiver } from './midiReceiver';

export function readWav(bytes) {
  const wav = new WaveFile(bytes);
  const [left, right] = wav.getSamples(false, Float32Array);
  return { left, right, sampleRate: wav.fmt.sampleRate, bitDepth: wav.bitDepth };
}

const MESSAGES = {
  noteOn: ({ noteNumber, velocity }) => ({ type: 'noteOn', note: noteNumber, velocity }),
  noteOff: ({ noteNumber }) => ({ type: 'noteOff', note: noteNumber }),
  controller: ({ controllerType, value }) => ({
    type: 'control',
    controller: controllerType,
    value,
  }),
  pitchBend: ({ value }) => ({ type: 'bend', value: value + 8192 }),
};

/** What a receiver holds after each message of a MIDI file: `{ seconds, cents: [...] }`. */
export function readMidiFile(bytes) {
  const { header, tracks } = parseMidi(bytes);
  const receiver = createMidiReceiver();
  const moments = [];
  let secondsPerTick = 0;
  let seconds = 0;
  for (const event of tracks[0]) {
    seconds += event.deltaTime * secondsPerTick;
    if (event.type === 'setTempo')
      secondsPerTick = event.microsecondsPerBeat / 1e6 / header.ticksPerBeat;
    if (!MESSAGES[event.type]) continue;
    receiver.hear({ channel: event.channel + 1, ...MESSAGES[event.type](event) });
    moments.push({ seconds, cents: receiver.sounding().map(({ pitchCents }) => pitchCents) });
  }
  return moments;
}
