export interface Listeners<T> {
  /** Returns a function that unsubscribes. */
  add(listener: (value: T) => void): () => void;
  emit(value: T): void;
  count(): number;
}

export function createListeners<T = void>(): Listeners<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    add(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (value) => [...listeners].forEach((listener) => listener(value)),
    count: () => listeners.size,
  };
}
