import { figureIn, givesAmount } from './arithmetic';
import { numberIn } from './cells';
import { cellAt, type Columns } from './columns';
import type { Sheet } from './layout';
import { isComma, type Cells } from './table';

/** Undefined unless the row has all three figures. */
export function amountAgrees(quantity: string, price: string, amount: string): boolean | undefined {
  const [a, b, product] = [quantity, price, amount].map(figureIn);
  return a && b && product ? givesAmount(a, b, product) : undefined;
}

const isProven = (cells: Cells, columns: Columns): boolean | undefined =>
  amountAgrees(
    cellAt(cells, columns, 'contractQty'),
    cellAt(cells, columns, 'unitPrice'),
    cellAt(cells, columns, 'amount'),
  );

/** Whether a cell and the next may be one number, cut at its thousands separator. */
function mayBeCut(cells: Cells, column: number): boolean {
  const [head = '', tail = ''] = [cells[column], cells[column + 1]].map((cell) =>
    cell?.normalize('NFKC'),
  );
  return /^\D{0,2}\d{1,3}$/.test(head) && /^\d{3}(\.\d+)?円?$/.test(tail);
}

/** An unquoted comma, in a number or a name, pushes every later cell to the right. */
function mayBeShifted(cells: Cells, { columns, width, hasHeader }: Sheet): boolean {
  const { contractQty = -1, unitPrice = -1 } = columns;
  const surplus = cells.slice(width);
  if (surplus.length === 0) return contractQty !== unitPrice + 1 && mayBeCut(cells, unitPrice);
  return (
    (hasHeader && surplus.some(Boolean)) ||
    mayBeCut(cells, contractQty) ||
    mayBeCut(cells, unitPrice)
  );
}

/** With no header, a figure too many or too early means that the order is not the one assumed. */
function hasStrayFigure(cells: Cells, { columns }: Sheet): boolean {
  const last = columns.amount ?? columns.unitPrice ?? 0;
  const lacksSpec =
    cells.length <= (columns.unitPrice ?? 0) && !!numberIn(cellAt(cells, columns, 'spec'));
  return lacksSpec || cells.slice(last + 1).some(numberIn);
}

/** Whether a row's figures may stand in other columns than its sheet's. */
export function columnsInDoubt(cells: Cells, sheet: Sheet): boolean {
  if (isProven(cells, sheet.columns)) return false;
  return (
    !!numberIn(cellAt(cells, sheet.columns, 'unit')) ||
    (!sheet.hasHeader && !sheet.chosen && hasStrayFigure(cells, sheet)) ||
    (isComma(sheet.delimiter) && mayBeShifted(cells, sheet))
  );
}

type Figures = Record<'contractQty' | 'unitPrice' | 'amount', string>;

const POINT_GROUPS = /^\D*[1-9]\d{0,2}\.\d{3}$/;
const COMMA_GROUPS = /^\D*[1-9]\d{0,2},\d{3}$/;

/** Tells which figures could be a thousand times off, given how the paste writes its numbers. */
export function separatorDoubt(
  rows: readonly Figures[],
  delimiter: string,
): (figure: string, row: Figures) => boolean {
  const hasDecimalComma = rows.some(({ contractQty, unitPrice }) =>
    [contractQty, unitPrice].some((figure) => /\d,\d{1,2}$/.test(figure)),
  );
  // Spreadsheets save with semicolons where the comma is the decimal mark, and money seldom has
  // three decimals.
  const mayGroupByPoints =
    hasDecimalComma ||
    delimiter === ';' ||
    rows.some(({ unitPrice, amount }) => POINT_GROUPS.test(unitPrice) || POINT_GROUPS.test(amount));
  const isDoubtful = (figure: string): boolean =>
    (mayGroupByPoints && POINT_GROUPS.test(figure)) ||
    (hasDecimalComma && COMMA_GROUPS.test(figure));
  return (figure, { contractQty, unitPrice, amount }) =>
    isDoubtful(figure) && (isDoubtful(amount) || !amountAgrees(contractQty, unitPrice, amount));
}
