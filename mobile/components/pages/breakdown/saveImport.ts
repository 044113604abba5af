import { matchText, nextSortOrder, type ReviewOutcome } from '@repair-record/core';
import uuid from 'react-native-uuid';
import { currentReplica, saveAll, syncNow } from '@/services/sync/current';
import { learnTypes } from '../settlement/learnTypes';

/**
 * Gives a row the id that any device would, so that two people who save one paste at the same
 * moment get one set of items. An id that an item already has is passed over.
 */
function idMaker(propertyId: string, taken: Set<string>) {
  const repeats = new Map<string, number>();
  return (item: ReviewOutcome['added'][number]): string => {
    const text = JSON.stringify([matchText(item), item.contractQty, item.unitPrice]);
    for (let repeat = repeats.get(text) ?? 0; ; repeat++) {
      const id = String(uuid.v5(`${repeat}${text}`, propertyId));
      repeats.set(text, repeat + 1);
      if (!taken.has(id)) return id;
    }
  };
}

/** Adds the items after the property's own, and tells how far they got. */
export async function saveImport(
  propertyId: string,
  { added, updated, lessons }: ReviewOutcome,
): Promise<'sent' | 'unsent' | 'partlyRefused'> {
  const items = currentReplica().settlementItemsOf(propertyId);
  const idOf = idMaker(propertyId, new Set(items.map(({ id }) => id)));
  const first = nextSortOrder(items);
  const drafts = [
    ...updated,
    ...added.map((item, index) => ({
      ...item,
      id: idOf(item),
      propertyId,
      source: 'import' as const,
      sortOrder: first + index,
      // The same row may have been imported and deleted before.
      deleted: false,
    })),
  ];
  saveAll('settlementItem', drafts);
  learnTypes(lessons);

  const round = await syncNow().catch(() => undefined);
  if (drafts.some(({ id }) => currentReplica().isWaiting(id))) return 'unsent';
  return round?.refused ? 'partlyRefused' : 'sent';
}
