import { BackHandler } from 'react-native';

/** Android's Back goes to the newest listener alone. Returns the function that stops listening. */
export function onBackKey(listener) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    listener();
    return true;
  });
  return () => subscription.remove();
}
