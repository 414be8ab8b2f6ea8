import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../KeyValueStorage';
import { rethrowWriteError } from '../storageErrors';

export const deviceStorage: KeyValueStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value).catch(rethrowWriteError),
  removeItem: (key) => AsyncStorage.removeItem(key),
  getAllKeys: () => AsyncStorage.getAllKeys(),
};
