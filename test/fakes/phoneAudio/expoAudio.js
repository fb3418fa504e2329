import { device } from './device';

const FLAG = [true, false];

const MODE_VALUES = {
  playsInSilentMode: FLAG,
  interruptionMode: ['mixWithOthers', 'doNotMix', 'duckOthers'],
  allowsRecording: FLAG,
  shouldPlayInBackground: FLAG,
  shouldRouteThroughEarpiece: FLAG,
  allowsBackgroundRecording: FLAG,
};

export async function setAudioModeAsync(mode) {
  for (const [key, value] of Object.entries(mode)) {
    if (!MODE_VALUES[key]?.includes(value)) throw new TypeError(`${key} cannot be ${value}`);
  }
  if (mode.shouldPlayInBackground && !mode.playsInSilentMode) {
    throw new Error('iOS plays in the background only where it ignores the silent switch');
  }
  await Promise.resolve();
  device.calls.push('setAudioMode');
  device.mode = mode;
}

export async function setIsAudioActiveAsync(isActive) {
  if (!FLAG.includes(isActive)) throw new TypeError('setIsAudioActiveAsync takes a boolean');
  await Promise.resolve();
  if (isActive && device.isInCall && device.isIos()) throw new Error('Session activation failed');
  device.calls.push(isActive ? 'activate' : 'deactivate');
  device.isActive = isActive;
}
