import AsyncStorage from '@react-native-async-storage/async-storage';

import { onOutsideChange } from './keyValueChanges';

export const keyValue = {
  keys: () => AsyncStorage.getAllKeys(),
  get: (key) => AsyncStorage.getItem(key),
  getMany: async (keys) => (await AsyncStorage.multiGet(keys)).map((pair) => pair[1]),
  setMany: (pairs) => AsyncStorage.multiSet(pairs),
  remove: (key) => AsyncStorage.removeItem(key),
  onChange: onOutsideChange,
};
