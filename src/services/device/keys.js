/** React Native reports no physical keys outside a text field, so phones play by touch alone. */
export const keys = { listen: () => () => {} };
