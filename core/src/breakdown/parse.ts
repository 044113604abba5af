import Big from 'big.js';
import { LIMITS } from '../model/limits';
import {
  cellProblem,
  isNumberField,
  ITEM_FIELDS,
  numberIn,
  type ItemField,
  type ItemValues,
} from './cells';
import type { Columns } from './columns';
import { amountAgrees, separatorDoubt } from './doubts';
import { sectionsOf } from './header';
import { layOut, type Layout } from './layout';
import {
  fillMergedNames,
  hasFigure,
  isTotalLine,
  joinPairs,
  lineOf,
  NO_FIGURES,
  repeatDittos,
  type Line,
} from './lines';
import { PasteRefusal } from './refusal';
import { subtotalsIn } from './subtotals';
import { readTable } from './table';
import { isDitto } from './words';

export interface CellProblem {
  field: ItemField;
  /** A problem code, which the app translates. */
  code: string;
  /** The cell as it was pasted. */
  text: string;
  /** The pasted amount, where the problem is that the row does not give it. */
  amount?: string;
}

/** A figure that has a problem is null. Headings and totals have no figures. */
export interface BreakdownRow extends ItemValues {
  problems: CellProblem[];
  /** The amount of a row that is taken for a subtotal only because other rows add up to it. */
  subtotal?: string;
}

export interface Breakdown {
  rows: BreakdownRow[];
  /** How many rows have no name. */
  skipped: number;
  /** Their cells. */
  skippedRows: string[][];
  /** One for each different header. */
  layouts: Layout[];
}

/** What a row with an amount leaves blank, if dividing gives it exactly. */
function withAmountKept(line: Line): Line {
  const amount = numberIn(line.amount);
  if (!amount || amount === '0' || line.inDoubt) return line;
  const over = (cell: string): string => {
    const divisor = numberIn(cell);
    if (!divisor || divisor === '0') return '';
    const quotient = new Big(amount).div(divisor).round(2);
    return quotient.times(divisor).eq(amount) ? quotient.toFixed() : '';
  };
  const contractQty = line.contractQty || (line.unitPrice ? over(line.unitPrice) : '1');
  return { ...line, contractQty, unitPrice: line.unitPrice || over(contractQty) };
}

function contradictsAmount({ contractQty, unitPrice, amount }: Line): boolean {
  if (amount === '' || (numberIn(amount) === '0' && !(contractQty && unitPrice))) return false;
  return !amountAgrees(contractQty, unitPrice, amount);
}

function readRow(line: Line, isAmbiguous: ReturnType<typeof separatorDoubt>): BreakdownRow {
  const problemIn = (field: ItemField): string | undefined => {
    if (isDitto(line[field])) return 'nothing-above';
    if (isNumberField(field) && line.inDoubt) return 'columns-unclear';
    if (isNumberField(field) && isAmbiguous(line[field], line)) return 'ambiguous-number';
    return cellProblem(field, line[field]);
  };
  const problems = ITEM_FIELDS.flatMap((field): CellProblem[] => {
    const code = problemIn(field);
    return code ? [{ field, code, text: line[field] }] : [];
  });
  if (contradictsAmount(line)) {
    // Beside an unreadable figure, a blank one must still not lose the amount.
    const isRead = !problems.some(({ field }) => isNumberField(field));
    for (const field of ITEM_FIELDS.filter(isNumberField)) {
      if (!isRead && (line[field] !== '' || line.inDoubt)) continue;
      problems.push({ field, code: 'amount-differs', text: line[field], amount: line.amount });
    }
  }
  const figure = (field: ItemField): string | null =>
    problems.some((problem) => problem.field === field) ? null : numberIn(line[field]);
  const { item, spec, unit } = line;
  return {
    item,
    spec,
    unit,
    contractQty: figure('contractQty'),
    unitPrice: figure('unitPrice'),
    problems,
  };
}

/**
 * Reads an estimate's pasted rows, in the `chosen` columns of each layout where it has them. Throws
 * a `PasteRefusal` rather than read a part.
 */
export function parseBreakdown(
  text: string,
  chosen: readonly (Columns | undefined)[] = [],
): Breakdown {
  const { rows, delimiter } = readTable(text);
  const sheets = sectionsOf(rows).map((section, at) => layOut(section, delimiter, chosen[at]));
  const lines = sheets.flatMap((sheet) => sheet.rows.map((cells) => lineOf(cells, sheet)));
  const items = fillMergedNames(joinPairs(lines));
  const named = repeatDittos(items.filter(({ item }) => item !== ''));
  if (named.length > LIMITS.pasteRows) throw new PasteRefusal('paste-too-many-rows');

  const isAmbiguous = separatorDoubt(
    named.filter((line) => !line.inDoubt),
    delimiter,
  );
  const subtotals = subtotalsIn(named);
  const read = (line: Line): BreakdownRow => {
    if (hasFigure(line) && !isTotalLine(line) && !subtotals.has(line)) {
      return readRow(withAmountKept(line), isAmbiguous);
    }
    const heading = readRow({ ...line, ...NO_FIGURES }, isAmbiguous);
    return subtotals.has(line) ? { ...heading, subtotal: line.amount } : heading;
  };
  const skippedRows = items
    .filter(({ item }) => item === '')
    .map(({ pasted }) => pasted.filter(Boolean));
  return {
    rows: named.map(read),
    skipped: skippedRows.length,
    skippedRows,
    layouts: sheets.map(({ columns, unsure, choices }) => ({ columns, unsure, choices })),
  };
}
