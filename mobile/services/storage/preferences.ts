import { keyValue } from './keyValue';
import { itemsOf, scoped } from './scoped';

/** What belongs to the device rather than to a member. */
type Preference = 'language' | 'serverUrl';

const items = itemsOf(scoped(keyValue, 'preferences'));

/** An unreadable preference falls back to its default. */
export const readPreference = (name: Preference) => items.getItem(name).catch(() => null);

export const writePreference = (name: Preference, value: string) => items.setItem(name, value);
