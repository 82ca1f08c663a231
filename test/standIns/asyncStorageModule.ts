/** The native module behind async-storage, over the map `values`. */
export function createAsyncStorageModule(values) {
  return {
    multiGet: (keys, callback) =>
      callback(
        null,
        keys.map(key => [key, values.get(key) ?? null]),
      ),
    multiSet(entries, callback) {
      entries.forEach(([key, text]) => values.set(key, text));
      callback(null);
    },
    multiRemove(keys, callback) {
      keys.forEach(key => values.delete(key));
      callback(null);
    },
    getAllKeys: callback => callback(null, [...values.keys()]),
  };
}
