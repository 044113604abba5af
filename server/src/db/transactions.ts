import type { Database, Tables } from './tables';

/**
 * Runs the company's writers one at a time, across processes. Sequence numbers therefore commit in
 * order, and a pull cannot pass a row that commits late. Inside, use only `tx`.
 */
export function writeAsCompany<T>(
  db: Database,
  companyId: string,
  work: (tx: Database, company: Tables['companies']) => Promise<T>,
): Promise<T> {
  return db.transaction().execute(async (tx) => {
    const company = await tx
      .updateTable('companies')
      .set((eb) => ({ lastSeq: eb.ref('lastSeq') }))
      .where('id', '=', companyId)
      .returningAll()
      .executeTakeFirstOrThrow();
    return work(tx, company);
  });
}

/** Every query in `work` sees the same moment. */
export const readConsistently = <T>(db: Database, work: (tx: Database) => Promise<T>): Promise<T> =>
  db.transaction().setIsolationLevel('repeatable read').execute(work);
