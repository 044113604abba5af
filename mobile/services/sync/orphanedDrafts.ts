import { isDeleted } from '@repair-record/core';
import type { keptDrafts } from '../store/keptDrafts';
import type { Replica } from './replica/Replica';

export type KeptDraft = Awaited<ReturnType<typeof keptDrafts>>[number];

interface List {
  get: () => readonly KeptDraft[];
  set: (drafts: readonly KeptDraft[]) => void;
}

/** Lists the unfinished plots whose drawing has been deleted. */
export function findOrphanedDrafts(replica: Replica, kept: readonly KeptDraft[], list: List): void {
  const orphans = kept.filter(({ drawingId }) => isDeleted(replica.rows.get('drawing', drawingId)));
  if (orphans.length + list.get().length > 0) list.set(orphans);
}
