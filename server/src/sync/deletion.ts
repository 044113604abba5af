import {
  ENTITIES,
  ENTITY_TABLE,
  fileOf,
  hasChildren,
  isDeleted,
  parentIdOf,
  RESTORE_DAYS,
  seqOf,
  stampAfter,
  type Counted,
  type Deletion,
  type Entity,
} from '@repair-record/core';
import { ROWS_PER_STATEMENT, type Database } from '../db/tables';
import { notFound } from '../http/apiError';
import { forgetUnusedImages } from '../media/unusedImages';
import { DAY, timestamp } from '../time';
import type { Batch } from './batch';
import { childRecords, findRow, liveChildren, readRow, writeRows } from './records';
import type { StoredRow, Writer } from './records';

/** A property's own rows get markers. What lies deeper is hidden, and dropped with its parent. */
const getsMarker = (entity: Entity) => ENTITY_TABLE[entity].parent?.entity === 'property';

const oldestRestorable = () => timestamp(-RESTORE_DAYS * DAY);

const newVersion = (row: StoredRow, deleted: boolean, deletedWith?: string) =>
  ({ ...row, deleted, deletedWith, updatedAt: stampAfter(row.updatedAt, Date.now()) }) as StoredRow;

/** Each set of rows that deleting this one would take along, parents first. */
async function familyOf(tx: Database, entity: Entity, id: string) {
  const family: { entity: Entity; parentId: string }[] = [];
  for (const child of ENTITY_TABLE[entity].children) {
    family.push({ entity: child, parentId: id });
    if (!hasChildren(child)) continue;
    for (const row of await liveChildren(tx, id, child)) {
      family.push(...(await familyOf(tx, child, row.id)));
    }
  }
  return family;
}

/** Whether there are more plots than were counted, or a colleague's work that was not yet pulled. */
export async function workArrived(batch: Batch, entity: Entity, id: string, counted: Counted) {
  const { tx, member, epoch } = batch;
  const seen = seqOf(counted.cursor, epoch);
  const isUnseen = ({ seq, writtenBy }: { seq: number; writtenBy: string }) =>
    seen > 0 && seq > seen && writtenBy !== member.id;
  const itself = tx.selectFrom('records').select(['seq', 'writtenBy']).where('id', '=', id);
  if ((await itself.execute()).some(isUnseen)) return true;
  let plots = 0;
  for (const set of await familyOf(tx, entity, id)) {
    const live = await childRecords(tx, set.parentId, set.entity)
      .select(['seq', 'writtenBy'])
      .where('deleted', '=', 0)
      .execute();
    if (live.some(isUnseen)) return true;
    if (set.entity === 'plot') plots += live.length;
  }
  return plots > counted.plots;
}

/** A deletion that is resent after a backup was restored must not take plots made since. */
export async function wasPlottedSince({ tx }: Batch, entity: Entity, id: string, time: string) {
  for (const set of await familyOf(tx, entity, id)) {
    if (set.entity !== 'plot') continue;
    const live = childRecords(tx, set.parentId, set.entity).select('id').where('deleted', '=', 0);
    if (await live.where('updatedAt', '>', time).limit(1).executeTakeFirst()) return true;
  }
  return false;
}

async function forgetExports(tx: Database, propertyId: string): Promise<string[]> {
  const results = tx
    .selectFrom('exportJobs')
    .select('fileRef')
    .where('propertyId', '=', propertyId);
  const files = await tx.deleteFrom('files').where('ref', 'in', results).returning('ref').execute();
  await tx.deleteFrom('exportJobs').where('propertyId', '=', propertyId).execute();
  return files.map(({ ref }) => ref);
}

/** For a row that was just deleted. Returns the files to erase after the commit. */
export async function takeFamily(tx: Database, writer: Writer, root: Entity, id: string) {
  for (const { entity, parentId } of await familyOf(tx, root, id)) {
    if (getsMarker(entity)) {
      const rows = await liveChildren(tx, parentId, entity);
      const markers = rows.map((row) => newVersion(row, true, id));
      await writeRows(tx, writer.companyId, entity, markers, writer.id);
    } else {
      const records = tx.updateTable('records').set({ deletedWith: id });
      await records.where('parentId', '=', parentId).where('entity', '=', entity).execute();
    }
  }
  return root === 'property' ? forgetExports(tx, id) : [];
}

/** For a row that was just restored. Every row is written again, so that devices pull it. */
export async function returnFamily(tx: Database, writer: Writer, id: string): Promise<void> {
  const taken = tx.selectFrom('records').select(['entity', 'body']).where('deletedWith', '=', id);
  for (;;) {
    const records = await taken.limit(ROWS_PER_STATEMENT).execute();
    if (records.length === 0) return;
    for (const entity of ENTITIES) {
      const rows = records
        .filter((record) => record.entity === entity)
        .map(({ body }) => readRow(entity, body))
        .map((row) => (getsMarker(entity) ? newVersion(row, false) : row));
      await writeRows(tx, writer.companyId, entity, rows, writer.id);
    }
  }
}

const deletedRoots = (db: Database, companyId: string) =>
  db.selectFrom('records').where('companyId', '=', companyId).where('scope', '=', companyId);

/** Brings back a property or drawing. A drawing needs its property, so that comes back too. */
export async function restoreDeleted(tx: Database, writer: Writer, id: string): Promise<void> {
  const record = await deletedRoots(tx, writer.companyId)
    .select(['entity', 'body', 'deletedAt', 'deletedWith'])
    .where('id', '=', id)
    .executeTakeFirst();
  if (!record || !hasChildren(record.entity)) throw notFound();
  const { entity, body, deletedAt, deletedWith } = record;
  const row = readRow(entity, body);
  if (!isDeleted(row)) return;
  if (deletedWith) return restoreDeleted(tx, writer, deletedWith);
  if (!deletedAt || deletedAt < oldestRestorable()) throw notFound();

  const parentId = parentIdOf(entity, row);
  if (parentId) await restoreDeleted(tx, writer, parentId);
  const restored = newVersion(row, false);
  const fieldTimes = { ...row.fieldTimes, deleted: restored.updatedAt };
  await writeRows(tx, writer.companyId, entity, [{ ...restored, fieldTimes }], writer.id);
  await returnFamily(tx, writer, id);
}

/** Newest first. */
export async function listDeleted(db: Database, companyId: string): Promise<Deletion[]> {
  const records = await deletedRoots(db, companyId)
    .select(['id', 'entity', 'body', 'parentId', 'deletedAt'])
    .select(({ selectFrom }) =>
      selectFrom('members').select('email').whereRef('members.id', '=', 'writtenBy').as('email'),
    )
    .where('deletedAt', '>=', oldestRestorable())
    .orderBy('seq', 'desc')
    .$narrowType<{ entity: Deletion['entity']; deletedAt: string }>()
    .execute();
  const deletions: Deletion[] = [];
  for (const { id, entity, body, parentId, deletedAt, email } of records) {
    const { plotCount } = await db
      .selectFrom('records')
      .select(({ fn }) => fn.countAll<number>().as('plotCount'))
      .where('deletedWith', '=', id)
      .where('entity', '=', 'plot')
      .where('deleted', '=', 0)
      .executeTakeFirstOrThrow();
    const { name } = readRow(entity, body);
    const propertyName = (await findRow(db, companyId, 'property', parentId))?.name;
    deletions.push({
      id,
      entity,
      name,
      propertyName,
      plotCount,
      deletedAt,
      deletedBy: email ?? '',
    });
  }
  return deletions;
}

/** A device that has been away for longer must still learn that the row is gone. */
function bareMarker(entity: Entity, row: StoredRow): string {
  const { parent } = ENTITY_TABLE[entity];
  const { id, updatedAt, companyId } = row;
  const place = parent && { [parent.field]: parentIdOf(entity, row) };
  return JSON.stringify({ id, updatedAt, deleted: true, ...place, companyId });
}

/** Erases a row and all beneath it, but for markers. Returns the files that they named. */
async function erase(tx: Database, entity: Entity, row: StoredRow): Promise<string[]> {
  const refs = [fileOf(entity, row) ?? []].flat();
  for (const child of ENTITY_TABLE[entity].children) {
    if (getsMarker(child)) {
      const records = await childRecords(tx, row.id, child).select('body').execute();
      for (const { body } of records) refs.push(...(await erase(tx, child, readRow(child, body))));
    } else {
      const records = tx.deleteFrom('records').where('parentId', '=', row.id);
      await records.where('entity', '=', child).execute();
    }
  }
  const body = bareMarker(entity, row);
  await tx
    .updateTable('records')
    .set({ body, bytes: body.length, lookup: null, deletedAt: null, deletedWith: null })
    .where('id', '=', row.id)
    .execute();
  return refs;
}

/** Erases what can no longer be restored. Returns the files to erase after the commit. */
export async function eraseExpired(tx: Database, companyId: string): Promise<string[]> {
  const expired = await deletedRoots(tx, companyId)
    .select(['entity', 'body'])
    .where('deletedAt', '<', oldestRestorable())
    .execute();
  const unused: string[] = [];
  for (const { entity, body } of expired) {
    for (const ref of await erase(tx, entity, readRow(entity, body))) {
      unused.push(...(await forgetUnusedImages(tx, companyId, { ref })));
    }
  }
  return unused;
}
