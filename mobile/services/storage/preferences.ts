import { STORAGE_KEYS } from './keys';
import { keyValue } from './keyValue';
import { itemsOf } from './scoped';

/** What belongs to the device rather than to a member. */
type Preference = 'language' | 'serverUrl';

const items = itemsOf(keyValue);

/** An unreadable preference falls back to its default. */
export const readPreference = (name: Preference) =>
  items.getItem(STORAGE_KEYS.device[name]).catch(() => null);

export const writePreference = (name: Preference, value: string) =>
  items.setItem(STORAGE_KEYS.device[name], value);
