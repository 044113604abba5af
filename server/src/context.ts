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
  return { config, db, files: await FileStore.open(db, config.dataDir) };
}
