import { registerRootComponent } from 'expo';

import { hasNativeAudio } from './modules/synth/host';

// The app cannot even be imported in Expo Go, which lacks its native modules.
registerRootComponent(
  hasNativeAudio
    ? require('./App').default
    : require('./src/screens/DevelopmentBuildScreen').default
);
