import type { Database, Table, Tables } from '../db/tables';

/** Every table with its key, each after those that it refers to. */
export const TABLE_KEYS = {
  companies: 'id',
  members: 'id',
  sessions: 'tokenHash',
  verificationLinks: 'tokenHash',
  attempts: 'key',
  records: 'id',
  appliedChanges: 'key',
  files: 'ref',
  exportJobs: 'id',
} as const satisfies { [T in Table]: keyof Tables[T] };

// A row can be a plot of 2,000 vertices.
const PAGE_ROWS = 500;

/** Adds the rows that the target lacks, a page at a time. */
export async function copyTable(source: Database, target: Database, table: Table): Promise<void> {
  const key = TABLE_KEYS[table];
  for (let after = ''; ;) {
    const rows = await source
      .selectFrom(table)
      .selectAll()
      .where(key, '>', after)
      .orderBy(key)
      .limit(PAGE_ROWS)
      .execute();
    if (rows.length === 0) return;
    await target
      .insertInto(table)
      .values(rows)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    after = rows[rows.length - 1][key];
  }
}
