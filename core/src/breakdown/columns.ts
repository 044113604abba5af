import { numberIn } from './cells';
import { PasteRefusal } from './refusal';
import { MAX_FILLED_COLUMNS, type Cells } from './table';
import type { Column } from './titles';
import { isReference, isUnit } from './words';

/** Where each part of an item stands in a row. */
export type Columns = Partial<Record<Column, number>>;

export interface ColumnGuess {
  columns: Columns;
  /** Neither the titles nor the figures settle it. */
  unsure: boolean;
}

/** A column that holds something, and how many of its cells are of each kind. */
export interface FilledColumn {
  index: number;
  /** A cell to know it by. */
  example: string;
  filled: number;
  figures: number;
  units: number;
  references: number;
}

/** A row with fewer cells is a title, a heading or a note. */
const CELLS_IN_AN_ITEM = 3;

export const cellAt = (cells: Cells, columns: Columns, column: Column): string =>
  cells[columns[column] ?? -1] ?? '';

/** Merged cells leave empty columns behind, which are not among these. */
export function filledColumns(rows: readonly Cells[]): FilledColumn[] {
  const found = new Map<number, FilledColumn>();
  const isItem = (cells: Cells): boolean => cells.filter(Boolean).length >= CELLS_IN_AN_ITEM;
  for (const cells of [...rows.filter(isItem), ...rows.filter((cells) => !isItem(cells))]) {
    cells.forEach((cell, index) => {
      if (cell === '') return;
      const blank = { index, example: cell, filled: 0, figures: 0, units: 0, references: 0 };
      const column = found.get(index) ?? blank;
      found.set(index, column);
      if (found.size > MAX_FILLED_COLUMNS) throw new PasteRefusal('paste-too-large');
      column.filled++;
      if (numberIn(cell)) column.figures++;
      else if (isUnit(cell)) column.units++;
      else if (isReference(cell)) column.references++;
    });
  }
  return [...found.values()].sort((a, b) => a.index - b.index);
}

export const holdsFigures = ({ figures, filled }: FilledColumn): boolean => figures * 2 >= filled;

/** Names or specifications, and not row numbers or codes. */
export const holdsWords = ({ figures, units, references, filled }: FilledColumn): boolean =>
  (figures + units + references) * 2 < filled;

export const likeliestUnits = (columns: readonly FilledColumn[]): FilledColumn | undefined =>
  columns.filter(({ units }) => units > 0).sort((a, b) => b.units - a.units)[0];

/** Where a row's words end. */
export const firstFigureColumn = ({ unit, contractQty, unitPrice, amount }: Columns): number =>
  Math.min(...[unit, contractQty, unitPrice, amount].map((index) => index ?? Infinity));

/** Two columns that no row fills together are one, in which names are indented. */
export const areIndents = (rows: readonly Cells[], a: number, b: number): boolean =>
  !rows.some((cells) => cells[a] && cells[b]);
