import { parseMidi } from 'midi-file';

const MESSAGES = {
  noteOn: ({ noteNumber, velocity }) => ({ type: 'noteOn', note: noteNumber, velocity }),
  noteOff: ({ noteNumber, velocity }) => ({ type: 'noteOff', note: noteNumber, velocity }),
  controller: ({ controllerType, value }) => ({
    type: 'control',
    controller: controllerType,
    value,
  }),
  channelAftertouch: ({ amount }) => ({ type: 'pressure', value: amount }),
  pitchBend: ({ value }) => ({ type: 'bend', value: value + 8192 }),
};

/** The messages of a one-track file, as a model receiver hears them, each with its `seconds`. */
export function readMidiFile(bytes) {
  const { header, tracks } = parseMidi(bytes);
  let secondsPerBeat = 0.5;
  let seconds = 0;
  return tracks[0].flatMap((event) => {
    seconds += (event.deltaTime * secondsPerBeat) / header.ticksPerBeat;
    if (event.type === 'setTempo') secondsPerBeat = event.microsecondsPerBeat / 1e6;
    return event.meta
      ? []
      : { ...MESSAGES[event.type](event), channel: event.channel + 1, seconds };
  });
}
