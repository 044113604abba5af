import type { Entity, Row } from '@repair-record/core';
import { flag, ROWS_PER_STATEMENT, type Database, type Tables } from '../db/tables';
import { digest } from '../digest';

export type StoredRow<E extends Entity = Entity> = Row<E> & {
  companyId: string;
  createdBy: string;
};

export const isDeleted = (row: Row): boolean => 'deleted' in row && row.deleted;

export const feedbackLookup = (companyId: string, normalisedText: string): string =>
  digest(companyId + normalisedText);

export function parentOf(row: StoredRow): string {
  if ('drawingId' in row) return row.drawingId;
  return 'propertyId' in row ? row.propertyId : row.companyId;
}

function lookupOf(row: StoredRow): string | null {
  if (isDeleted(row)) return null;
  if ('drawingId' in row) return row.repairTypeId;
  if ('imageRef' in row) return row.imageRef;
  return 'normalisedText' in row ? feedbackLookup(row.companyId, row.normalisedText) : null;
}

/** Stores rows under new sequence numbers. Needs the company's write lock. */
export async function writeRows(
  tx: Database,
  companyId: string,
  entity: Entity,
  rows: StoredRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const { lastSeq } = await tx
    .updateTable('companies')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', rows.length) }))
    .where('id', '=', companyId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const records = rows.map((row, index): Tables['records'] => {
    const body = JSON.stringify(row);
    return {
      id: row.id,
      companyId,
      entity,
      seq: lastSeq - rows.length + index + 1,
      parentId: parentOf(row),
      lookup: lookupOf(row),
      deleted: flag(isDeleted(row)),
      bytes: Buffer.byteLength(body),
      body,
    };
  });
  for (let from = 0; from < records.length; from += ROWS_PER_STATEMENT) {
    await tx
      .insertInto('records')
      .values(records.slice(from, from + ROWS_PER_STATEMENT))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            seq: ref('excluded.seq'),
            lookup: ref('excluded.lookup'),
            deleted: ref('excluded.deleted'),
            bytes: ref('excluded.bytes'),
            body: ref('excluded.body'),
          }))
          .where('records.companyId', '=', companyId),
      )
      .execute();
  }
}

/** A company's types or properties, a property's drawings or items, or a drawing's plots. */
export async function liveChildren<E extends Entity>(
  db: Database,
  parentId: string,
  entity: E,
): Promise<StoredRow<E>[]> {
  const records = await db
    .selectFrom('records')
    .select('body')
    .where('parentId', '=', parentId)
    .where('entity', '=', entity as Entity)
    .where('deleted', '=', 0)
    .orderBy('seq')
    .execute();
  return records.map(({ body }) => JSON.parse(body));
}
