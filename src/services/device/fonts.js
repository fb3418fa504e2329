import { loadAsync } from 'expo-font';

import { FONT } from '../../constants/theme';

export const loadFonts = () =>
  loadAsync({
    [FONT.text]: require('../../../assets/fonts/Montserrat-Medium.ttf'),
    [FONT.strong]: require('../../../assets/fonts/Montserrat-SemiBold.ttf'),
    [FONT.display]: require('../../../assets/fonts/Orbitron-Medium.ttf'),
  });
