import { mkdir } from 'node:fs/promises';
import type { Config } from './config';
import { openDatabase } from './db/open';
import type { Database } from './db/tables';
import { FileStore } from './media/fileStore';

export interface AppContext {
  config: Config;
  db: Database;
  files: FileStore;
}

/** Opens the data, creating and migrating it as needed. Close it with `db.destroy()`. */
export async function openContext(config: Config): Promise<AppContext> {
  const db = await openDatabase(config);
  const files = new FileStore(db, config.dataDir);
  await mkdir(files.folder, { recursive: true });
  return { config, db, files };
}
