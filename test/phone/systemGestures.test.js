import { AppState, DeviceEventEmitter, Platform, TextInput } from 'react-native';

import { nativeIo } from '../../modules/quartal-io/nativeIo';
import { systemGestures } from '../../modules/quartal-io/systemGestures';

jest.mock('../../modules/quartal-io/nativeIo', () => require('../fakes/quartalIo').mockNativeIo());

const GUARD_CALLS = Platform.select({
  ios: [['guardGestures']],
  android: [['guardGestures'], ['excludeFromBack', 8, 52, 44, 300]],
});

async function callsAfter(action) {
  nativeIo.phone.calls.length = 0;
  action();
  await new Promise(setImmediate);
  return nativeIo.phone.calls;
}

const returnToApp = () => AppState.addEventListener.mock.calls.forEach(([, cb]) => cb('active'));

beforeAll(() =>
  callsAfter(() => {
    systemGestures.guard();
    systemGestures.guard();
    systemGestures.excludeFromBack({ x: 8, y: 52, width: 44, height: 300 });
  })
);

test('the guards are renewed, once, when the player returns to the app', async () => {
  expect(await callsAfter(returnToApp)).toEqual(GUARD_CALLS);
});

test('a text field keeps its focus, and the guards are renewed when the keyboard closes', async () => {
  const focus = jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({});
  expect(await callsAfter(returnToApp)).toEqual(Platform.select({ ios: [], android: GUARD_CALLS }));
  focus.mockRestore();
  expect(await callsAfter(() => DeviceEventEmitter.emit('keyboardDidHide'))).toEqual(GUARD_CALLS);
});
