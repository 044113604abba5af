import { LIMITS } from '../model/limits';
import { normaliseText } from '../model/text';
import {
  cellProblem,
  isNumberField,
  ITEM_FIELDS,
  numberIn,
  type ItemCells,
  type ItemField,
  type ItemValues,
} from './cells';
import { columnsInDoubt, separatorDoubt } from './doubts';
import { cellAt, sectionsOf, type Section } from './layout';
import { PasteRefusal } from './refusal';
import { readTable, type Cells } from './table';

export interface CellProblem {
  field: ItemField;
  /** A problem code, which the app translates. */
  code: string;
  /** The cell as it was pasted. */
  text: string;
}

/** A figure that has a problem is null. */
export interface BreakdownRow extends ItemValues {
  problems: CellProblem[];
}

export interface Breakdown {
  rows: BreakdownRow[];
  /** Rows that have no name. */
  skipped: number;
}

interface PastedRow {
  cells: ItemCells;
  inDoubt: boolean;
}

const isDitto = (cell: string): boolean =>
  /^(〃|同上|["“”]|′′|''|ditto|do\.)$/.test(normaliseText(cell));

function pickCells(cells: Cells, section: Section): PastedRow {
  const { columns, delimiter } = section;
  const inDoubt = columnsInDoubt(cells, section);
  // In doubt, the price shows all that follows it, so that nothing pasted is out of sight.
  const price =
    inDoubt && columns.unitPrice !== undefined
      ? cells.slice(columns.unitPrice)
      : [cellAt(cells, columns, 'unitPrice')];
  return {
    inDoubt,
    cells: {
      item: cellAt(cells, columns, 'item'),
      spec: cellAt(cells, columns, 'spec'),
      unit: cellAt(cells, columns, 'unit'),
      contractQty: cellAt(cells, columns, 'contractQty'),
      unitPrice: price.filter(Boolean).join(delimiter === '\t' ? ' ' : delimiter),
    },
  };
}

function repeatDittos(rows: readonly PastedRow[]): PastedRow[] {
  let above: PastedRow | undefined;
  return rows.map((row) => {
    const repeated = { ...row, cells: { ...row.cells } };
    for (const field of ITEM_FIELDS) {
      if (!above?.cells[field] || !isDitto(row.cells[field])) continue;
      repeated.cells[field] = above.cells[field];
      repeated.inDoubt ||= above.inDoubt && isNumberField(field);
    }
    above = repeated;
    return repeated;
  });
}

function readRow(
  { cells, inDoubt }: PastedRow,
  isAmbiguous: (figure: string) => boolean,
): BreakdownRow {
  const problemIn = (field: ItemField): string | undefined => {
    if (isDitto(cells[field])) return 'nothing-above';
    if (isNumberField(field) && inDoubt) return 'columns-unclear';
    if (isNumberField(field) && isAmbiguous(cells[field])) return 'ambiguous-number';
    return cellProblem(field, cells[field]);
  };
  const problems = ITEM_FIELDS.flatMap((field) => {
    const code = problemIn(field);
    return code ? { field, code, text: cells[field] } : [];
  });
  const figure = (field: ItemField): string | null =>
    problems.some((problem) => problem.field === field) ? null : numberIn(cells[field]);
  return { ...cells, contractQty: figure('contractQty'), unitPrice: figure('unitPrice'), problems };
}

/** Reads an estimate's pasted rows. Throws a `PasteRefusal` rather than read a part of them. */
export function parseBreakdown(text: string): Breakdown {
  const table = readTable(text);
  const pasted = sectionsOf(table).flatMap((section) =>
    section.rows.map((cells) => pickCells(cells, section)),
  );
  const named = repeatDittos(pasted.filter(({ cells }) => cells.item !== ''));
  if (named.length > LIMITS.pasteRows) throw new PasteRefusal('paste-too-many-rows');
  const figures = named.flatMap(({ cells, inDoubt }) =>
    inDoubt ? [] : [cells.contractQty, cells.unitPrice],
  );
  const isAmbiguous = separatorDoubt(figures, table.delimiter);
  return {
    rows: named.map((row) => readRow(row, isAmbiguous)),
    skipped: pasted.length - named.length,
  };
}
