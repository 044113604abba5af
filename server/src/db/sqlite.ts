import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
} from 'kysely';
import { join } from 'node:path';

export const SQLITE_FILE = 'database.sqlite';

class Adapter extends SqliteAdapter {
  // A start that is killed during a migration then leaves no half-made tables.
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Driver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database });
  }

  // On a full disk SQLite has rolled back already, and a second try would hide the cause.
  override async rollbackTransaction(connection: DatabaseConnection) {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

export function sqliteDialect(dataDir: string): Dialect {
  const database = new Sqlite(join(dataDir, SQLITE_FILE), { timeout: 30_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  // Random ids scatter a large push over many pages: keep them in memory, and merge them less often.
  database.pragma('temp_store = MEMORY');
  database.pragma('cache_size = -48000');
  database.pragma('wal_autocheckpoint = 10000');
  const dialect = new SqliteDialect({ database });
  dialect.createAdapter = () => new Adapter();
  dialect.createDriver = () => new Driver(database);
  return dialect;
}
