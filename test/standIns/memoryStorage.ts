/**
 * An in-memory key-value store. Assign `shouldFail(operation, key)` to make calls reject; a
 * rejected call changes nothing.
 */
export function createMemoryStorage(initialEntries = []) {
  const storage = {
    values: new Map(initialEntries),
    shouldFail: (_operation, _key) => false,

    async get(key) {
      throwIfFailing('get', key);
      return storage.values.get(key) ?? null;
    },
    async set(key, text) {
      throwIfFailing('set', key);
      storage.values.set(key, text);
    },
    async remove(key) {
      throwIfFailing('remove', key);
      storage.values.delete(key);
    },
    async keys() {
      throwIfFailing('keys', null);
      return [...storage.values.keys()];
    },
  };

  function throwIfFailing(operation, key) {
    if (storage.shouldFail(operation, key)) {
      throw new Error(`Injected storage failure: ${operation}(${key})`);
    }
  }

  return storage;
}
