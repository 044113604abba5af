import { database, startingWith } from './database.web';
import type { Entry, KeyValueStore } from './types';

export const keyValue: KeyValueStore = {
  keys: async (prefix) => (await database()).getAllKeys('values', startingWith(prefix)),

  async read(keys) {
    const { store } = (await database()).transaction('values');
    return Promise.all(
      keys.map(async (key): Promise<Entry> => [key, (await store.get(key)) ?? null]),
    );
  },

  async readAll(prefix) {
    const { store } = (await database()).transaction('values');
    const range = startingWith(prefix);
    const [keys, values] = await Promise.all([store.getAllKeys(range), store.getAll(range)]);
    return keys.map((key, index) => [key, values[index]]);
  },

  async write(steps, expected) {
    const { store, done } = (await database()).transaction('values', 'readwrite', {
      durability: 'strict',
    });
    const writeSteps = async () => {
      if (expected && ((await store.get(expected[0])) ?? null) !== expected[1]) return false;
      await Promise.all(
        steps
          .flat()
          .map(async ([key, value]) =>
            value === null ? store.delete(key) : store.put(value, key),
          ),
      );
      return true;
    };
    const [written] = await Promise.all([writeSteps(), done]);
    return written;
  },
};
