import { randomUUID } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { AppContext } from '../context';
import { openDatabase } from '../db/open';
import { SQLITE_FILE } from '../db/sqlite';
import type { Database } from '../db/tables';
import { FileStore } from '../media/fileStore';
import { timestamp } from '../time';
import { copyFiles } from './copyFiles';
import { copyTable } from './copyTable';

async function clearWork(tx: Database, companyId: string): Promise<void> {
  for (const table of ['records', 'appliedChanges'] as const) {
    await tx.deleteFrom(table).where('companyId', '=', companyId).execute();
  }
}

/** Such as the company that a new server made on its first start, before the restore. */
async function removeIfUnused(tx: Database, companyId: string): Promise<void> {
  const properties = tx.selectFrom('records').select('id').where('parentId', '=', companyId);
  if (await properties.where('entity', '=', 'property').limit(1).executeTakeFirst()) return;
  const members = tx.selectFrom('members').select('id').where('companyId', '=', companyId);
  for (const table of ['sessions', 'verificationLinks'] as const) {
    await tx.deleteFrom(table).where('memberId', 'in', members).execute();
  }
  await clearWork(tx, companyId);
  for (const table of ['files', 'exportJobs', 'members'] as const) {
    await tx.deleteFrom(table).where('companyId', '=', companyId).execute();
  }
  await tx.deleteFrom('companies').where('id', '=', companyId).execute();
}

/** An account that the server still has stays as it is, so no withdrawn access comes back. */
async function restoreAccounts(backup: Database, tx: Database): Promise<void> {
  const present = await tx.selectFrom('members').select(['email', 'companyId']).execute();
  const companyByEmail = new Map(present.map(({ email, companyId }) => [email, companyId]));
  for (const { id, email, companyId } of await backup.selectFrom('members').selectAll().execute()) {
    if (!companyByEmail.has(email)) continue;
    if (companyByEmail.get(email) !== companyId) {
      throw new Error(`${email} belongs to another company here. Restore to an empty server.`);
    }
    for (const table of ['sessions', 'verificationLinks'] as const) {
      await backup.deleteFrom(table).where('memberId', '=', id).execute();
    }
  }
  for (const table of ['members', 'sessions', 'verificationLinks'] as const) {
    await copyTable(backup, tx, table);
  }
}

async function restoreTables(backup: Database, tx: Database): Promise<void> {
  const companies = await backup.selectFrom('companies').selectAll().execute();
  if (companies.length === 0) throw new Error('The backup is empty.');
  // Writing a company's row first makes its pushes wait, and then meet the new epoch.
  for (const company of companies) {
    const renewed = { ...company, epoch: randomUUID() };
    await tx
      .insertInto('companies')
      .values(renewed)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(renewed))
      .execute();
  }
  const restored = new Set(companies.map(({ id }) => id));
  for (const { id } of await tx.selectFrom('companies').select('id').execute()) {
    await (restored.has(id) ? clearWork(tx, id) : removeIfUnused(tx, id));
  }
  await restoreAccounts(backup, tx);
  // Images added since the backup get a new term, for devices to send their drawings again.
  await tx
    .updateTable('files')
    .set({ createdAt: timestamp() })
    .where('kind', '=', 'image')
    .execute();
  for (const table of ['records', 'appliedChanges', 'files', 'exportJobs'] as const) {
    await copyTable(backup, tx, table);
  }
}

/** Puts back the work of the backup's companies, all or nothing. Returns the files it lacks. */
export async function restore(live: AppContext, folder: string): Promise<string[]> {
  if (!existsSync(join(folder, SQLITE_FILE))) throw new Error(`${folder} holds no backup.`);
  // A scratch copy is migrated and edited; the backup itself is only read.
  const dataDir = await mkdtemp(join(live.config.dataDir, 'restoring-'));
  try {
    for (const name of [SQLITE_FILE, `${SQLITE_FILE}-wal`]) {
      const path = join(folder, name);
      if (existsSync(path)) await writeFile(join(dataDir, name), createReadStream(path));
    }
    const backup = await openDatabase({ dataDir, databaseUrl: undefined });
    try {
      const missing = await copyFiles(backup, new FileStore(backup, folder), live.files);
      await live.db.transaction().execute((tx) => restoreTables(backup, tx));
      return missing.filter((ref) => !existsSync(live.files.pathOf(ref)));
    } finally {
      await backup.destroy();
    }
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}
