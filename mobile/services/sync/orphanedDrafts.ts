import { isDeleted } from '@repair-record/core';
import { keptDrafts } from '../store/keptDrafts';
import type { Replica } from './replica/Replica';

export type KeptDraft = Awaited<ReturnType<typeof keptDrafts>>[number];

interface List {
  get: () => readonly KeptDraft[];
  set: (drafts: readonly KeptDraft[]) => void;
}

/** Lists the unfinished plots whose drawing has been deleted. */
export async function findOrphanedDrafts(replica: Replica, list: List): Promise<void> {
  const orphans = (await keptDrafts()).filter(({ drawingId }) =>
    isDeleted(replica.rows.get('drawing', drawingId)),
  );
  if (orphans.length + list.get().length > 0) list.set(orphans);
}
