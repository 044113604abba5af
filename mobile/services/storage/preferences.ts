import { KEPT_UNDER } from './keys';
import { keyValue } from './keyValue';
import { itemsOf } from './scoped';

/** What belongs to the device rather than to a member. */
type Preference = 'language' | 'serverUrl';

const items = itemsOf(keyValue);

/** An unreadable preference falls back to its default. */
export const readPreference = (name: Preference) =>
  items.getItem(KEPT_UNDER.device[name]).catch(() => null);

export const writePreference = (name: Preference, value: string) =>
  items.setItem(KEPT_UNDER.device[name], value);
