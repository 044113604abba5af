import type { Entry, KeyValueStore } from './types';

/** The part of a store under `scope`, as a store of its own. */
export function scoped(store: KeyValueStore, scope: string): KeyValueStore {
  const prefix = `${scope}/`;
  const outer = ([key, value]: Entry): Entry => [prefix + key, value];
  const inner = ([key, value]: Entry): Entry => [key.slice(prefix.length), value];
  return {
    keys: async (start) =>
      (await store.keys(prefix + start)).map((key) => key.slice(prefix.length)),
    read: async (keys) => (await store.read(keys.map((key) => prefix + key))).map(inner),
    readAll: async (start) => (await store.readAll(prefix + start)).map(inner),
    write: (entries, expected) => store.write(entries.map(outer), expected && outer(expected)),
  };
}

/** Single values, under the names that react-query's persister calls. */
export const itemsOf = (store: KeyValueStore) => ({
  getItem: async (key: string) => (await store.read([key]))[0]?.[1] ?? null,
  setItem: async (key: string, value: string) => void (await store.write([[key, value]])),
  removeItem: async (key: string) => void (await store.write([[key, null]])),
});
