import { ENTITIES, type PulledRow, type Row } from '@repair-record/core';
import { mapsByEntity } from './byEntity';
import type { ServerRows } from './ServerRows';

export const isDeleted = (row: Partial<Row> | undefined): boolean =>
  row !== undefined && 'deleted' in row && row.deleted === true;

/** The held rows that a restored server lacks or has in an older version, parents first. */
export function lostRows(held: ServerRows, restored: readonly PulledRow[]): PulledRow[] {
  const onServer = mapsByEntity<Row>();
  for (const { entity, payload } of restored) onServer[entity].set(payload.id, payload);
  // The server keeps no markers for the plots of a deleted drawing.
  const wentWithParent = (row: Row) =>
    'drawingId' in row && isDeleted(onServer.drawing.get(row.drawingId));
  return ENTITIES.flatMap((entity) =>
    held
      .all(entity)
      .filter((row) => row.updatedAt > (onServer[entity].get(row.id)?.updatedAt ?? ''))
      .filter((row) => !wentWithParent(row))
      .map((payload) => ({ entity, payload }) as PulledRow),
  );
}
