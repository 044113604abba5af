import Big from 'big.js';
import { readUnit } from '../quantities/units';
import { numberIn } from './cells';
import { columnsUnder, holdsReferences, titleCount, type Column, type Columns } from './header';
import { isComma, type Cells, type Table } from './table';

/** Rows that share one order of columns. */
export interface Section extends Table {
  columns: Columns;
  /** How many cells a row should have. */
  width: number;
  hasHeader: boolean;
}

/** Estimates round their amounts, and the quantities that they show. */
const AMOUNT_TOLERANCE = 0.01;
/** A column of row numbers, or an empty one, may stand before the name. */
const MAX_LEADING_COLUMNS = 2;
const MIN_TITLES = 2;

export const cellAt = (cells: Cells, columns: Columns, column: Column): string =>
  cells[columns[column] ?? -1] ?? '';

export function amountAgrees(cells: Cells, columns: Columns): boolean {
  const [quantity, price, amount] = (['contractQty', 'unitPrice', 'amount'] as const).map(
    (column) => numberIn(cellAt(cells, columns, column)),
  );
  if (!quantity || !price || !amount) return false;
  const error = new Big(quantity).times(price).minus(amount).abs();
  return error.lt(1) || error.lte(new Big(amount).abs().times(AMOUNT_TOLERANCE));
}

/** Whether a row has its unit where these columns would have it. */
function fits(cells: Cells, columns: Columns): boolean {
  const unit = cellAt(cells, columns, 'unit');
  if (readUnit(unit)) return true;
  return unit !== '' && !numberIn(unit) && !!numberIn(cellAt(cells, columns, 'contractQty'));
}

const isWholeItem = (cells: Cells, columns: Columns): boolean =>
  fits(cells, columns) &&
  (['contractQty', 'unitPrice'] as const).every((column) =>
    numberIn(cellAt(cells, columns, column)),
  );

/** Name, specification, unit, quantity and price, unless the cells put the quantity first. */
function likeliestOrder(rows: readonly Cells[]): Columns & { unitPrice: number } {
  const severalCells = rows.filter((cells) => cells.slice(1).some(Boolean));
  const orders = [];
  for (let item = 0; item <= MAX_LEADING_COLUMNS; item++) {
    const common = { item, spec: item + 1, unitPrice: item + 4 };
    orders.push(
      { ...common, unit: item + 2, contractQty: item + 3 },
      { ...common, contractQty: item + 2, unit: item + 3 },
    );
    if (!holdsReferences(severalCells, item)) break;
  }
  const fitting = (columns: Columns): number =>
    rows.filter((cells) => fits(cells, columns)).length +
    rows.filter((cells) => isWholeItem(cells, columns)).length;
  return orders.reduce((best, next) => (fitting(next) > fitting(best) ? next : best));
}

function inferredSection({ rows, delimiter }: Table): Section {
  const order = likeliestOrder(rows);
  const withAmount = { ...order, amount: order.unitPrice + 1 };
  // Among commas a factor of 1 proves nothing: "1,200,200" may as well be 1,200 at 200.
  const provesNothing = (cells: Cells): boolean =>
    isComma(delimiter) &&
    [cellAt(cells, order, 'contractQty'), cellAt(cells, order, 'unitPrice')].includes('1');
  const hasAmount = rows.some((cells) => amountAgrees(cells, withAmount) && !provesNothing(cells));
  const used = order.unitPrice + (hasAmount ? 2 : 1);
  const padded = rows.filter((cells) => cells.length >= used && !cells.slice(used).some(Boolean));
  const width = padded.length > 0 ? Math.min(...padded.map((cells) => cells.length)) : used;
  return { rows, delimiter, columns: hasAmount ? withAmount : order, width, hasHeader: false };
}

/** Each header starts a section, as when several pages are pasted together. */
export function sectionsOf(table: Table): Section[] {
  const { rows, delimiter } = table;
  // A title block may have a word or two of a header, but never as many as the header itself.
  const titleCounts = rows.map(titleCount);
  const most = Math.max(MIN_TITLES, ...titleCounts);
  const headers = rows.flatMap((cells, at) => (titleCounts[at] === most ? { cells, at } : []));
  if (headers.length === 0) return [inferredSection(table)];
  return headers.map(({ cells: header, at }, index) => {
    const below = rows.slice(at + 1, headers[index + 1]?.at);
    const columns = columnsUnder(header, below);
    // Titles above the first header are ignored, but not the end of the page before.
    const above = rows
      .slice(0, index === 0 ? at : 0)
      .filter((cells) => isWholeItem(cells, columns));
    return {
      rows: [...above, ...below],
      delimiter,
      columns,
      width: header.length,
      hasHeader: true,
    };
  });
}
