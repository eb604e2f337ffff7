export interface Observable<Value> {
  getValue: () => Value;
  /** Calls `listener` after each change, and returns the function that unsubscribes it. */
  subscribe: (listener: (value: Value) => void) => () => void;
}

export interface MutableObservable<Value> extends Observable<Value> {
  setValue: (value: Value) => void;
}

/** Creates a value that services change and that `useSyncExternalStore` can read. */
export function createObservable<Value>(
  initialValue: Value,
): MutableObservable<Value> {
  const listeners = new Set<(value: Value) => void>();
  let currentValue = initialValue;

  return {
    getValue: () => currentValue,
    setValue(value) {
      if (!Object.is(value, currentValue)) {
        currentValue = value;
        [...listeners].forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
