import { RESTORE_DAYS, type Deletion } from '@repair-record/core';
import { subDays } from 'date-fns/subDays';
import { api } from '../api/client';
import { currentReplica, syncNow } from './current';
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

export function restorableDrawingIds(replica: Replica): string[] {
  const oldest = subDays(Date.now(), RESTORE_DAYS).toISOString();
  return replica.rows.company
    .all()
    .filter(({ entity, payload: { id } }) => entity === 'drawing' && !replica.drawing(id))
    .map(({ payload: { id } }) => replica.latest('drawing', id))
    .flatMap((row) => (row && (!row.deleted || row.updatedAt > oldest) ? row.id : []));
}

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
