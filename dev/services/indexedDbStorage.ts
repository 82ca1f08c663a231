import { createStore, del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from '../../src/services/storage';

export function createIndexedDbStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    get: async key => (await get<string>(key, store)) ?? null,
    set: (key, text) => set(key, text, store),
    remove: key => del(key, store),
    keys: () => keys<string>(store),
  };
}
