import * as v from 'valibot';
import type { AssignmentFeedback, RepairType, SettlementItem } from '../model/entities';
import { itemCellsSchema, type ItemValues } from './cells';
import { differingCells } from './existing';
import { linkTo, type Link } from './link';
import { matchText } from './propose';
import { chosenTypeId, needsAttention, type ReviewRow } from './review';

export type Lesson = Pick<AssignmentFeedback, 'normalisedText' | 'repairTypeId'>;

export interface ReviewOutcome {
  added: (ItemValues & Link)[];
  /** Only the fields that change. */
  updated: (Pick<SettlementItem, 'id'> & Partial<ItemValues & Link>)[];
  /** One for each text whose type was corrected or confirmed. */
  lessons: Lesson[];
}

/** What saving the ticked rows does, or null while any of them needs attention. */
export function finishReview(
  rows: readonly ReviewRow[],
  types: readonly RepairType[],
): ReviewOutcome | null {
  if (rows.some(needsAttention)) return null;
  const outcome: ReviewOutcome = { added: [], updated: [], lessons: [] };
  const lessons = new Map<string, Lesson>();
  for (const row of rows.filter(({ ticked }) => ticked)) {
    const { cells, existing } = row;
    const values = v.parse(itemCellsSchema, cells);
    const type = types.find(({ id }) => id === chosenTypeId(row));
    const link = linkTo(type, values.unit, row.factor);
    if (row.choice) {
      const normalisedText = matchText(cells);
      lessons.set(normalisedText, { normalisedText, repairTypeId: link.repairTypeId });
    }
    if (!existing) {
      outcome.added.push({ ...values, ...link });
      continue;
    }
    const changes = differingCells(cells, existing).map((field) => [field, values[field]]);
    const relinked =
      link.repairTypeId !== existing.repairTypeId ||
      link.factor !== (existing.factor ?? null) ||
      link.factorPer !== (existing.factorPer ?? null);
    if (changes.length > 0 || relinked) {
      outcome.updated.push({
        id: existing.id,
        ...Object.fromEntries(changes),
        ...(relinked && link),
      });
    }
  }
  return { ...outcome, lessons: [...lessons.values()] };
}
