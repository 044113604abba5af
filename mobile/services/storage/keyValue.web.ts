import { unwrap } from 'idb';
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

  async write(entries, expected) {
    const transaction = (await database()).transaction('values', 'readwrite', {
      durability: 'strict',
    });
    const { store, done } = transaction;
    const writeEntries = async () => {
      if (expected && ((await store.get(expected[0])) ?? null) !== expected[1]) return false;
      try {
        // A request that fails aborts the transaction, which rejects `done`.
        const plain = unwrap(store);
        for (const [key, value] of entries) {
          if (value === null) plain.delete(key);
          else plain.put(value, key);
        }
      } catch (error) {
        transaction.abort();
        throw error;
      }
      return true;
    };
    const [written] = await Promise.all([writeEntries(), done]);
    return written;
  },
};
