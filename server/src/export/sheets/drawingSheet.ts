import type { Drawing } from '@repair-record/core';
import type { PrintedImage } from '../../print';
import { textCell } from '../xlsx/cells';
import type { PrintedSheet } from '../xlsx/printedSheet';

// The printed area ends at the first cell edge past the picture, so narrow columns keep its size.
const COLUMNS = [{ width: 120 }, ...Array.from({ length: 60 }, () => ({ width: 2 }))];

export function drawingSheet(tab: string, drawing: Drawing, picture: PrintedImage): PrintedSheet {
  return {
    sheet: tab,
    // The picture covers this cell. It is there for searching, since a tab's name can be cut short.
    data: [[textCell(drawing.name)]],
    columns: COLUMNS,
    pictures: [{ picture, row: 0, column: 0, description: drawing.name }],
    showGridLines: false,
    print: {
      paper: 'A3',
      orientation: picture.widthMm > picture.heightMm ? 'landscape' : 'portrait',
    },
  };
}
