export { hasNativeIo as hasNativeAudio } from '../quartal-io/deviceAudio';

// Required late: react-native-audio-api throws as it loads in an app without it, such as Expo Go.
export const createAudioHost = () => require('./hosts/phone/phoneHost').createPhoneHost();
