import type { Drawing } from '@repair-record/core';
import { TITLE_HEIGHT, TRIM, type SheetLayout } from './layout';
import { element } from './svg';
import { POINT_MM, TEXT_INK, textMarkup, textWidth, wrapText } from './typeset';
import type { PaperWords } from './words';

// All in millimetres.
const LONGEST_BAR = 80;
const BAR_HEIGHT = 1.6;
const SMALL_TEXT = 9 * POINT_MM;

export interface SheetTitle {
  readonly propertyName: string;
  readonly drawing: Drawing;
  readonly dateText: string;
}

function titleMarkup({ propertyName, drawing, dateText }: SheetTitle, width: number): string {
  const line = (text: string, size: number, room: number) => wrapText(text, size, room, 1)[0];
  const [large, medium] = [15 * POINT_MM, 10 * POINT_MM];
  const besideDate = width - textWidth(dateText, medium) - 8;
  return (
    textMarkup(line(propertyName, medium, besideDate), TRIM, 3.8, { size: medium }) +
    textMarkup(dateText, width - TRIM, 3.8, { size: medium, align: 'right' }) +
    textMarkup(line(drawing.name, large, width - 1), TRIM, 11.5, { size: large, bold: true }) +
    element('rect', { y: TITLE_HEIGHT - 0.4, width, height: 0.4, fill: TEXT_INK })
  );
}

/** The longest bar of 1, 2 or 5 × 10ⁿ metres that fits. */
export function scaleBar(metresPerMm: number): { metres: number; lengthMm: number; parts: number } {
  const most = metresPerMm * LONGEST_BAR;
  const power = 10 ** Math.floor(Math.log10(most));
  const digit = [5, 2].find((candidate) => candidate * power <= most) ?? 1;
  const metres = Number((digit * power).toPrecision(1));
  return { metres, lengthMm: metres / metresPerMm, parts: digit === 2 ? 4 : 5 };
}

function scaleBarMarkup(metresPerMm: number, left: number, bottom: number): string {
  const { metres, lengthMm, parts } = scaleBar(metresPerMm);
  const y = bottom - BAR_HEIGHT;
  const width = lengthMm / parts;
  const blocks = Array.from({ length: parts }, (_, index) =>
    element('rect', {
      x: left + index * width,
      y,
      width,
      height: BAR_HEIGHT,
      fill: index % 2 ? 'none' : TEXT_INK,
      stroke: TEXT_INK,
      'stroke-width': 0.2,
    }),
  );
  const label = (text: string, x: number) =>
    textMarkup(text, x, y - 1.2, { size: SMALL_TEXT, align: 'centre' });
  return blocks.join('') + label('0', left) + label(`${metres} m`, left + lengthMm);
}

/** The title above the drawing, and its scale below. */
export function marginsMarkup(title: SheetTitle, layout: SheetLayout, words: PaperWords): string {
  const { metresPerPixel, widthPx } = title.drawing;
  const { pxPerMm, pageMm, placement } = layout;
  const [left, bottom] = [6, pageMm.height - 1];
  const scale =
    metresPerPixel === null
      ? textMarkup(words.unscaled, left, bottom - 1, { size: SMALL_TEXT })
      : scaleBarMarkup((metresPerPixel * widthPx * pxPerMm) / placement.width, left, bottom);
  return element('g', { transform: `scale(${pxPerMm})` }, titleMarkup(title, pageMm.width) + scale);
}
