export const TAB_TITLES = {
  sound: 'Sound',
  tuning: 'Tuning',
  surface: 'Surface',
  effects: 'Effects',
  midi: 'MIDI',
  audio: 'Audio',
  manual: 'Manual',
};
