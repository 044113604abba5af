import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Entry, KeyValueStore } from './types';

/** Android builds each answer whole on its small Java heap. */
const KEYS_PER_READ = 100;

export const keyValue: KeyValueStore = {
  keys: async (prefix) => (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix)),

  async read(keys) {
    const entries: Entry[] = [];
    for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
      entries.push(...(await AsyncStorage.multiGet(keys.slice(from, from + KEYS_PER_READ))));
    }
    return entries;
  },

  readAll: async (prefix) => keyValue.read(await keyValue.keys(prefix)),

  // A tablet runs one copy of the app, so there is no other writer to check for.
  async write(steps) {
    for (const step of steps) {
      const stored = step.filter((entry): entry is [string, string] => entry[1] !== null);
      const removed = step.filter(([, value]) => value === null).map(([key]) => key);
      if (stored.length > 0) await AsyncStorage.multiSet(stored);
      if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    }
    return true;
  },
};
