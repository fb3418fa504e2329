/**
 * Gives a gesture its callbacks, by name, to run on the JavaScript thread. Chained onto the gesture
 * they would be compiled into worklets, which read a frozen copy of each variable around them.
 */
export function onTouchThread(gesture, callbacks) {
  Object.entries(callbacks).forEach(([name, callback]) => gesture[name](callback));
  return gesture.runOnJS(true);
}
