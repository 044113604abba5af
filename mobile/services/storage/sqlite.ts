import AsyncStorage from '@react-native-async-storage/async-storage';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { StorageError } from './StorageError';
import type { Entry } from './types';

/** Android's AsyncStorage builds each answer whole on its small Java heap. */
const KEYS_PER_READ = 100;

/** Two statements however many entries, since each call crosses to native code. */
export async function putEntries(db: SQLiteDatabase, entries: readonly Entry[]): Promise<void> {
  const latest = [...new Map(entries)];
  const stored = latest.filter(([, value]) => value !== null);
  const removed = latest.filter(([, value]) => value === null).map(([key]) => key);
  if (stored.length > 0) {
    await db.runAsync(
      'REPLACE INTO entries SELECT key, value FROM json_each(?)',
      JSON.stringify(Object.fromEntries(stored)),
    );
  }
  if (removed.length > 0) {
    await db.runAsync(
      'DELETE FROM entries WHERE key IN (SELECT value FROM json_each(?))',
      JSON.stringify(removed),
    );
  }
}

/** Each commits together with its number, so one that is cut short starts again. */
const MIGRATIONS: readonly ((db: SQLiteDatabase) => Promise<void>)[] = [
  // Version 1.0.0 kept everything in AsyncStorage, which Android deletes if it fails to open.
  async (db) => {
    await db.execAsync('CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT NOT NULL)');
    const keys = await AsyncStorage.getAllKeys();
    for (let from = 0; from < keys.length; from += KEYS_PER_READ) {
      await putEntries(db, await AsyncStorage.multiGet(keys.slice(from, from + KEYS_PER_READ)));
    }
  },
  // On iOS, `clear` fails where nothing was ever stored.
  async () => {
    const keys = await AsyncStorage.getAllKeys();
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
];

export async function migrate(db: SQLiteDatabase): Promise<void> {
  const row = await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new StorageError('app-too-old');
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await db.withTransactionAsync(async () => {
      await migration(db);
      await db.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

async function open(): Promise<SQLiteDatabase> {
  const db = await openDatabaseAsync('repair-record.db');
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  await migrate(db);
  return db;
}

let connection: SQLiteDatabase | undefined;
let lastTurn: Promise<unknown> = Promise.resolve();

/** One task at a time: on a shared connection, any other would join an open transaction. */
export function withDatabase<Result>(
  task: (db: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const turn = lastTurn.then(async () => task((connection ??= await open())));
  lastTurn = turn.catch(() => undefined);
  return turn;
}
