import { knownQuantity, type TypeTotal } from '@repair-record/core';
import type { CellObject } from 'write-excel-file/node';
import { textCell } from '../xlsx/cells';
import type { PrintedSheet } from '../xlsx/printedSheet';
import { tableSheet, type TableRow } from '../xlsx/table';
import { textWidth } from '../xlsx/textSize';
import {
  dashCell,
  flagCell,
  quantityCell,
  scaleFlags,
  SWATCH_COLUMN_WIDTH,
  typeCell,
  unscaledCell,
  type Report,
} from './report';

/** Long names widen their column a little, so that the heading row stays low. */
const drawingColumnWidth = (name: string) =>
  Math.min(28, Math.max(13, Math.ceil(textWidth(name) / 3)));

export function totalsSheet(report: Report): PrintedSheet {
  const { words, types, drawings, drawingTotals, totals, swatches } = report;
  const partial = totals.some(({ unscaledDrawingIds }) => unscaledDrawingIds.length > 0);

  const rows = types.flatMap((type): TableRow[] => {
    const ofType = ({ repairTypeId }: { repairTypeId: string }) => repairTypeId === type.id;
    const total = totals.find(ofType);
    if (!total) return [];
    const figureCell = (part?: TypeTotal): CellObject => {
      if (!part) return dashCell();
      const quantity = knownQuantity(part);
      return quantity === null ? unscaledCell(words) : quantityCell(quantity, type.unit);
    };
    const parts = drawingTotals.map((all) => all.find(ofType));
    const tapedOnly = drawings
      .filter((_, at) => parts[at]?.unscaledDrawingIds.length && knownQuantity(parts[at]) !== null)
      .map(({ name }) => `${name} (${words.tapedOnly})`);
    const cells = [
      {},
      typeCell(type, words),
      textCell(words.unit[type.unit], { align: 'center' }),
      ...parts.map(figureCell),
      { ...figureCell(total), fontWeight: 'bold' as const },
      ...(partial
        ? [flagCell([...scaleFlags(total.unscaledDrawingIds, words), ...tapedOnly])]
        : []),
    ];
    return [{ cells, swatch: swatches.get(type.id) }];
  });

  return tableSheet({
    name: words.totals,
    head: [words.totalsTitle, ...report.head],
    columns: [
      { heading: words.mark, width: SWATCH_COLUMN_WIDTH },
      { heading: words.repairType, width: 32 },
      { heading: words.unitHeading, width: 8 },
      ...drawings.map(({ name }) => ({ heading: name, width: drawingColumnWidth(name) })),
      { heading: words.propertyTotal, width: 16 },
      ...(partial ? [{ heading: words.remarks, width: 28 }] : []),
    ],
    swatchColumn: 0,
    headColumns: 3,
    rows,
    notes: [rows.length > 0 ? words.totalsFootnote : words.noPlots],
  });
}
