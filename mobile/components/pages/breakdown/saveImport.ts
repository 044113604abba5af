import { nextSortOrder, type ReviewOutcome } from '@repair-record/core';
import { newId } from '@/services/newId';
import { currentReplica, saveAll } from '@/services/sync/current';

/** Adds the items after the property's own, and teaches the corrections to the whole company. */
export function saveImport(propertyId: string, { items, corrections }: ReviewOutcome): void {
  const replica = currentReplica();
  const first = nextSortOrder(replica.settlementItemsOf(propertyId));
  saveAll(
    'settlementItem',
    items.map((item, index) => ({
      ...item,
      id: newId(),
      propertyId,
      source: 'import',
      sortOrder: first + index,
    })),
  );
  const known = new Map(replica.feedback().map(({ normalisedText, id }) => [normalisedText, id]));
  saveAll(
    'assignmentFeedback',
    corrections.map((correction) => ({
      ...correction,
      id: known.get(correction.normalisedText) ?? newId(),
    })),
  );
}
