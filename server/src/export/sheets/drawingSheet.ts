import type { Row } from 'write-excel-file/node';
import type { PrintedImage } from '../../print';
import { textCell } from '../xlsx/cells';
import { MM_PER_INCH, type PrintedSheet } from '../xlsx/printedSheet';

// The printed area ends at the first cell edge past the picture, so narrow columns keep its size.
const COLUMNS = [{ width: 120 }, ...Array.from({ length: 120 }, () => ({ width: 1 }))];
/** A row cannot be as tall as a page. */
const ROWS_PER_PAGE = 4;
/** A picture that touched the page break would leave a sliver on the next page. */
const CLEARANCE_MM = 0.5;

/** One picture to a printed page, at its own size. */
export function drawingSheet(tab: string, name: string, pages: PrintedImage[]): PrintedSheet {
  const { widthMm, heightMm } = pages[0];
  const height = Math.ceil(((heightMm + 2 * CLEARANCE_MM) / ROWS_PER_PAGE / MM_PER_INCH) * 72);
  const firstRows = pages.map((_, page) => page * ROWS_PER_PAGE);
  return {
    sheet: tab,
    // The picture covers the name. It is there for searching, since a tab's name can be cut short.
    data: Array.from({ length: pages.length * ROWS_PER_PAGE }, (_, row): Row => [
      { ...textCell(row === 0 ? name : ''), height },
    ]),
    columns: COLUMNS,
    pictures: pages.map((picture, page) => ({
      picture,
      row: firstRows[page],
      column: 0,
      offsetMm: { x: 0, y: CLEARANCE_MM },
      description: name,
    })),
    showGridLines: false,
    print: {
      paper: 'A3',
      orientation: widthMm > heightMm ? 'landscape' : 'portrait',
      breaksBefore: firstRows.slice(1),
    },
  };
}
