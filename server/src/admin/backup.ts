import { existsSync } from 'node:fs';
import { readdir, rename, rm } from 'node:fs/promises';
import { openContext, type AppContext } from '../context';
import type { Table } from '../db/tables';
import { readConsistently } from '../db/transactions';
import { copyFiles } from './copyFiles';
import { copyTable, TABLE_KEYS } from './copyTable';

const TRIES = 5;

/** Returns the refs of the files that could not be found. */
async function copyData(live: AppContext, dataDir: string): Promise<string[]> {
  const copy = await openContext({ ...live.config, dataDir, databaseUrl: undefined });
  try {
    await readConsistently(live.db, (source) =>
      copy.db.transaction().execute(async (target) => {
        for (const table of Object.keys(TABLE_KEYS) as Table[])
          await copyTable(source, target, table);
      }),
    );
    return await copyFiles(copy.db, live.files, copy.files);
  } finally {
    await copy.db.destroy();
  }
}

/**
 * Writes one moment of the database, with its files, as an SQLite data folder, whichever database
 * the server uses. Returns the refs of files that the server itself has lost.
 */
export async function backUp(live: AppContext, folder: string): Promise<string[]> {
  if (existsSync(folder) && (await readdir(folder)).length > 0) {
    throw new Error(`${folder} is not empty. Name a new folder.`);
  }
  if (!(await live.db.selectFrom('companies').select('id').executeTakeFirst())) {
    throw new Error('There is nothing to back up. Check DATA_DIR and DATABASE_URL.');
  }
  for (let tried = 0; tried < TRIES; tried++) {
    // Only a finished backup gets the name, so that half of one is never trusted.
    const partial = `${folder}.${process.pid}.partial`;
    try {
      const missing = await copyData(live, partial);
      const rows = await live.db.selectFrom('files').select('ref').execute();
      const stillListed = new Set(rows.map(({ ref }) => ref));
      // Otherwise a file was deleted after the database was read, so start again.
      if (missing.every((ref) => stillListed.has(ref))) {
        await rename(partial, folder);
        return missing;
      }
    } finally {
      await rm(partial, { recursive: true, force: true });
    }
  }
  throw new Error('Drawings kept being deleted during the backup. Try again.');
}
