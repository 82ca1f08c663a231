/** A value outside React and Redux, for `useSyncExternalStore`. */
export interface ObservableValue<Value> {
  get(): Value;
  set(value: Value): void;
  /** Returns a function that removes `listener`. */
  subscribe(listener: () => void): () => void;
}

export function createObservableValue<Value>(initialValue: Value): ObservableValue<Value> {
  const listeners = new Set<() => void>();
  let currentValue = initialValue;
  return {
    get: () => currentValue,
    set(value) {
      currentValue = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
