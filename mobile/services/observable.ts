import { useSyncExternalStore } from 'react';

export interface Observable<Value> {
  get: () => Value;
  subscribe: (listener: () => void) => () => void;
}

/** One value that code outside React sets and screens follow. */
export function createObservable<Value>(
  initial: Value,
): Observable<Value> & { set: (next: Value) => void } {
  let value = initial;
  const listeners = new Set<() => void>();
  return {
    get: () => value,
    set(next) {
      value = next;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

export const useObservable = <Value>({ subscribe, get }: Observable<Value>): Value =>
  useSyncExternalStore(subscribe, get);
