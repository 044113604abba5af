import {
  ENTITIES,
  ENTITY_TABLE,
  fieldsIn,
  hasChildren,
  isDeleted,
  isEntity,
  mergeFields,
  parentIdOf,
  withDefaults,
  type Entity,
  type PulledRow,
  type Row,
} from '@repair-record/core';
import * as v from 'valibot';
import type { Stored } from './types';

export type RowLookup = (entity: Entity, id: string) => Row | undefined;

export function lookupIn(rows: readonly Stored[]): RowLookup {
  const byName = new Map(rows.map(({ entity, payload }) => [entity + payload.id, payload]));
  return (entity, id) => {
    const row = byName.get(entity + id);
    return row && withDefaults(entity, row);
  };
}

/** An erased row's marker is not. */
const isWhole = (entity: Entity, row: Row) => v.is(ENTITY_TABLE[entity].schema, row);

/** Ahead of every other change: parents first, and last the deletions, which go children first. */
export function resendOrder({ entity, payload }: PulledRow): number {
  const depth = ENTITIES.indexOf(entity);
  return hasChildren(entity) && isDeleted(payload) ? -1 - depth : depth - 100;
}

/** The rows that hold something that a restored server lacks. */
export function lostRows(rows: readonly Stored[], held: RowLookup, restored: RowLookup) {
  function merged(entity: Entity, id: string): Row | undefined {
    const [ours, theirs] = [held(entity, id), restored(entity, id)];
    return ours && theirs ? mergeFields(theirs, ours, fieldsIn(entity, ours)) : (ours ?? theirs);
  }

  /** Whether the parent will be there when the row arrives. Deletions are sent last. */
  function hasHome(entity: Entity, row: Row): boolean {
    const { parent } = ENTITY_TABLE[entity];
    if (!parent) return true;
    const id = parentIdOf(entity, row) ?? '';
    const [theirs, ours] = [restored(parent.entity, id), held(parent.entity, id)];
    if (theirs && !isDeleted(theirs)) return true;
    if (!ours || !isWhole(parent.entity, ours) || !hasHome(parent.entity, ours)) return false;
    // It is sent, comes back with its own parent, or has been restored since.
    return !theirs || !!theirs.deletedWith || !isDeleted(merged(parent.entity, id));
  }

  /** A row that went with a deletion, or that the server has yet to delete, is first sent live. */
  function versionsOf({ entity, payload }: PulledRow): Row[] {
    const { deletedWith, ...row } = payload;
    if (deletedWith) return [{ ...row, deleted: false } as Row];
    if (!hasChildren(entity) || !isDeleted(row) || restored(entity, row.id)) return [payload];
    const fieldTimes = { ...row.fieldTimes, deleted: row.createdAt ?? row.updatedAt };
    return isWhole(entity, payload) ? [{ ...row, deleted: false, fieldTimes } as Row, payload] : [];
  }

  return rows
    .filter((row): row is PulledRow => isEntity(row.entity))
    .flatMap((row) => versionsOf(row).map((payload) => ({ ...row, payload }) as PulledRow))
    .filter(({ entity, payload }) => {
      const theirs = restored(entity, payload.id);
      const isNewer = !theirs || mergeFields(theirs, payload, fieldsIn(entity, payload)) !== theirs;
      return isNewer && hasHome(entity, payload);
    });
}
