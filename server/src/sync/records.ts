import {
  ENTITY_TABLE,
  fileOf,
  hasChildren,
  isDeleted,
  parentIdOf,
  withDefaults,
  type Entity,
  type Member,
  type Row,
} from '@repair-record/core';
import { flag, ROWS_PER_STATEMENT, type Database, type Tables } from '../db/tables';
import { digest } from '../digest';
import { timestamp } from '../time';

export type StoredRow<E extends Entity = Entity> = Row<E> & { companyId: string };

export type Writer = Pick<Member, 'id' | 'companyId'>;

export const readRow = <E extends Entity>(entity: E, body: string) =>
  withDefaults(entity, JSON.parse(body)) as StoredRow<E>;

export const feedbackLookup = (companyId: string, normalisedText: string): string =>
  digest(companyId + normalisedText);

const LOOKUPS: { [E in Entity]?: (row: StoredRow<E>) => string | undefined } = {
  plot: (plot) => (plot.deleted ? undefined : plot.repairTypeId),
  assignmentFeedback: (entry) => feedbackLookup(entry.companyId, entry.normalisedText),
};

const lookupOf = <E extends Entity>(entity: E, row: StoredRow<E>): string | null =>
  fileOf(entity, row) ?? LOOKUPS[entity]?.(row) ?? null;

/** The property that each of these parents is, or lies in. */
async function propertiesOf(tx: Database, parentIds: string[]): Promise<Map<string, string>> {
  const parents = await tx
    .selectFrom('records')
    .select(['id', 'entity', 'parentId'])
    .where('id', 'in', [...new Set(parentIds)])
    .execute();
  return new Map(
    parents.map(({ id, entity, parentId }) => [id, entity === 'property' ? id : parentId]),
  );
}

async function writePage(tx: Database, writer: Writer, entity: Entity, rows: StoredRow[]) {
  const { companyId } = writer;
  const { lastSeq } = await tx
    .updateTable('companies')
    .set((eb) => ({ lastSeq: eb('lastSeq', '+', rows.length) }))
    .where('id', '=', companyId)
    .returning('lastSeq')
    .executeTakeFirstOrThrow();
  const parentIds = rows.map((row) => parentIdOf(entity, row) ?? companyId);
  const scopes = ENTITY_TABLE[entity].heldByProperty && (await propertiesOf(tx, parentIds));
  const records = rows.map((row, index): Tables['records'] => {
    const body = JSON.stringify(row);
    const isRestorable = isDeleted(row) && hasChildren(entity) && !row.deletedWith;
    return {
      id: row.id,
      companyId,
      entity,
      seq: lastSeq - rows.length + index + 1,
      parentId: parentIds[index],
      scope: scopes?.get(parentIds[index]) ?? companyId,
      lookup: lookupOf(entity, row),
      updatedAt: row.updatedAt,
      writtenBy: writer.id,
      deleted: flag(isDeleted(row)),
      deletedWith: row.deletedWith ?? null,
      deletedAt: isRestorable ? timestamp() : null,
      bytes: Buffer.byteLength(body),
      body,
    };
  });
  const columns = Object.keys(records[0]) as (keyof Tables['records'])[];
  await tx
    .insertInto('records')
    .values(records)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet(({ ref }) =>
          Object.fromEntries(columns.map((column) => [column, ref(`excluded.${column}`)])),
        )
        .where('records.companyId', '=', companyId),
    )
    .execute();
}

/** Stores rows under new sequence numbers. Needs the company's write lock. */
export async function writeRows(
  tx: Database,
  companyId: string,
  entity: Entity,
  rows: StoredRow[],
  memberId = '',
): Promise<void> {
  const writer = { id: memberId, companyId };
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    await writePage(tx, writer, entity, rows.slice(from, from + ROWS_PER_STATEMENT));
  }
}

export const childRecords = (db: Database, parentId: string, entity: Entity) =>
  db.selectFrom('records').where('parentId', '=', parentId).where('entity', '=', entity);

/** A company's types or properties, a property's drawings or items, or a drawing's plots. */
export async function liveChildren<E extends Entity>(
  db: Database,
  parentId: string,
  entity: E,
): Promise<StoredRow<E>[]> {
  const records = await childRecords(db, parentId, entity)
    .select('body')
    .where('deleted', '=', 0)
    .orderBy('seq')
    .execute();
  return records.map(({ body }) => readRow(entity, body));
}

/** The company's row of that id, even if it is deleted. */
export async function findRow<E extends Entity>(
  db: Database,
  companyId: string,
  entity: E,
  id: string,
): Promise<StoredRow<E> | undefined> {
  const record = await db
    .selectFrom('records')
    .select('body')
    .where('id', '=', id)
    .where('companyId', '=', companyId)
    .where('entity', '=', entity as Entity)
    .executeTakeFirst();
  return record && readRow(entity, record.body);
}
