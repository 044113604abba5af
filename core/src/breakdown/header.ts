import { normaliseText } from '../model/text';
import { numberIn, type ItemField } from './cells';
import { PasteRefusal } from './refusal';
import type { Cells } from './table';

export type Column = ItemField | 'amount';
export type Columns = Partial<Record<Column, number>>;

/** Against titles without case, spaces, punctuation or brackets. A surer spelling comes first. */
const TITLES: Record<Column, RegExp[]> = {
  contractQty: [
    /^(契約数量|contract(qty|quantity))$/,
    /^(数量|qty|quantity)$/,
    /数量|員数|qty|quantit|^q(nt|t)y?$/,
  ],
  unitPrice: [/^(契約単価|単価|unit(price|rate|cost))$/, /単価|^(unit|contract)?(price|rate|cost)/],
  amount: [/金額|^(合計|小計|価格)$|amount|total|^(sum|value|extension)$/],
  unit: [/^(単位|呼称|units?|uom|unitofmeasure(ment)?)$/],
  item: [
    /名称|^(品名|(item|work)?name)/,
    /^(工事|作業|補修)?(項目|品目|細目|細別|内容)$|^(work)?items?$/,
    /^(工種|種別|摘要|works?)$|description/,
  ],
  spec: [/規格|仕様|寸法|^spec/, /^(摘要|内容|形状|details?|size)$|description/],
};

/** "12", "1.2", "A", "(3)" or "B-12": it numbers a row, and does not name it. */
const REFERENCE = /^\(?[a-z]?[-.\d]*\)?$/;

export const holdsReferences = (rows: readonly Cells[], column: number): boolean =>
  rows.every((cells) => REFERENCE.test(normaliseText(cells[column] ?? '')));

const titlesOf = (cells: Cells): string[] =>
  cells.map((cell) => normaliseText(cell).replace(/\([^()]*\)|\[[^[\]]*\]|[-_.:/・*'’]/g, ''));

/** How many of a row's cells are the title of a column that an item needs. */
export function titleCount(cells: Cells): number {
  if (cells.some((cell) => /^[¥￥]?[\d０-９][\d０-９,.]*$/.test(cell))) return 0;
  const titles = titlesOf(cells);
  const titled = (['item', 'unit', 'contractQty', 'unitPrice'] as const)
    .map((column) => titles.findIndex((title) => TITLES[column].some((name) => name.test(title))))
    .filter((index) => index >= 0);
  return new Set(titled).size;
}

/** Where a header puts each column of the rows below it. */
export function columnsUnder(header: Cells, rows: readonly Cells[]): Columns {
  const titles = titlesOf(header);
  const columns: Columns = {};
  const free = (): number[] =>
    [...titles.keys()].filter((index) => !Object.values(columns).includes(index));
  const titled = (column: Column): number[] =>
    TITLES[column].flatMap((name) => free().filter((index) => name.test(titles[index] ?? '')));

  for (const column of ['contractQty', 'unitPrice', 'amount', 'unit'] as const) {
    columns[column] = titled(column)[0];
  }
  const firstFigure = Math.min(
    columns.unit ?? Infinity,
    columns.contractQty ?? Infinity,
    columns.unitPrice ?? Infinity,
  );
  const leading = (): number[] => free().filter((index) => index < firstFigure);

  // In a bill of quantities "Item" numbers the row, and "Description" names it.
  const priced = rows.filter((cells) =>
    numberIn(cells[columns.contractQty ?? columns.unitPrice ?? -1]),
  );
  const names = titled('item').length > 0 ? titled('item') : leading();
  const item = names.find((index) => !holdsReferences(priced, index)) ?? names[0];
  if (item === undefined) throw new PasteRefusal('paste-header-unclear');
  columns.item = item;
  columns.spec = titled('spec')[0] ?? leading().find((index) => index > item);

  const figuresUnread = free().some(
    (index) => index > item && rows.some((cells) => numberIn(cells[index])),
  );
  if (figuresUnread && (columns.contractQty === undefined || columns.unitPrice === undefined)) {
    throw new PasteRefusal('paste-header-unclear');
  }
  return columns;
}
