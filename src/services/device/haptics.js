import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export const haptics = {
  /** A device with no motor rejects, which the player need not hear about. */
  tap: () => impactAsync(ImpactFeedbackStyle.Light).catch(() => {}),
};
