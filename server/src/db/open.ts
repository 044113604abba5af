import { CamelCasePlugin, Kysely, Migrator, PostgresDialect, type Dialect } from 'kysely';
import { mkdir } from 'node:fs/promises';
import pg from 'pg';
import type { Config } from '../config';
import { logError } from '../log';
import { MIGRATIONS } from './migrations';
import { sqliteDialect } from './sqlite';
import type { Database, Tables } from './tables';

function postgresDialect(connectionString: string): Dialect {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString });
  // Unheard, a connection that the database drops would end the process.
  pool.on('connect', (client) => client.on('error', (error) => logError('Database', error)));
  pool.on('error', () => {});
  return new PostgresDialect({ pool });
}

export async function openDatabase({
  dataDir,
  databaseUrl,
}: Pick<Config, 'dataDir' | 'databaseUrl'>): Promise<Database> {
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const dialect = databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir);
  const db = new Kysely<Tables>({ dialect, plugins: [new CamelCasePlugin()] });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
