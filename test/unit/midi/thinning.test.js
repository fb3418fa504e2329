import { createFakeMidiPort } from '../../fakes/midiPort';
import { createMidiReceiver, decodeMidi } from '../../support/midiReceiver';
import { connectMidiRig } from '../../support/midiRig';

const CABLE_BYTES_PER_SECOND = 3125;

/** Three seconds of 6 Hz vibrato, in pitch and in height, that end with the fingers still down. */
async function playVibrato({ fingerCount = 10, movesPerSecond = 240, config, params } = {}) {
  const synth = createMidiReceiver();
  const sends = [];
  let nowMs = () => -Infinity;
  const deliver = (bytes) => {
    synth.receive(bytes);
    sends.push({ atMs: nowMs(), bytes });
  };
  const rig = await connectMidiRig({
    port: createFakeMidiPort({ deliver }),
    config: { channelCount: 15, ...config },
    params: { rows: 12, ...params },
  });
  const voices = [];
  const fingers = Array.from({ length: fingerCount }, (_, finger) => finger);
  nowMs = rig.clock.now;
  sends.length = 0;
  rig.instrument.listen({ start: (voice) => voices.push(voice) });
  rig.midi.sendSetup();
  fingers.forEach((finger) => rig.down(finger, 0, finger));
  for (let move = 1; move <= 3 * movesPerSecond; move++) {
    rig.clock.advance(1000 / movesPerSecond);
    const phase = (2 * Math.PI * 6 * move) / movesPerSecond;
    fingers.forEach((n) => rig.move(n, 0.4 * Math.sin(phase + n), n + 0.4 * Math.cos(phase + n)));
  }
  const messages = () =>
    sends.flatMap(({ atMs, bytes }) => decodeMidi(bytes).map((message) => ({ ...message, atMs })));
  return { ...rig, synth, sends, messages, voices, fingers };
}

const busiestSecond = (sends) =>
  Math.max(
    ...sends.map((first) =>
      sends.reduce(
        (sum, { atMs, bytes }) =>
          atMs >= first.atMs && atMs <= first.atMs + 1000 ? sum + bytes.length : sum,
        0
      )
    )
  );

// Half a step of a 14-bit bend at a range of 48.
const EXACT_CENTS = 4800 / 8192 / 2;

test.each([
  [240, 'cc74'],
  [240, 'pressure'],
  [240, 'none'],
  [60, 'cc74'],
  [1000, 'cc74'],
])(
  'ten fingers at %i moves a second, with height as %s, fit a cable and end exactly in tune',
  async (movesPerSecond, heightSends) => {
    const { clock, synth, sends, voices } = await playVibrato({
      movesPerSecond,
      config: { heightSends },
    });
    clock.advance(30);
    expect(busiestSecond(sends)).toBeLessThanOrEqual(CABLE_BYTES_PER_SECOND);
    expect(busiestSecond(sends)).toBeGreaterThan(0.8 * CABLE_BYTES_PER_SECOND);
    expect(synth.sounding()).toHaveLength(10);
    synth.sounding().forEach(({ pitchCents }, index) => {
      expect(Math.abs(pitchCents - voices[index].pitchCents)).toBeLessThanOrEqual(EXACT_CENTS);
    });
  }
);

test('on a full cable each note ends at once, after its last bend and height', async () => {
  const { up, clock, synth, sends, messages, voices, fingers } = await playVibrato();
  const notes = synth.sounding();
  fingers.forEach(up);
  expect(synth.sounding()).toEqual([]);
  clock.advance(1000);
  expect(busiestSecond(sends)).toBeLessThanOrEqual(CABLE_BYTES_PER_SECOND);
  notes.forEach((note, index) => {
    const own = messages().filter(({ channel }) => channel === note.channel);
    const { pitchCents, height } = voices[index];
    expect(own.at(-1).type).toBe('noteOff');
    expect(own.findLast(({ controller }) => controller === 74).value).toBe(
      Math.round(127 * height)
    );
    expect(Math.abs(synth.centsOf(note) - pitchCents)).toBeLessThanOrEqual(EXACT_CENTS);
  });
});

test('on a full cable a new note and a hammer-on sound at once', async () => {
  const { down, synth } = await playVibrato({ params: { polyMode: 'string', legato: true } });
  down(10, 0, 10);
  expect(synth.sounding()[10]).toMatchObject({ note: 110 });
  down(11, 3, 10);
  expect(synth.sounding()[10]).toMatchObject({ note: 110, pitchCents: 4400 });
});

test('ten fingers share the cable fairly: each gets 40 bends a second', async () => {
  const { messages, synth, clock } = await playVibrato();
  const bends = messages().filter(({ type, atMs }) => type === 'bend' && atMs > clock.now() - 2000);
  synth.sounding().forEach((note) => {
    expect(bends.filter(({ channel }) => channel === note.channel).length).toBeGreaterThan(80);
  });
});

test('one finger is not thinned', async () => {
  const { move, clock, synth, voices } = await playVibrato({ fingerCount: 1 });
  for (let step = 1; step <= 240; step++) {
    clock.advance(1000 / 240);
    move(0, step / 50, (step % 2) / 4);
    const errorCents = synth.sounding()[0].pitchCents - voices[0].pitchCents;
    expect(Math.abs(errorCents)).toBeLessThanOrEqual(EXACT_CENTS);
  }
});
