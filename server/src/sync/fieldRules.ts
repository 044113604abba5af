import {
  acceptedStamp,
  ENTITY_SCHEMAS,
  idField,
  mergeFields,
  nextSortOrder,
  stampAfter,
  timeField,
  typeConflict,
  type AssignmentFeedback,
  type Drawing,
  type Entity,
  type RepairType,
  type Row,
  type SettlementItem,
} from '@repair-record/core';
import * as v from 'valibot';
import { parseOrReject, Rejection, type Batch, type IncomingChange, type Verdict } from './batch';
import { feedbackLookup, isDeleted, liveChildren } from './records';

// Rows other than plots travel as changed fields, laid over what the server holds.

type Check<E extends Entity> = (row: Row<E>, stored: Row<E> | undefined) => void | Promise<void>;

async function merge<E extends Entity>(
  batch: Batch,
  entity: E,
  { payload, resent }: IncomingChange,
  check?: Check<E>,
): Promise<Verdict<E>> {
  const stored = batch.find(entity, payload.id);
  if (stored && isDeleted(stored)) return { status: 'superseded', row: stored };

  // A row sent again after a restore keeps its time, so the newest copy on any device wins.
  const updatedAt = resent
    ? acceptedStamp(parseOrReject(timeField, payload.updatedAt), stored?.updatedAt, batch.now)
    : stampAfter(stored?.updatedAt, batch.now);
  if (stored && updatedAt <= stored.updatedAt) return { status: 'superseded', row: stored };

  const merged = mergeFields<Row>(stored, { ...payload, updatedAt });
  const row = parseOrReject(ENTITY_SCHEMAS[entity], merged) as Row<E>;
  await check?.(row, stored);
  return { status: 'applied', row };
}

async function isPlotted({ tx }: Batch, type: RepairType): Promise<boolean> {
  const plots = tx.selectFrom('records').select('id').where('lookup', '=', type.id);
  return (await plots.limit(1).execute()).length > 0;
}

export async function decideRepairType(batch: Batch, change: IncomingChange) {
  if (batch.member.role !== 'admin') throw new Rejection('admin-only');
  if (change.payload.deleted) throw new Rejection('invalid', 'deleted: archive the type instead');
  const types = await liveChildren(batch.tx, batch.member.companyId, 'repairType');
  const others = types.filter(({ id }) => id !== change.payload.id);
  return merge(batch, 'repairType', change, async (type, stored) => {
    if (!stored && !('sortOrder' in change.payload)) type.sortOrder = nextSortOrder(others);
    if (stored && stored.shape !== type.shape && (await isPlotted(batch, type))) {
      throw new Rejection('shape-in-use');
    }
    const conflict = typeConflict(type, others);
    if (conflict) throw new Rejection(conflict);
  });
}

export const decideProperty = (batch: Batch, change: IncomingChange) =>
  merge(batch, 'property', change);

type PropertyChild = Drawing | SettlementItem;

function checkProperty(batch: Batch, row: PropertyChild, stored: PropertyChild | undefined): void {
  // A live row's property is live, since deleting a property deletes its rows.
  if (stored?.propertyId === row.propertyId) return;
  const property = batch.require('property', row.propertyId);
  if (stored) throw new Rejection('invalid', 'propertyId: it stays in its property');
  if (property.deleted && !row.deleted) throw new Rejection('parent-deleted');
}

async function checkImage({ tx, member }: Batch, drawing: Drawing): Promise<void> {
  if (!v.is(idField, drawing.imageRef)) throw new Rejection('not-found', 'imageRef');
  // A deleted drawing's image may be gone.
  if (drawing.deleted) return;
  const image = await tx
    .selectFrom('files')
    .select(['widthPx', 'heightPx'])
    .where('ref', '=', drawing.imageRef)
    .where('companyId', '=', member.companyId)
    .where('kind', '=', 'image')
    .executeTakeFirst();
  if (!image) throw new Rejection('not-found', 'imageRef');
  if (image.widthPx !== drawing.widthPx || image.heightPx !== drawing.heightPx) {
    throw new Rejection('invalid', `widthPx: the image is ${image.widthPx}×${image.heightPx}`);
  }
}

export const decideDrawing = (batch: Batch, change: IncomingChange) =>
  merge(batch, 'drawing', change, async (drawing, stored) => {
    checkProperty(batch, drawing, stored);
    await checkImage(batch, drawing);
  });

export const decideSettlementItem = (batch: Batch, change: IncomingChange) =>
  merge(batch, 'settlementItem', change, (item, stored) => {
    checkProperty(batch, item, stored);
    if (item.repairTypeId && item.repairTypeId !== stored?.repairTypeId) {
      batch.require('repairType', item.repairTypeId);
    }
  });

async function feedbackFor(batch: Batch, text: unknown): Promise<AssignmentFeedback | undefined> {
  if (typeof text !== 'string') return undefined;
  const record = await batch.tx
    .selectFrom('records')
    .select('id')
    .where('lookup', '=', feedbackLookup(batch.member.companyId, text))
    .executeTakeFirst();
  if (!record) return undefined;
  await batch.load([record]);
  return batch.find('assignmentFeedback', record.id);
}

/** One entry per company and text, whichever id a device gave it. */
export async function decideFeedback(batch: Batch, { payload, resent }: IncomingChange) {
  const existing =
    batch.find('assignmentFeedback', payload.id) ??
    (await feedbackFor(batch, payload.normalisedText));
  const fields = {
    ...payload,
    ...(existing && { id: existing.id, normalisedText: existing.normalisedText }),
    ...(!resent && { hits: (existing?.hits ?? 0) + 1 }),
  };
  return merge(batch, 'assignmentFeedback', { payload: fields, resent }, (entry, stored) => {
    if (entry.repairTypeId && entry.repairTypeId !== stored?.repairTypeId) {
      batch.require('repairType', entry.repairTypeId);
    }
  });
}
