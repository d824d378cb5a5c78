type BoundedCache<T> = {
  get: (key: string) => T | undefined;
  set: (key: string, value: T) => void;
  remove: (key: string) => void;
};

/**
 * Holds at least the `generationSize` most recently used values, and at most twice as many.
 * Two generations approximate LRU without reordering entries on every hit.
 */
export function createBoundedCache<T>(generationSize: number): BoundedCache<T> {
  let current = new Map<string, T>();
  let previous = new Map<string, T>();

  function set(key: string, value: T): void {
    current.set(key, value);
    if (current.size >= generationSize) {
      previous = current;
      current = new Map();
    }
  }

  return {
    get(key) {
      const currentValue = current.get(key);
      if (currentValue !== undefined) return currentValue;
      const previousValue = previous.get(key);
      if (previousValue !== undefined) set(key, previousValue);
      return previousValue;
    },
    set,
    remove(key) {
      current.delete(key);
      previous.delete(key);
    },
  };
}
