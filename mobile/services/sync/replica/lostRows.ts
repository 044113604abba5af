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
import type { Stored } from './types';

export type RowLookup = (entity: Entity, id: string) => Row | undefined;

export function lookupIn(rows: readonly Stored[]): RowLookup {
  const byName = new Map(rows.map(({ entity, payload }) => [entity + payload.id, payload]));
  return (entity, id) => {
    const row = byName.get(entity + id);
    return row && withDefaults(entity, row);
  };
}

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

  /** Whether the parent will be there when the row arrives. */
  function hasHome(entity: Entity, row: Row): boolean {
    const { parent } = ENTITY_TABLE[entity];
    if (!parent) return true;
    const id = parentIdOf(entity, row) ?? '';
    const [now, later] = [restored(parent.entity, id), merged(parent.entity, id)];
    if (now && !isDeleted(now)) return true;
    // It comes back with its own parent, if that does.
    const isLive = now?.deletedWith ? !isDeleted(held(parent.entity, id)) : !isDeleted(later);
    return later !== undefined && isLive && hasHome(parent.entity, later);
  }

  return rows
    .filter((row): row is PulledRow => isEntity(row.entity))
    .filter(({ entity, payload }) => {
      const theirs = restored(entity, payload.id);
      const isNewer = !theirs || mergeFields(theirs, payload, fieldsIn(entity, payload)) !== theirs;
      return isNewer && !payload.deletedWith && hasHome(entity, payload);
    });
}
