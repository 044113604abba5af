import { markMetrics, swatchScene, swatchSize, type LegendEntry } from '@repair-record/core';
import { element, sceneMarkup } from './svg';
import { POINT_MM, TEXT_INK, textMarkup, textWidth, wrapText } from './typeset';
import type { PaperWords } from './words';

// All in millimetres.
export const SYMBOL_MM = 3;
const COLUMN_WIDTH = 70;
const COLUMN_GAP = 5;
const HEADING_HEIGHT = 7;
const TEXT_SIZE = 8.1 * POINT_MM;
const LINE_HEIGHT = 3.4;
const ROW_PADDING = 2.2;
const NAME_LEFT = 12;
const QUANTITY_GAP = 3;
const MAX_NAME_LINES = 4;

interface LegendRow {
  readonly entry: LegendEntry;
  readonly lines: readonly string[];
  /** Set against the right edge of the last line. */
  readonly quantity: string;
  readonly height: number;
}

export type LegendColumns = readonly (readonly LegendRow[])[];

export function legendRow(entry: LegendEntry, words: PaperWords): LegendRow {
  const { type, total } = entry;
  const quantity = total?.unscaledDrawingIds.length
    ? words.unscaled
    : words.quantity(total?.quantity ?? 0, type.unit);
  const room = COLUMN_WIDTH - NAME_LEFT;
  const lines = wrapText(type.name, TEXT_SIZE, room, MAX_NAME_LINES);
  if (type.archived) lines.push(`(${words.archived})`);
  const lastLine = textWidth(lines[lines.length - 1] + quantity, TEXT_SIZE);
  if (lastLine + QUANTITY_GAP > room) lines.push('');
  return { entry, lines, quantity, height: lines.length * LINE_HEIGHT + 2 * ROW_PADDING };
}

function fillColumns(rows: readonly LegendRow[], room: number): LegendRow[][] {
  const columns: LegendRow[][] = [[]];
  let used = 0;
  for (const row of rows) {
    if (used > 0 && used + row.height > room) {
      columns.push([]);
      used = 0;
    }
    columns[columns.length - 1].push(row);
    used += row.height;
  }
  return columns;
}

/** As few columns as `height` allows, made about equally long. */
export function flowLegend(rows: readonly LegendRow[], height: number): LegendColumns {
  let room = height - HEADING_HEIGHT;
  const { length } = fillColumns(rows, room);
  while (length > 1 && room > 0 && fillColumns(rows, room - 1).length === length) room--;
  return fillColumns(rows, room);
}

export const legendWidth = ({ length }: LegendColumns): number =>
  length * (COLUMN_WIDTH + COLUMN_GAP) - COLUMN_GAP;

export function legendMarkup(
  columns: LegendColumns,
  words: PaperWords,
  origin: { left: number; top: number },
  pxPerMm: number,
): string {
  const metrics = markMetrics(SYMBOL_MM * pxPerMm);
  const rule = (x: number, y: number, width: number, stroke: string) =>
    element('path', { d: `M${x} ${y}h${width}`, stroke, 'stroke-width': 0.15 });
  const { left, top } = origin;
  let swatches = '';
  let text =
    textMarkup(words.legend, left, top + 4.6, { size: 11 * POINT_MM, bold: true }) +
    rule(left, top + HEADING_HEIGHT, legendWidth(columns), TEXT_INK);
  if (columns[0].length === 0) {
    text += textMarkup(words.noPlots, left, top + HEADING_HEIGHT + 6, { size: TEXT_SIZE });
  }
  columns.forEach((rows, column) => {
    const x = left + column * (COLUMN_WIDTH + COLUMN_GAP);
    let y = top + HEADING_HEIGHT;
    rows.forEach(({ entry, lines, quantity, height }, row) => {
      const firstMiddle = y + ROW_PADDING + LINE_HEIGHT / 2;
      const baseline = (line: number) => firstMiddle + line * LINE_HEIGHT + TEXT_SIZE * 0.38;
      swatches += sceneMarkup(
        swatchScene(entry.type, metrics, entry.keyLetter),
        `legend-${column}-${row}`,
        x * pxPerMm,
        firstMiddle * pxPerMm - swatchSize(metrics).height / 2,
      );
      lines.forEach((line, index) => {
        text += textMarkup(line, x + NAME_LEFT, baseline(index), { size: TEXT_SIZE });
      });
      text += textMarkup(quantity, x + COLUMN_WIDTH, baseline(lines.length - 1), {
        size: TEXT_SIZE,
        align: 'right',
        bold: true,
      });
      y += height;
      text += rule(x, y, COLUMN_WIDTH, '#BBBBBB');
    });
  });
  return swatches + element('g', { transform: `scale(${pxPerMm})` }, text);
}
