/** The phone app always fills the screen. */
export const fullScreen = {
  available: false,
  isOn: () => true,
  toggle: async () => {},
  onChange: () => () => {},
};
