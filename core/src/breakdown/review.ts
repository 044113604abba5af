import * as v from 'valibot';
import type { AssignmentFeedback, RepairType, SettlementItem } from '../model/entities';
import { normaliseText } from '../model/text';
import {
  cellProblem,
  cellsOf,
  ITEM_FIELDS,
  itemCellsSchema,
  type ItemCells,
  type ItemField,
  type ItemValues,
} from './cells';
import type { BreakdownRow, CellProblem } from './parse';
import { createProposer, matchText, type Proposal } from './propose';

/** A pasted row while the estimator looks it over. */
export interface ReviewRow {
  cells: ItemCells;
  /** What was wrong with the paste. `openProblem` tells which of it still is. */
  problems: readonly CellProblem[];
  /** The estimator has checked figures whose columns were unclear. */
  columnsChecked: boolean;
  proposal: Proposal;
  /** The type that the estimator chose or confirmed, where null is "none". */
  choice?: { repairTypeId: string | null };
  /** Why it starts unticked. */
  leftOut: 'heading' | 'already-there' | null;
  ticked: boolean;
}

interface ReviewContext {
  types: readonly RepairType[];
  feedback: readonly AssignmentFeedback[];
  /** The property's own. */
  items: readonly SettlementItem[];
}

/** A subtotal may carry its sum in the quantity or price column. */
const SUBTOTAL = /^[(【]?((sub|grand)?-?total|[小合中総]?計|総合計)[)】:]?$/;

export function startReview(
  rows: readonly BreakdownRow[],
  { types, feedback, items }: ReviewContext,
): ReviewRow[] {
  const propose = createProposer(types, feedback);
  const existing = new Set(items.map(matchText));
  return rows.map((row) => {
    const cells = cellsOf(row);
    for (const { field, text } of row.problems) cells[field] = text;
    const isHeading =
      cells.contractQty + cells.unitPrice === '' || SUBTOTAL.test(normaliseText(cells.item));
    const repeat = existing.has(matchText(row)) ? 'already-there' : null;
    const leftOut = isHeading ? 'heading' : repeat;
    return {
      cells,
      problems: row.problems,
      columnsChecked: false,
      proposal: propose(row),
      leftOut,
      ticked: !leftOut,
    };
  });
}

export const hasUnclearColumns = (row: ReviewRow): boolean =>
  !row.columnsChecked && row.problems.some(({ code }) => code === 'columns-unclear');

/** A cell's problem code as it now reads. What was pasted stays in doubt until it is retyped. */
export function openProblem({ cells, problems }: ReviewRow, field: ItemField): string | undefined {
  const pasted = problems.find(
    (problem) =>
      problem.field === field &&
      problem.text === cells[field] &&
      problem.code !== 'columns-unclear',
  );
  return pasted?.code ?? cellProblem(field, cells[field]);
}

const needsFixing = (row: ReviewRow): boolean =>
  row.problems.length > 0 &&
  (hasUnclearColumns(row) || ITEM_FIELDS.some((field) => openProblem(row, field)));

export const needsConfirming = (row: ReviewRow): boolean =>
  row.proposal.confidence === 'low' && !row.choice;

/** Whether the row holds up saving. */
export const needsAttention = (row: ReviewRow): boolean =>
  row.ticked && (needsFixing(row) || needsConfirming(row));

export const chosenTypeId = (row: ReviewRow): string | null =>
  (row.choice ?? row.proposal).repairTypeId;

export interface ReviewOutcome {
  items: (ItemValues & Pick<SettlementItem, 'repairTypeId'>)[];
  /** One for each text whose proposal was corrected. */
  corrections: Pick<AssignmentFeedback, 'normalisedText' | 'repairTypeId'>[];
}

/** What saving the ticked rows creates, or null while any of them needs attention. */
export function finishReview(rows: readonly ReviewRow[]): ReviewOutcome | null {
  if (rows.some(needsAttention)) return null;
  const ticked = rows.filter((row) => row.ticked);
  const corrected = ticked.filter((row) => chosenTypeId(row) !== row.proposal.repairTypeId);
  const latest = new Map(corrected.map((row) => [matchText(row.cells), chosenTypeId(row)]));
  return {
    items: ticked.map((row) => ({
      ...v.parse(itemCellsSchema, row.cells),
      repairTypeId: chosenTypeId(row),
    })),
    corrections: [...latest].map(([normalisedText, repairTypeId]) => ({
      normalisedText,
      repairTypeId,
    })),
  };
}
