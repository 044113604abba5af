import type { AssignmentFeedback, RepairType, SettlementItem } from '../model/entities';
import { factorFor } from '../quantities/settlement';
import { sameUnit } from '../quantities/units';
import {
  cellProblem,
  cellsOf,
  factorProblem,
  ITEM_FIELDS,
  type ItemCells,
  type ItemField,
} from './cells';
import { amountAgrees } from './doubts';
import { matchExisting } from './existing';
import type { BreakdownRow, CellProblem } from './parse';
import { createProposer, type Advice } from './propose';

/** A pasted row while the estimator looks it over. */
export interface ReviewRow {
  cells: ItemCells;
  /** What was wrong with the paste. `openProblem` and `openDoubt` tell which of it still is. */
  problems: readonly CellProblem[];
  /** The estimator has checked figures that were in doubt. */
  figuresChecked: boolean;
  proposal: Advice;
  /** The type that the estimator chose or confirmed, where null is "none". */
  choice?: { repairTypeId: string | null };
  /** As typed, for the type now chosen. */
  factor: string;
  isHeading: boolean;
  /** The property's item of this name and specification, which saving the row updates. */
  existing?: SettlementItem;
  ticked: boolean;
}

interface ReviewContext {
  types: readonly RepairType[];
  feedback: readonly AssignmentFeedback[];
  /** The property's own. */
  items: readonly SettlementItem[];
}

export function startReview(
  rows: readonly BreakdownRow[],
  { types, feedback, items }: ReviewContext,
): ReviewRow[] {
  const propose = createProposer(types, feedback);
  const fresh = rows.map((row): ReviewRow => {
    const cells = cellsOf(row);
    for (const { field, text } of row.problems) cells[field] = text;
    const isHeading = cells.contractQty + cells.unitPrice === '';
    return {
      cells: row.subtotal ? { ...cells, contractQty: '1', unitPrice: row.subtotal } : cells,
      problems: row.problems,
      figuresChecked: false,
      proposal: propose(row),
      factor: '',
      isHeading,
      ticked: !isHeading,
    };
  });
  return meetItems(fresh, items, types);
}

/** Unticks the new rows that turn out to be among these items, and ties each to its own. */
export function meetItems(
  rows: readonly ReviewRow[],
  items: readonly SettlementItem[],
  types: readonly RepairType[],
): ReviewRow[] {
  const open = rows.filter((row) => !row.existing && !row.isHeading);
  const matches = matchExisting(open, items);
  return rows.map((row) => {
    const existing = matches.get(row);
    if (!existing) return row;
    const type = types.find(({ id }) => id === existing.repairTypeId);
    const keepsFactor = type && !row.choice && sameUnit(row.cells.unit, existing.unit);
    const factor = (keepsFactor && factorFor(existing, type.unit)) || row.factor;
    return { ...row, existing, factor, ticked: false };
  });
}

const DOUBTS = ['columns-unclear', 'amount-differs'];

/** A doubt about the row's figures as a whole, until they are checked or give the amount. */
export function openDoubt({ cells, problems, figuresChecked }: ReviewRow): CellProblem | undefined {
  const doubt = problems.find(({ code }) => DOUBTS.includes(code));
  if (!doubt || figuresChecked) return undefined;
  return amountAgrees(cells.contractQty, cells.unitPrice, doubt.amount ?? '') ? undefined : doubt;
}

/** A cell's problem code as it now reads. What was pasted stays in doubt until it is retyped. */
export function openProblem({ cells, problems }: ReviewRow, field: ItemField): string | undefined {
  const pasted = problems.find(
    (problem) =>
      problem.field === field && problem.text === cells[field] && !DOUBTS.includes(problem.code),
  );
  return pasted?.code ?? cellProblem(field, cells[field]);
}

const needsFixing = (row: ReviewRow): boolean =>
  (row.factor !== '' && factorProblem(row.factor) !== undefined) ||
  (row.problems.length > 0 &&
    (openDoubt(row) !== undefined || ITEM_FIELDS.some((field) => openProblem(row, field))));

export const needsConfirming = (row: ReviewRow): boolean =>
  row.proposal.confidence === 'low' && !row.choice && !row.existing;

/** Whether the row holds up saving. */
export const needsAttention = (row: ReviewRow): boolean =>
  row.ticked && (needsFixing(row) || needsConfirming(row));

export const chosenTypeId = (row: ReviewRow): string | null =>
  (row.choice ?? row.existing ?? row.proposal).repairTypeId;
