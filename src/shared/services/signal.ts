import type {Signal} from './device';

export function createSignal<Value>(
  initial: Value,
): Signal<Value> & {set(value: Value): void} {
  let current = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => current,
    set(value) {
      current = value;
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
