import { parseMidi } from 'midi-file';
import { createMidiFileWriter } from '../../../src/services/midi/midiFile';
import { readMidiFile } from '../../support/readMidiFile';
import { connectMidiRig } from '../../support/midiRig';

async function record(config, play) {
  const rig = await connectMidiRig({ config });
  const writer = createMidiFileWriter({ clock: rig.clock, config: rig.midi.getState().config });
  rig.midi.sendSetup();
  rig.instrument.listen(writer);
  play(rig);
  return { file: writer.finish(), sent: rig.port.sent };
}

test.each([{}, { heightSends: 'pressure' }, { mode: 'single', bendRangeSemis: 2 }])(
  'with %j, a file holds the messages that a destination gets',
  async (config) => {
    const { file, sent } = await record(config, ({ down, move, up, clock, instrument }) => {
      for (let note = 0; note < 300; note++) {
        down(note % 3, note % 11);
        clock.advance(note);
        move(note % 3, (note % 11) + (note % 7) / 2 - 1, 0.3);
        up((note + 1) % 3);
      }
      instrument.handle({ type: 'panic' });
    });
    expect(readMidiFile(file).map(({ seconds, ...message }) => message)).toEqual(
      sent.map(({ destinationId, ...message }) => message)
    );
  }
);

test('notes keep their time to a millisecond over ten minutes', async () => {
  const { file } = await record({}, ({ down, clock }) => {
    for (let note = 0; note < 2000; note++) {
      down(1, 0);
      clock.advance(300.4);
    }
  });
  const starts = readMidiFile(file).filter(({ type }) => type === 'noteOn');
  const errors = starts.map(({ seconds }, note) => Math.abs(seconds - 0.3004 * note));
  expect(starts).toHaveLength(2000);
  expect(Math.max(...errors)).toBeLessThan(0.001);
});

test('a note that is still held ends with the file', async () => {
  const { file } = await record({}, ({ down, clock }) => {
    down(1, 0);
    clock.advance(500);
  });
  const { header, tracks } = parseMidi(file);
  expect(header).toEqual({ format: 0, numTracks: 1, ticksPerBeat: 480 });
  expect(tracks[0].slice(-2)).toMatchObject([
    { type: 'noteOff', noteNumber: 60, deltaTime: 480 },
    { type: 'endOfTrack', deltaTime: 0 },
  ]);
});
