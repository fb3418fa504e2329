import { AUDIO_SETTINGS } from '../../src/constants/audioSettings';
import { WAVE_FRAMES } from '../../src/constants/limits';
import { MIDI_FIELDS, MIDI_PROFILES } from '../../src/constants/midiConfig';
import { PARAMETERS } from '../../src/constants/parameters';
import { KEEP_FIELDS } from '../../src/services/library/preferences';
import { DESTINATIONS, GRID } from './launch';

const FINGERS = 12;
const KEYS = ['KeyZ', 'KeyC', 'Slash', 'KeyA', 'KeyH', 'KeyQ', 'Backslash', 'Digit1', 'Equal'];
const PARAM_FIELDS = Object.values(PARAMETERS).filter(({ kind }) => kind !== 'link');

/** Returns a function that does one random thing to a launched app. It may give a promise. */
export function createPlayer(app, { between, below, oneOf, happens, valueFor }) {
  const { touches, keys, patch, midi, midiPort, audio, host, lifecycle, recordings } = app;
  const { presets, waves, preferences } = app.library;
  const points = Array.from({ length: FINGERS }, () => [0, 0]);

  const handle = (type, detail) => app.instrument.handle({ type, ...detail });
  const valuesFor = (fields) => Object.fromEntries(fields.map((one) => [one.key, valueFor(one)]));
  const oneChangeTo = (fields) => valuesFor([oneOf(Object.values(fields))]);

  function land(finger) {
    points[finger] = [between(0, GRID.width), between(0, GRID.height)];
    touches.down(finger, ...points[finger]);
    audio.wake();
  }

  function slide(finger) {
    const reach = happens(0.05) ? GRID.width : 10;
    points[finger] = points[finger].map((value) => value + between(-reach, reach));
    touches.move(finger, ...points[finger]);
  }

  async function importWave() {
    const width = 1 + below(WAVE_FRAMES / 2);
    const shape = oneOf([() => between(-1, 1), (_, frame) => Number(frame < width)]);
    const samples = Float32Array.from({ length: WAVE_FRAMES }, shape);
    const { id } = await waves.add({ name: 'Wave', samples });
    patch.edit({ wave: 'custom', customWaveId: id });
  }

  function withOneOf(service, act) {
    const item = oneOf(service.getState().items);
    return item && act(item.id);
  }

  // Whatever ends every note would hide a hung one, so those events are rare.
  const weighted = [
    [1200, () => slide(below(FINGERS))],
    [260, () => land(below(FINGERS))],
    [200, () => touches.up(below(FINGERS))],
    [4, touches.cancel],
    [50, () => keys.press(oneOf(KEYS))],
    [50, () => keys.release(oneOf(KEYS))],
    [3, () => keys.releaseAll()],
    [10, () => handle('whammyDown', { position: between(0, 1) })],
    [80, () => handle('whammyMove', { position: between(-0.2, 1.2) })],
    [10, () => handle('whammyUp')],
    [16, () => handle('hold', { on: happens(0.4) })],
    [3, () => handle('forgetOctave')],
    [100, () => patch.edit(oneChangeTo(PARAM_FIELDS))],
    [5, () => patch.edit(valuesFor(PARAM_FIELDS))],
    [5, () => presets.load(oneOf(presets.getState().factory).id)],
    [2, () => presets.step(oneOf([1, -1]))],
    [1, () => presets.saveAsNew('Sound')],
    [1, () => preferences.update(oneChangeTo(KEEP_FIELDS))],
    [2, importWave],
    [1, () => withOneOf(waves, waves.remove)],
    [2, () => (recordings.getState().recording ? recordings.stop() : recordings.start())],
    [4, () => withOneOf(recordings, recordings.play)],
    [3, () => midi.update(oneChangeTo(MIDI_FIELDS))],
    [1, () => midi.applyProfile(oneOf(MIDI_PROFILES).id)],
    [1, () => midi.update({ builtInSound: true })],
    [1, () => oneOf([midi.testBend, midi.sendSetup])()],
    [3, () => midi.setDestination(oneOf(DESTINATIONS).id, happens(0.5))],
    [4, () => midiPort.unplug(oneOf(DESTINATIONS).id)],
    [12, () => midiPort.plug(oneOf(DESTINATIONS))],
    [2, () => audio.setSetting(...Object.entries(oneChangeTo(AUDIO_SETTINGS))[0])],
    [2, () => oneOf([() => handle('panic'), host.interrupt, lifecycle.toBackground])()],
    [2, () => oneOf([host.endInterruption, lifecycle.toForeground])()],
  ];
  const deck = weighted.flatMap(([weight, action]) => Array(weight).fill(action));
  return () => oneOf(deck)();
}
