import type { Deletion } from '@repair-record/core';
import { api } from '../api/client';
import { currentReplica, syncNow } from './current';
import { isRestorable } from './replica/Holdings';
import type { Replica } from './replica/Replica';

/** Call it before asking. The server refuses the deletion if work arrives that was not counted. */
export function planDeletion(entity: 'property' | 'drawing', id: string) {
  const replica = currentReplica();
  const counted = replica.count(entity, id);
  return {
    plotCount: counted.plots,
    carryOut: () => replica.saveAll(entity, [{ id, deleted: true }], counted),
  };
}

/** With those whose deletion has not reached the server. */
export const restorableDrawingIds = ({ rows, drawing }: Replica): string[] =>
  rows.company
    .all()
    .flatMap(({ payload: { id } }) => rows.get('drawing', id) ?? [])
    .filter((row) => !drawing(row.id) && (!row.deleted || isRestorable(row, Date.now())))
    .map(({ id }) => id);

/** Syncs first, so that this device's own deletions are listed. */
export async function fetchDeleted(): Promise<Deletion[]> {
  await syncNow();
  return (await api.get<{ deleted: Deletion[] }>('/deleted')).data.deleted;
}

/** Resolves once it is back on this device, with the work that was refused for its deletion. */
export async function restoreDeleted(id: string): Promise<void> {
  // An unsent deletion would otherwise follow the restore.
  await syncNow();
  await api.post(`/deleted/${id}/restore`, {});
  await syncNow();
}
