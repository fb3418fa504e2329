// Import this before the app, and the phone host runs on strict doubles of its three libraries.
export { device as phoneAudio } from './device';

jest.mock('react-native-audio-api', () => require('./audioApi'));
jest.mock('expo-audio', () => require('./expoAudio'));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  createSynchronizable: require('./synchronizable').createSynchronizable,
}));

// React Native has this, and its Jest preset does not.
global.requestIdleCallback = (task) => setTimeout(task, 0);
