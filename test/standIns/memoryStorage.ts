/**
 * An in-memory key-value store. Assign `shouldFail(operation, key)` to make calls reject without
 * effect, or `shouldFailAfterWrite(operation, key)` to make writes take effect and then reject.
 * `onWrite(key)` is called after each write that takes effect.
 */
export function createMemoryStorage(initialEntries = []) {
  const storage = {
    values: new Map(initialEntries),
    shouldFail: (_operation, _key) => false,
    shouldFailAfterWrite: (_operation, _key) => false,
    onWrite: _key => {},

    async get(key) {
      throwIfFailing('get', key);
      return storage.values.get(key) ?? null;
    },
    async set(key, text) {
      throwIfFailing('set', key);
      storage.values.set(key, text);
      finishWrite('set', key);
    },
    async remove(key) {
      throwIfFailing('remove', key);
      storage.values.delete(key);
      finishWrite('remove', key);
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

  function finishWrite(operation, key) {
    storage.onWrite(key);
    if (storage.shouldFailAfterWrite(operation, key)) {
      throw new Error(`Injected storage failure after ${operation}(${key})`);
    }
  }

  return storage;
}
