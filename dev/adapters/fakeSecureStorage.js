import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted: in a browser AsyncStorage is localStorage. */
export const fakeSecureStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  removeItem: (key) => AsyncStorage.removeItem(key),
};
