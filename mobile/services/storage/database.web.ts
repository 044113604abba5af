import { openDB, type DBSchema, type IDBPDatabase } from 'idb';

interface Stores extends DBSchema {
  values: { key: string; value: string };
  files: { key: string; value: ArrayBuffer };
}

let connection: IDBPDatabase<Stores> | undefined;

export async function database(): Promise<IDBPDatabase<Stores>> {
  connection ??= await openDB<Stores>('repair-record', 1, {
    upgrade(created) {
      created.createObjectStore('values');
      created.createObjectStore('files');
    },
    terminated: () => (connection = undefined),
  });
  return connection;
}

export const startingWith = (prefix: string) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);
