import {
  ENTITIES,
  fileOf,
  geometryProblem,
  idField,
  keyIndexesOnSaving,
  nextSortOrder,
  typeConflict,
  withFreeLook,
  withFreeName,
  type Entity,
  type Fields,
  type Measured,
  type Row,
  type Shape,
} from '@repair-record/core';
import * as v from 'valibot';
import { Rejection, type Batch, type IncomingChange } from './batch';
import { feedbackLookup, liveChildren, type StoredRow } from './records';

// What each entity asks beyond its schema, its parent and the merge rule.

interface Subject<E extends Entity> {
  batch: Batch;
  change: IncomingChange;
  /** With the change merged in. */
  row: Row<E>;
  stored: StoredRow<E> | undefined;
}

/** Refuses the row, or gives it as it is to be stored. */
type Check<E extends Entity> = (subject: Subject<E>) => Row<E> | Promise<Row<E>>;

const withLookup = ({ tx }: Batch, lookup: string) =>
  tx.selectFrom('records').select('id').where('lookup', '=', lookup).limit(1).executeTakeFirst();

const checkType: Check<'repairType'> = async ({ batch, change, row, stored }) => {
  const types = await liveChildren(batch.tx, batch.member.companyId, 'repairType');
  const others = types.filter(({ id }) => id !== row.id);
  let type = row;
  if (!stored) {
    if (!('sortOrder' in change.payload)) type = { ...type, sortOrder: nextSortOrder(others) };
    // A refusal would take along the plots that a device has made with its new type.
    type = withFreeLook(type, others);
    if (change.base || change.resent) type = withFreeName(type, others);
  } else if (stored.shape !== type.shape && (await withLookup(batch, type.id))) {
    // Restorable plots count too: they could not come back under another shape.
    throw new Rejection('shape-in-use');
  }
  const conflict = typeConflict(type, others);
  if (conflict) throw new Rejection(conflict);
  return { ...type, keyIndexes: keyIndexesOnSaving(type, types) };
};

async function requireImage({ tx, member }: Batch, ref: string) {
  if (!v.is(idField, ref)) throw new Rejection('not-found', 'imageRef');
  return tx
    .selectFrom('files')
    .select(['widthPx', 'heightPx'])
    .where('ref', '=', ref)
    .where('companyId', '=', member.companyId)
    .where('kind', '=', 'image')
    .executeTakeFirstOrThrow(() => new Rejection('not-found', 'imageRef'));
}

/** Every row and file that a change names must be the company's, whether or not the change wins. */
export async function checkReferences(
  batch: Batch,
  entity: Entity,
  given: Fields,
  stored?: Fields,
) {
  for (const other of ENTITIES) {
    const id = given[`${other}Id`];
    if (typeof id === 'string') batch.require(other, id);
  }
  const ref = fileOf(entity, given);
  if (ref !== undefined && ref !== fileOf(entity, stored ?? {})) await requireImage(batch, ref);
}

const checkDrawing: Check<'drawing'> = async ({ batch, row }) => {
  // A lost image must not keep its drawing from being deleted.
  if (row.deleted) return row;
  const image = await requireImage(batch, row.imageRef);
  if (image.widthPx !== row.widthPx || image.heightPx !== row.heightPx) {
    throw new Rejection('invalid', `widthPx: the image is ${image.widthPx}×${image.heightPx}`);
  }
  return row;
};

const shapeOf = (measured: Measured): Shape => ('length' in measured ? 'line' : 'area');

const checkPlot: Check<'plot'> = ({ batch, row, stored }) => {
  const type = batch.require('repairType', row.repairTypeId);
  const plot = row.shape ? row : { ...row, shape: type.shape };
  if (plot.deleted) return plot;
  const drawnAs = stored && !stored.deleted ? stored.shape : plot.shape;
  const suitsType = drawnAs === type.shape && plot.shape === type.shape;
  if (!suitsType || (type.shape === 'point' && plot.points.length > 1)) {
    throw new Rejection('shape-changed');
  }
  if (plot.measured && shapeOf(plot.measured) !== type.shape) {
    throw new Rejection('invalid', `measured: it does not suit the shape "${type.shape}"`);
  }
  const problem = geometryProblem(type.shape, plot.points);
  if (problem) throw new Rejection(problem);
  return plot;
};

const CHECKS: { [E in Entity]?: Check<E> } = {
  repairType: checkType,
  drawing: checkDrawing,
  plot: checkPlot,
};

export const checkRow = <E extends Entity>(entity: E, subject: Subject<E>) =>
  CHECKS[entity]?.(subject) ?? subject.row;

/** Feedback has one entry per company and text, whichever id a device gave it. */
async function countCorrection(batch: Batch, change: IncomingChange): Promise<IncomingChange> {
  const { id, normalisedText: text } = change.payload;
  const twin =
    typeof text === 'string' &&
    (await withLookup(batch, feedbackLookup(batch.member.companyId, text)));
  if (twin) await batch.load([twin]);
  const entry =
    batch.find('assignmentFeedback', id) ??
    (twin ? batch.find('assignmentFeedback', twin.id) : undefined);
  const payload = {
    ...change.payload,
    ...(entry && { id: entry.id, normalisedText: entry.normalisedText }),
    // Stamped on arrival, so that no hit is lost to a later one.
    ...(!change.resent && { hits: (entry?.hits ?? 0) + 1, updatedAt: undefined }),
  };
  return { ...change, payload };
}

/** What comes before the merge. */
export function prepareChange(batch: Batch, change: IncomingChange) {
  if (change.entity === 'repairType') {
    if (batch.member.role !== 'admin') throw new Rejection('admin-only');
    if (change.payload.deleted) throw new Rejection('invalid', 'deleted: archive the type instead');
  }
  return change.entity === 'assignmentFeedback' ? countCorrection(batch, change) : change;
}
