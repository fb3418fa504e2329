import { AppState, Platform } from 'react-native';

import { createAudioRouting } from '../../modules/quartal-io/audioRouting';
import { nativeIo } from '../../modules/quartal-io/nativeIo';
import { createAudioHost } from '../../modules/synth/host';
import { lifecycle } from '../../src/services/device/lifecycle';
import { readParams } from '../../src/utils/params';
import { phoneAudio } from '../fakes/phoneAudio';
import { createSessionRig } from '../support/audioSession';
import { centsBetween, partials, peak, pitchHz } from '../support/measure';

jest.mock('../../modules/quartal-io/nativeIo', () => require('../fakes/quartalIo').mockNativeIo());
jest.useFakeTimers();

const isIos = Platform.OS === 'ios';
const CHORD_HZ = [220, 277, 330];
const { params } = readParams({ wave: 'sine', touchFmAmount: 0, releaseMs: 5000 });

const wait = (ms = 100) => jest.advanceTimersByTimeAsync(ms);

async function launch() {
  const host = createAudioHost();
  const rig = createSessionRig({ host, routing: createAudioRouting({ host }) });
  host.engine.setParams(params);
  await rig.session.load();
  await wait();
  return { ...rig, engine: host.engine };
}

function hear() {
  phoneAudio.listen(0.1);
  return phoneAudio.listen(0.3);
}

function centsFromA4() {
  const { left, sampleRate } = hear();
  return Math.abs(centsBetween(pitchHz(left, sampleRate), 440));
}

beforeEach(() => {
  jest.clearAllTimers();
  phoneAudio.reset();
  // One log for both modules shows the order of their calls.
  nativeIo.phone.calls = phoneAudio.calls;
});

test('the session is set up in the order that iOS needs, to mix and to ignore the silent switch', async () => {
  const { session } = await launch();
  const names = phoneAudio.calls.map((call) => [call].flat()[0]);
  expect(names.filter((name) => name !== 'getOutputInfo')).toEqual([
    'disableSessionManagement',
    'setAudioMode',
    ...(isIos ? ['setPreferredBuffer'] : []),
    'activate',
    'createContext',
    'refreshRouting',
  ]);
  expect(phoneAudio.mode).toMatchObject({
    playsInSilentMode: true,
    interruptionMode: 'mixWithOthers',
  });
  expect(session.getState()).toMatchObject({
    status: 'running',
    sampleRate: 48000,
    bufferFrames: isIos ? 256 : 192,
    canChooseBuffer: isIos,
    routing: { kind: isIos ? 'published' : 'capturable' },
  });
});

test.each([44100, 96000, 16000, 192000])(
  'a held A4 stays within 0.1 cent when the route changes to %d Hz',
  async (rate) => {
    const { engine, session, endNotes } = await launch();
    engine.noteOn(1, 440, 1);
    expect(centsFromA4()).toBeLessThan(0.1);
    phoneAudio.changeRoute(rate);
    await wait(1000);
    expect(centsFromA4()).toBeLessThan(0.1);
    expect(session.getState().sampleRate).toBe(Math.min(rate, 96000));
    expect(phoneAudio.contexts.map(({ state }) => state)).toEqual(['closed', 'running']);
    expect(endNotes).not.toHaveBeenCalled();
  }
);

test.each([true, false])(
  'a call in the middle of a chord ends it, and the next note plays (end announced: %s)',
  async (announced) => {
    const { engine, session, endNotes, status, notices } = await launch();
    CHORD_HZ.forEach((hz, at) => engine.noteOn(at + 1, hz, 1));
    expect(partials(hear().left, 48000)).toHaveLength(3);

    phoneAudio.beginCall();
    await wait(3000);
    expect(status()).toBe('interrupted');
    expect(endNotes).toHaveBeenCalledTimes(1);

    phoneAudio.endCall({ announced });
    if (!announced) session.wake();
    await wait();
    expect(status()).toBe('running');
    expect(peak(hear().left)).toBe(0);
    engine.noteOn(4, 440, 1);
    expect(centsFromA4()).toBeLessThan(0.1);
    expect(notices()).toEqual([]);
  }
);

test('a stream that is still starting is left alone, however soon the sound is asked for again', async () => {
  const { engine, lifecycle: app, notices } = await launch();
  app.toBackground();
  await wait();
  app.toForeground();
  await wait(5);
  phoneAudio.endCall();
  await wait(1000);
  engine.noteOn(1, 440, 1);
  expect(centsFromA4()).toBeLessThan(0.1);
  expect([phoneAudio.contexts.length, notices()]).toEqual([1, []]);
});

test('a stream that the system has taken away is replaced, and the held note goes on', async () => {
  const { engine } = await launch();
  engine.noteOn(1, 440, 1);
  phoneAudio.loseStreams();
  await wait(1000);
  expect(centsFromA4()).toBeLessThan(0.1);
});

test('an output that stops unannounced and cannot restart ends the notes, and is tried once', async () => {
  const { session, endNotes, status } = await launch();
  const refusing = jest.spyOn(phoneAudio, 'allowsOutput').mockReturnValue(false);
  phoneAudio.loseStreams();
  await wait(5000);
  refusing.mockRestore();
  expect([status(), phoneAudio.contexts.length]).toEqual(['interrupted', 2]);
  expect(endNotes).toHaveBeenCalledTimes(1);
  session.wake();
  await wait();
  expect(status()).toBe('running');
});

test('a throw in the callback gives one silent block and one notice, and the note goes on', async () => {
  const { engine, notices } = await launch();
  engine.noteOn(1, 440, 1);
  phoneAudio.listen(1);
  const broken = jest.spyOn(performance, 'now').mockImplementation(() => {
    throw new Error('No clock');
  });
  const { left, right } = phoneAudio.listen(0.001);
  broken.mockRestore();
  expect([left, right].map(peak)).toEqual([0, 0]);
  expect(centsFromA4()).toBeLessThan(0.1);
  await wait(2000);
  expect(notices()).toMatchObject([{ id: 1, detail: 'Error: No clock' }]);
});

test('notes that ended long ago do not sound again on a new output', async () => {
  const { engine } = await launch();
  engine.setParams({ ...params, releaseMs: 20 });
  engine.noteOn(1, 440, 1);
  hear();
  engine.noteOff(1);
  hear();
  phoneAudio.changeRoute(44100);
  await wait(1000);
  expect(peak(phoneAudio.listen(0.1).left)).toBe(0);
});

test('the mildest audio focus is held only while the app is in front with its sound on', async () => {
  const { session, lifecycle: app } = await launch();
  const focusAfter = async (change) => {
    change();
    await wait();
    return [phoneAudio.focus, phoneAudio.contexts[0].state];
  };
  const playing = ['gainTransientMayDuck', 'running'];
  expect(await focusAfter(app.toBackground)).toEqual([null, 'suspended']);
  expect(await focusAfter(app.toForeground)).toEqual(playing);
  expect(await focusAfter(() => session.setSoundWanted(false))).toEqual([null, 'suspended']);
  expect(await focusAfter(() => session.setSoundWanted(true))).toEqual(playing);
});

test('a chosen buffer reaches the device where it has a choice', async () => {
  const { session, engine } = await launch();
  engine.noteOn(1, 440, 1);
  session.setSetting('bufferFrames', 512);
  await wait();
  expect(session.getState().bufferFrames).toBe(isIos ? 512 : 192);
  expect(centsFromA4()).toBeLessThan(0.1);
});

test('a slow audio thread shows as load and late blocks', async () => {
  const { session } = await launch();
  let nowMs = 0;
  const slowClock = jest.spyOn(performance, 'now').mockImplementation(() => (nowMs += 4));
  phoneAudio.listen(0.6);
  slowClock.mockRestore();
  await wait(1000);
  expect(session.getState()).toMatchObject({ loadPercent: 150, lateBlocks: 188 });
});

test('Control Centre is not the background', () => {
  const heard = [];
  lifecycle.onBackground(() => heard.push('background'));
  lifecycle.onForeground(() => heard.push('foreground'));
  for (const state of ['inactive', 'active', 'inactive', 'background', 'inactive', 'active']) {
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state));
  }
  expect(heard).toEqual(['background', 'foreground']);
});
