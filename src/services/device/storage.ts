import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

export function createStorage(asyncStorage: AsyncStorageStatic): KeyValueStorage {
  return {
    get: key => asyncStorage.getItem(key),
    set: (key, text) => asyncStorage.setItem(key, text),
    remove: key => asyncStorage.removeItem(key),
    keys: () => asyncStorage.getAllKeys(),
  };
}
