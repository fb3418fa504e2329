import { AppState } from 'react-native';

/** Calls back when the app crosses into `target`. iOS's `inactive`, as under Control Centre, is neither side. */
function onEntering(target, callback) {
  let side = AppState.currentState === 'background' ? 'background' : 'active';
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === side || (state !== 'background' && state !== 'active')) return;
    side = state;
    if (state === target) callback();
  });
  return () => subscription.remove();
}

export const lifecycle = {
  onBackground: (callback) => onEntering('background', callback),
  onForeground: (callback) => onEntering('active', callback),
};
