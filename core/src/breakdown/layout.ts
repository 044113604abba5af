import {
  areIndents,
  filledColumns,
  firstFigureColumn,
  holdsWords,
  type ColumnGuess,
  type Columns,
} from './columns';
import type { Section } from './header';
import { inferredColumns, isWholeItem } from './inferredColumns';
import type { Cells, Table } from './table';
import { alignHeader, titledColumns } from './titledColumns';
import { isNote, isTotal, isUnit } from './words';

/** How the rows under one header are read, for the estimator to see and change. */
export interface Layout extends ColumnGuess {
  /** Every column that holds something or is in use. */
  choices: { index: number; title: string; example: string }[];
}

/** A section with its columns. */
export interface Sheet extends Table, Layout {
  hasHeader: boolean;
  /** The estimator chose or confirmed the columns. */
  chosen: boolean;
  /** How many cells a row should have. */
  width: number;
  /** Where a row's name may stand, the likeliest first. */
  nameColumns: number[];
  /** A specification runs on through the untitled columns after it. */
  specColumns: number[];
}

function usualWidth(rows: readonly Cells[], columns: Columns): number {
  const used = Math.max(...Object.values(columns).map((index) => index ?? 0)) + 1;
  const padded = rows.filter((cells) => cells.length >= used && !cells.slice(used).some(Boolean));
  return padded.length > 0 ? Math.min(...padded.map((cells) => cells.length)) : used;
}

export function layOut(section: Section, delimiter: string, chosen?: Columns): Sheet {
  // Totals and notes stand in any column, so they say nothing of the others.
  const items = section.rows.filter((cells) => {
    const first = cells.find(Boolean) ?? '';
    return !isTotal(first) && (!isNote(first) || cells.some(isUnit));
  });
  const filled = filledColumns(items);
  const header = section.header && alignHeader(section.header, filled);
  const guess = (): ColumnGuess =>
    header
      ? titledColumns(header, items, filled)
      : inferredColumns({ rows: items, delimiter }, filled);
  const { columns, unsure } = chosen ? { columns: chosen, unsure: false } : guess();
  // Titles above the first header are ignored, but not the end of the page before.
  const firstItem = section.above.findIndex((cells) => isWholeItem(cells, columns));
  const rows = [...(firstItem < 0 ? [] : section.above.slice(firstItem)), ...section.rows];

  const { item, spec } = columns;
  const otherWords = filled
    .filter(holdsWords)
    .map(({ index }) => index)
    .filter((index) => index < firstFigureColumn(columns) && index !== item && index !== spec);
  const indents = otherWords.filter(
    (index) => index < (spec ?? Infinity) && areIndents(items, item ?? -1, index),
  );
  const runOn = otherWords.filter((index) => index > (spec ?? Infinity) && !header?.[index]);
  const examples = new Map(filled.map(({ index, example }) => [index, example]));
  const inUse = Object.values(columns).filter((index) => index !== undefined);
  return {
    rows,
    delimiter,
    columns,
    unsure,
    choices: [...new Set([...examples.keys(), ...inUse])]
      .sort((a, b) => a - b)
      .map((index) => ({
        index,
        title: header?.[index] ?? '',
        example: examples.get(index) ?? '',
      })),
    hasHeader: header !== null,
    chosen: chosen !== undefined,
    width: header?.length ?? usualWidth(rows, columns),
    nameColumns: item === undefined ? [] : [item, ...indents.reverse()],
    specColumns: spec === undefined ? [] : [spec, ...runOn],
  };
}
