import {
  acceptedStamp,
  ENTITY_TABLE,
  fieldsIn,
  fieldTime,
  hasChildren,
  isDeleted,
  mergeFields,
  parentIdOf,
  pickFields,
  sameValue,
  timeField,
  type Fields,
  type PushResult,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import { parseOrReject, Rejection, type Batch, type IncomingChange } from './batch';
import { checkReferences, checkRow, prepareChange } from './checks';
import { wasPlottedSince, workArrived } from './deletion';
import type { StoredRow } from './records';

export type Outcome = Pick<PushResult, 'status' | 'lost' | 'unseen'>;

const timesSchema = v.object({
  updatedAt: v.optional(timeField),
  createdAt: v.optional(timeField),
  fieldTimes: v.optional(v.record(v.string(), timeField)),
});

/** When the change's fields were written. Only a resent row has more than one time. */
function timesOf(batch: Batch, change: IncomingChange, stored: Row | undefined) {
  const { entity, payload, resent } = change;
  const accept = (time: string | undefined) => acceptedStamp(time, stored?.updatedAt, batch.now);
  const sent = parseOrReject(timesSchema, resent ? payload : { updatedAt: payload.updatedAt });
  const updatedAt = accept(sent.updatedAt);
  const edited = ENTITY_TABLE[entity].content.filter((field) => sent.fieldTimes?.[field]);
  const fieldTimes = edited.map((field) => [field, accept(sent.fieldTimes?.[field])] as const);
  return {
    updatedAt,
    createdAt: sent.createdAt ? accept(sent.createdAt) : updatedAt,
    ...(edited.length > 0 && { fieldTimes: Object.fromEntries(fieldTimes) }),
  };
}

/** A resent row keeps its author. */
async function authorOf(batch: Batch, { payload: { createdBy }, resent }: IncomingChange) {
  const isKept = resent && typeof createdBy === 'string' && (await batch.isColleague(createdBy));
  return isKept ? createdBy : batch.member.id;
}

/** False if the parent is deleted. A row never moves to another. */
function parentIsLive(batch: Batch, { entity, payload }: IncomingChange, stored: Row | undefined) {
  const { parent } = ENTITY_TABLE[entity];
  const storedId = stored && parentIdOf(entity, stored);
  const id = parentIdOf(entity, payload)?.toLowerCase() ?? storedId;
  if (!parent || id === undefined) return true;
  const row = batch.require(parent.entity, id);
  if (stored && id !== storedId) throw new Rejection('invalid', `${parent.field}: it cannot move`);
  return !isDeleted(row);
}

/** A deleted property or drawing returns only by being restored, which a resent row may report. */
const isRestoredCopy = ({ resent, payload }: IncomingChange, times: Row['fieldTimes'], row: Row) =>
  resent && !isDeleted(payload) && (times?.deleted ?? '') > fieldTime(row, 'deleted');

function takesUnseenWork(batch: Batch, { entity, counted, resent }: IncomingChange, row: Row) {
  if (resent) return wasPlottedSince(batch, entity, row.id, fieldTime(row, 'deleted'));
  return counted !== undefined && workArrived(batch, entity, row.id, counted);
}

/** Lays a change over what the server holds. The row is `stored` itself if nothing is to be written. */
export async function decide(batch: Batch, sent: IncomingChange): Promise<Outcome & { row: Row }> {
  const change = await prepareChange(batch, sent);
  const { entity, payload, base } = change;
  const { schema, content } = ENTITY_TABLE[entity];
  const stored = batch.find(entity, payload.id);
  const times = timesOf(batch, change, stored);

  const isOrphan = !parentIsLive(batch, change, stored);
  if (stored && hasChildren(entity) && isDeleted(stored)) {
    const isRestored = !isOrphan && isRestoredCopy(change, times.fieldTimes, stored);
    if (!isRestored) return { status: 'superseded', row: stored };
  }
  if (isOrphan) throw new Rejection('parent-deleted');

  const fields = fieldsIn(entity, payload);
  const given = {
    ...stored,
    ...pickFields(payload, fields),
    id: payload.id,
    fieldTimes: undefined,
  };
  const wanted: Row = parseOrReject(schema, { ...given, ...times });
  await checkReferences(batch, entity, wanted, stored);
  let row = stored
    ? mergeFields<Row>(stored, wanted, fields)
    : { ...wanted, createdBy: await authorOf(batch, change) };
  if (row !== stored) {
    // Fields that are each valid may not be so together.
    if (stored) parseOrReject(schema, row);
    row = await checkRow(entity, { batch, change, row, stored: stored as StoredRow | undefined });
    if (isDeleted(row) && (await takesUnseenWork(batch, change, row))) {
      throw new Rejection('work-arrived');
    }
  }

  const differing = (names: string[], a: Fields, b: Fields) =>
    names.filter((field) => !sameValue(a[field], b[field]));
  const lost = differing(fields, wanted, row);
  const relied = base ? content.filter((field) => field in base || fields.includes(field)) : [];
  const unseen = stored && base ? differing(relied, base, stored) : [];
  const changesNothing = stored && differing(fields, stored, row).length === 0;
  return {
    status: changesNothing && lost.length > 0 ? 'superseded' : 'applied',
    row,
    ...(lost.length > 0 && { lost }),
    ...(stored && unseen.length > 0 && { unseen: pickFields(stored, unseen) }),
  };
}
