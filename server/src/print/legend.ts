import {
  formatQuantity,
  knownQuantity,
  type LegendEntry,
  type RepairType,
  type Tag,
} from '@repair-record/core';
import { INK, type Paper } from './Paper';
import { paintSwatch, SWATCH_MM } from './swatch';
import { POINT_MM, textWidth, wrapText } from './text';
import type { PaperWords } from './words';

// All in millimetres.
export const COLUMN_WIDTH = 78;
const COLUMN_GAP = 5;
const HEADING_HEIGHT = 7;
const NAME = { size: 8.1 * POINT_MM };
const FIGURE = { ...NAME, align: 'right' } as const;
const SMALL = { size: 7.1 * POINT_MM, align: 'right' } as const;
const LINE_HEIGHT = 3.5;
const ROW_PADDING = 2.2;
const NAME_LEFT = 12.2;
const TAGS_RIGHT = 57;
const FIGURE_GAP = 2;

interface LegendRow {
  readonly entry: LegendEntry;
  /** The figures are set against the last. */
  readonly lines: readonly string[];
  readonly total: string;
  readonly height: number;
}

export type LegendColumns = readonly (readonly LegendRow[])[];

export function legendRow(entry: LegendEntry, words: PaperWords): LegendRow {
  const { type, total } = entry;
  const quantity = total && knownQuantity(total);
  const lines = wrapText(type.name, NAME, COLUMN_WIDTH - NAME_LEFT);
  if (type.archived) lines.push(`(${words.archived})`);
  if (quantity !== null && total?.unscaledDrawingIds.length) lines.push(`(${words.tapedOnly})`);
  const lastLine = lines[lines.length - 1] + formatQuantity(quantity ?? 0, type.unit);
  if (NAME_LEFT + textWidth(lastLine, NAME) + FIGURE_GAP > TAGS_RIGHT) lines.push('');
  return {
    entry,
    lines,
    total: quantity === null ? words.unscaled : words.quantity(quantity, type.unit),
    height: lines.length * LINE_HEIGHT + 2 * ROW_PADDING,
  };
}

export function flowLegend(rows: readonly LegendRow[], height: number): LegendColumns {
  const columns: LegendRow[][] = [[]];
  let used = 0;
  for (const row of rows) {
    if (used > 0 && HEADING_HEIGHT + used + row.height > height) {
      columns.push([]);
      used = 0;
    }
    columns[columns.length - 1].push(row);
    used += row.height;
  }
  return columns;
}

export const legendWidth = (columnCount: number): number =>
  columnCount * (COLUMN_WIDTH + COLUMN_GAP) - COLUMN_GAP;

export const columnsWithin = (width: number): number =>
  Math.floor((width + COLUMN_GAP) / (COLUMN_WIDTH + COLUMN_GAP));

/** What a reader gets by adding up a type's tags, each rounded as it is printed. */
export function tagsAddedUp({ id, unit }: RepairType, tags: readonly Tag[]): string {
  const printed = tags.flatMap(({ repairTypeId, quantity }) =>
    repairTypeId === id && quantity !== null ? Number(formatQuantity(quantity, unit)) : [],
  );
  if (printed.length === 0) return '—';
  return formatQuantity(
    printed.reduce((sum, figure) => sum + figure),
    unit,
  );
}

/** From the origin, with the sums of these tags under `heading`. Gives its height. */
export function paintLegend(
  paper: Paper,
  columns: LegendColumns,
  { heading, tags }: { heading: string; tags: readonly Tag[] },
  words: PaperWords,
): number {
  const heights = columns.map((rows, column) => {
    const left = column * (COLUMN_WIDTH + COLUMN_GAP);
    const rule = (top: number, colour: string) =>
      paper.fill({ left, top, width: COLUMN_WIDTH, height: 0.15 }, colour);
    paper.write(words.legend, left, 4.8, { size: 11 * POINT_MM, bold: true });
    paper.write(heading, left + TAGS_RIGHT, 4.8, SMALL);
    paper.write(words.drawingTotal, left + COLUMN_WIDTH, 4.8, { ...SMALL, bold: true });
    let top = HEADING_HEIGHT;
    rule(top, INK);
    for (const { entry, lines, total, height } of rows) {
      const middle = top + ROW_PADDING + LINE_HEIGHT / 2;
      const baseline = (line: number) => middle + line * LINE_HEIGHT + NAME.size * 0.37;
      paper.from({ left, top: middle - SWATCH_MM.height / 2 }, () =>
        paintSwatch(paper, entry.type, entry.keyLetter),
      );
      lines.forEach((line, index) => paper.write(line, left + NAME_LEFT, baseline(index), NAME));
      const last = baseline(lines.length - 1);
      paper.write(tagsAddedUp(entry.type, tags), left + TAGS_RIGHT, last, FIGURE);
      paper.write(total, left + COLUMN_WIDTH, last, { ...FIGURE, bold: true });
      top += height;
      rule(top, '#BBBBBB');
    }
    return top;
  });
  return Math.max(...heights);
}
