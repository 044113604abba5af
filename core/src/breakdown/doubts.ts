import { numberIn } from './cells';
import { amountAgrees, cellAt, type Section } from './layout';
import { isComma, type Cells } from './table';

/** Whether a cell and the next may be one number, cut at its thousands separator. */
function mayBeCut(cells: Cells, column: number): boolean {
  const [head = '', tail = ''] = [cells[column], cells[column + 1]].map((cell) =>
    cell?.normalize('NFKC'),
  );
  return /^\D{0,2}\d{1,3}$/.test(head) && /^\d{3}(\.\d+)?円?$/.test(tail);
}

/** An unquoted comma, in a number or a name, pushes every later cell to the right. */
function mayBeShifted(cells: Cells, { columns, width, hasHeader }: Section): boolean {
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
function hasStrayFigure(cells: Cells, { columns }: Section): boolean {
  const last = columns.amount ?? columns.unitPrice ?? 0;
  const lacksSpec =
    cells.length <= (columns.unitPrice ?? 0) && !!numberIn(cellAt(cells, columns, 'spec'));
  return lacksSpec || cells.slice(last + 1).some(numberIn);
}

/** Whether a row's figures may stand in other columns than its section's. */
export function columnsInDoubt(cells: Cells, section: Section): boolean {
  if (amountAgrees(cells, section.columns)) return false;
  return (
    !!numberIn(cellAt(cells, section.columns, 'unit')) ||
    (!section.hasHeader && hasStrayFigure(cells, section)) ||
    (isComma(section.delimiter) && mayBeShifted(cells, section))
  );
}

/** Tells which figures could be a thousand times off, given how the paste writes its decimals. */
export function separatorDoubt(
  figures: readonly string[],
  delimiter: string,
): (figure: string) => boolean {
  const hasDecimalComma = figures.some((figure) => /\d,\d{1,2}$/.test(figure));
  // Spreadsheets save with semicolons where the comma is the decimal mark.
  const doubtful = hasDecimalComma ? /^\D*[1-9]\d{0,2}[.,]\d{3}$/ : /^\D*[1-9]\d{0,2}\.\d{3}$/;
  return (figure) => (hasDecimalComma || delimiter === ';') && doubtful.test(figure);
}
