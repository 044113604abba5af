import { putEntries, withDatabase } from './sqlite';
import type { Entry, KeyValueStore } from './types';

interface Row {
  key: string;
  value: string;
}

const select = <Selected>(query: string, ...parameters: string[]) =>
  withDatabase((db) => db.getAllAsync<Selected>(query, parameters));

const startingWith = <Column extends keyof Row>(prefix: string, ...columns: Column[]) =>
  select<Pick<Row, Column>>(
    `SELECT ${columns.join()} FROM entries WHERE key >= ? AND key < ? ORDER BY key`,
    prefix,
    `${prefix}\uffff`,
  );

export const keyValue: KeyValueStore = {
  keys: async (prefix) => (await startingWith(prefix, 'key')).map(({ key }) => key),

  async read(keys) {
    const rows = await select<Row>(
      'SELECT key, value FROM entries WHERE key IN (SELECT value FROM json_each(?))',
      JSON.stringify(keys),
    );
    const values = new Map(rows.map(({ key, value }) => [key, value]));
    return keys.map((key): Entry => [key, values.get(key) ?? null]);
  },

  readAll: async (prefix) =>
    (await startingWith(prefix, 'key', 'value')).map(({ key, value }) => [key, value]),

  // A tablet runs one copy of the app, so there is no other writer to check for.
  async write(entries) {
    await withDatabase((db) => db.withTransactionAsync(() => putEntries(db, entries)));
    return true;
  },
};
