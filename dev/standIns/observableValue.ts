export interface ObservableValue<T> {
  getValue(): T;
  setValue(value: T): void;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (value: T) => void): () => void;
}

export function createObservableValue<T>(initialValue: T): ObservableValue<T> {
  const listeners = new Set<(value: T) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      listeners.forEach(listener => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
