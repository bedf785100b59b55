import AsyncStorage from '@react-native-async-storage/async-storage';

// A browser has no keychain.
export const keychain = {
  read: (key) => AsyncStorage.getItem(key),
  write: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
};
