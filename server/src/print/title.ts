import type { Paper } from './Paper';
import { POINT_MM, textWidth, wrapText } from './text';

// All in millimetres.
/** Keeps ink off the picture's very edge. */
export const TRIM = 0.4;
const SMALLEST = 8.1 * POINT_MM;
const PROPERTY = { size: 10 * POINT_MM };
const DRAWING = { size: 15 * POINT_MM, bold: true };
const PAGE_LABEL = { size: 11 * POINT_MM, bold: true };
const PAGE_LABEL_WIDTH = 80;
const LINE_SPACING = 1.2;
const DATE_GAP = 8;
const RULE = 0.4;

export interface SheetTitle {
  readonly propertyName: string;
  readonly drawingName: string;
  readonly dateText: string;
}

export interface TitleBlock {
  readonly dateText: string;
  readonly lines: readonly { text: string; baseline: number; size: number; bold?: boolean }[];
  readonly width: number;
  readonly height: number;
}

/** A long name shrinks and then wraps, since two names may differ only at their ends. */
export function setTitle(title: SheetTitle, width: number): TitleBlock {
  const { propertyName, drawingName, dateText } = title;
  let baseline = 0;
  const set = (name: string, largest: { size: number; bold?: boolean }, room: number) => {
    const shrunk = largest.size * Math.min(1, (room - 1) / textWidth(name, largest));
    const style = { ...largest, size: Math.max(SMALLEST, shrunk) };
    const lines = wrapText(name, style, room).map((text) => {
      baseline += style.size * LINE_SPACING;
      return { text, baseline, ...style };
    });
    baseline += 1.2;
    return lines;
  };
  const lines = [
    ...set(propertyName, PROPERTY, width - textWidth(dateText, PROPERTY) - DATE_GAP),
    ...set(drawingName, DRAWING, width - PAGE_LABEL_WIDTH),
  ];
  return { dateText, lines, width, height: baseline + 1.4 };
}

export function paintTitle(paper: Paper, title: TitleBlock, pageLabel: string): void {
  const { dateText, lines, width, height } = title;
  for (const { text, baseline, ...style } of lines) paper.write(text, TRIM, baseline, style);
  const [first, last] = [lines[0], lines[lines.length - 1]];
  paper.write(dateText, width - TRIM, first.baseline, { ...PROPERTY, align: 'right' });
  paper.write(pageLabel, width - TRIM, last.baseline, { ...PAGE_LABEL, align: 'right' });
  paper.fill({ left: 0, top: height - RULE, width, height: RULE });
}
