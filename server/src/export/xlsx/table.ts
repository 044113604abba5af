import type { CellObject, Row } from 'write-excel-file/node';
import type { PrintedImage } from '../../print';
import { textCell } from './cells';
import { MARGIN_MM, MM_PER_INCH, type PrintedSheet } from './printedSheet';
import { countLines } from './textSize';

export const FONT = { fontFamily: 'Arial', fontSize: 10 };
const TITLE_SIZE = 14;

// A column's width is counted in digits of the font above.
const DIGIT_MM = 1.9;
const POINT_MM = MM_PER_INCH / 72;
const LINE_HEIGHT = 1.45;
const MAX_ROW_PT = 409;
const FORMS = {
  table: { orientation: 'landscape', widthMm: { A4: 297, A3: 420 }, rowPaddingPt: 8 },
  list: { orientation: 'portrait', widthMm: { A4: 210, A3: 297 }, rowPaddingPt: 2 },
} as const;
type Form = (typeof FORMS)[keyof typeof FORMS];
/** Keeps printed text at 8 pt or more. */
const SMALLEST_SCALE = 0.85;

const RULED = { borderStyle: 'thin', borderColor: '#A0A0A0', alignVertical: 'center' } as const;
const PADDED = { align: 'left', indent: 1 } as const;
export const HEADING = { fontWeight: 'bold', backgroundColor: '#EAEDF0' } as const;

export interface Column {
  heading: string;
  /** In digits. A column of numbers grows to fit them. */
  width: number;
}

export interface TableRow {
  cells: CellObject[];
  swatch?: PrintedImage;
}

export interface Table {
  name: string;
  /** A list has hundreds of rows, so it is upright and close-set. */
  form?: keyof typeof FORMS;
  /** The lines above the table. The first is its title. */
  head: string[];
  columns: Column[];
  swatchColumn?: number;
  /** How many columns stay in view, and repeat on a table wider than a page. */
  headColumns: number;
  rows: TableRow[];
  notes: string[];
}

const sum = (numbers: number[]) => numbers.reduce((total, number) => total + number, 0);

function rowHeight(cells: CellObject[], widths: number[], { rowPaddingPt }: Form): number {
  const heights = cells.map(
    ({ value, fontSize = FONT.fontSize, fontWeight, columnSpan = 1, indent = 0 }, at) => {
      const room = sum(widths.slice(at, at + columnSpan)) - 1 - indent;
      const enlargement = (fontSize / FONT.fontSize) * (fontWeight ? 1.08 : 1);
      const lines = typeof value === 'string' ? countLines(value, room / enlargement) : 1;
      return lines * fontSize * LINE_HEIGHT;
    },
  );
  return Math.min(MAX_ROW_PT, Math.ceil(Math.max(...heights)) + rowPaddingPt);
}

/** A number that does not fit would print as ####. */
function numberWidth({ value, format }: CellObject = {}): number {
  if (typeof value !== 'number') return 0;
  const decimals = /\.0+/.exec(format ?? '')?.[0].length ?? 0;
  const { length } = value.toFixed();
  return length + Math.floor((length - 1) / 3) + decimals + 3;
}

function choosePaper(widths: number[], headColumns: number, { widthMm }: Form) {
  const room = (paper: 'A4' | 'A3') => (widthMm[paper] - 2 * MARGIN_MM) / DIGIT_MM / SMALLEST_SCALE;
  const repeated = sum(widths.slice(0, headColumns));
  return {
    paper: sum(widths) <= room('A4') ? ('A4' as const) : ('A3' as const),
    pagesWide: Math.ceil((sum(widths) - repeated) / (room('A3') - repeated)),
  };
}

/** Lays a table out for both the screen and paper. */
export function tableSheet(table: Table): PrintedSheet {
  const { head, columns, rows, notes, swatchColumn = 0, headColumns } = table;
  const form = FORMS[table.form ?? 'table'];
  const widths = columns.map(({ width }, at) =>
    rows.reduce((widest, row) => Math.max(widest, numberWidth(row.cells[at])), width),
  );
  const { paper, pagesWide } = choosePaper(widths, headColumns, form);

  const columnSpan = pagesWide > 1 ? headColumns : columns.length;
  const line = (text: string, style?: CellObject) => [
    textCell(text, { columnSpan, alignVertical: 'center', ...style }),
  ];
  const ruled = (cells: CellObject[]) =>
    cells.map((cell): CellObject => ({
      ...RULED,
      ...(!cell.align && PADDED),
      ...cell,
    }));
  const headRows = [
    line(head[0], { fontSize: TITLE_SIZE, fontWeight: 'bold' }),
    ...head.slice(1).map((text) => line(text)),
    ruled(columns.map(({ heading }) => textCell(heading, { ...HEADING, align: 'center' }))),
  ];
  const all = [...headRows, ...rows.map((row) => ruled(row.cells)), ...notes.map((n) => line(n))];
  const heights = all.map((cells) => rowHeight(cells, widths, form));

  const pictures = rows.flatMap(({ swatch: picture }, index) => {
    if (!picture) return [];
    const row = headRows.length + index;
    const offsetMm = {
      x: (widths[swatchColumn] * DIGIT_MM - picture.widthMm) / 2,
      y: (heights[row] * POINT_MM - picture.heightMm) / 2,
    };
    return { picture, row, column: swatchColumn, offsetMm };
  });

  return {
    sheet: table.name,
    data: all.map(([first, ...rest], row): Row => {
      const covered = (first.columnSpan ?? 1) - 1;
      return [
        { ...first, height: heights[row] },
        ...Array(covered).fill(null),
        ...rest.slice(covered),
      ];
    }),
    columns: widths.map((width) => ({ width })),
    pictures,
    showGridLines: false,
    stickyRowsCount: headRows.length,
    stickyColumnsCount: pagesWide > 1 ? headColumns : 0,
    print: {
      paper,
      orientation: form.orientation,
      table: { pagesWide, headRows: headRows.length, headColumns },
    },
  };
}
