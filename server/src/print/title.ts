import type { Drawing } from '@repair-record/core';
import { element } from './svg';
import { POINT_MM, TEXT_INK, textMarkup, textWidth, wrapText } from './typeset';

// All in millimetres.
/** Keeps text off the picture's very edge. */
export const TRIM = 0.4;
const SMALLEST = 8.1 * POINT_MM;
const PROPERTY_SIZE = 10 * POINT_MM;
const DRAWING_SIZE = 15 * POINT_MM;
const LINE_SPACING = 1.2;
const DATE_GAP = 8;
const RULE = 0.4;

export interface SheetTitle {
  readonly propertyName: string;
  readonly drawing: Drawing;
  readonly dateText: string;
}

export interface TitleBlock {
  readonly dateText: string;
  readonly lines: readonly { text: string; size: number; baseline: number; bold: boolean }[];
  readonly height: number;
}

/** A long name shrinks and then wraps, since two names may differ only at their ends. */
export function setTitle(
  { propertyName, drawing, dateText }: SheetTitle,
  width: number,
): TitleBlock {
  let baseline = -TRIM;
  const set = (name: string, largest: number, room: number, bold: boolean) => {
    const size = Math.max(SMALLEST, Math.min(largest, (room - 1) / textWidth(name, 1)));
    const lines = wrapText(name, size, room).map((text) => {
      baseline += size * LINE_SPACING;
      return { text, size, baseline, bold };
    });
    baseline += 1.4;
    return lines;
  };
  const lines = [
    ...set(
      propertyName,
      PROPERTY_SIZE,
      width - textWidth(dateText, PROPERTY_SIZE) - DATE_GAP,
      false,
    ),
    ...set(drawing.name, DRAWING_SIZE, width - 2 * TRIM, true),
  ];
  return { dateText, lines, height: baseline + 2 };
}

export const titleMarkup = ({ dateText, lines, height }: TitleBlock, width: number): string =>
  lines
    .map(({ text, baseline, ...setting }) => textMarkup(text, TRIM, baseline, setting))
    .join('') +
  textMarkup(dateText, width - TRIM, lines[0].baseline, { size: PROPERTY_SIZE, align: 'right' }) +
  element('rect', { y: height - RULE, width, height: RULE, fill: TEXT_INK });
