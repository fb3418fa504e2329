import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { lockAsync, OrientationLock } from 'expo-screen-orientation';

/**
 * Keeps the screen on and in landscape. Browsers and split screens may refuse either, and the
 * instrument plays all the same. A browser forgets both whenever the page is hidden.
 */
export const holdScreen = () =>
  Promise.allSettled([activateKeepAwakeAsync(), lockAsync(OrientationLock.LANDSCAPE)]);
