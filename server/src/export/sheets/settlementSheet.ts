import {
  settlementFigures,
  settleProperty,
  type SettlementFlags,
  type SettlementRow,
} from '@repair-record/core';
import type { CellObject } from 'write-excel-file/node';
import type { WorkbookWords } from '../words';
import { numberCell, signedCell, textCell } from '../xlsx/cells';
import type { PrintedSheet } from '../xlsx/printedSheet';
import { HEADING, tableSheet, type Column, type TableRow } from '../xlsx/table';
import {
  dashCell,
  flagCell,
  quantityCell,
  scaleFlags,
  SWATCH_COLUMN_WIDTH,
  typeCell,
  type Report,
} from './report';

const WIDTHS = {
  item: 25,
  spec: 26,
  mark: SWATCH_COLUMN_WIDTH,
  repairType: 21,
  unitHeading: 7,
  contract: 11,
  actual: 11,
  difference: 12,
  unitPrice: 12,
  amount: 13,
  remarks: 26,
};
type Field = keyof typeof WIDTHS;
const FIELDS = Object.keys(WIDTHS) as Field[];

const inColumns = (cells: Partial<Record<Field, CellObject>>, style?: CellObject): CellObject[] =>
  FIELDS.map((field) => ({ ...style, ...cells[field] }));

const figureCell = (shown: string | null) => (shown === null ? dashCell() : numberCell(shown));

const flagsOf = (flags: SettlementFlags, words: WorkbookWords): string[] => [
  ...scaleFlags(flags.unscaledDrawingIds, words),
  ...(flags.unitMismatch ? [words.unitMismatch] : []),
  ...(flags.linkedTwice ? [words.linkedTwice] : []),
];

function itemRow(row: SettlementRow, { words, swatches }: Report): TableRow {
  const { item, type, actual, difference } = row;
  const shown = settlementFigures(row);
  const cells = inColumns({
    item: textCell(item.item),
    spec: textCell(item.spec),
    repairType: type ? typeCell(type, words) : textCell('—'),
    unitHeading: textCell(item.unit || (type ? words.unit[type.unit] : ''), { align: 'center' }),
    contract: figureCell(shown.contractQty),
    actual: type && actual !== null ? quantityCell(actual, type.unit) : dashCell(),
    difference:
      shown.difference && difference ? signedCell(shown.difference, difference) : dashCell(),
    unitPrice: figureCell(shown.unitPrice),
    amount: figureCell(shown.amount),
    remarks: flagCell(flagsOf(row, words)),
  });
  return { cells, swatch: swatches.get(type?.id ?? '') };
}

export function settlementSheet(report: Report): PrintedSheet {
  const { words, swatches, settlementItems, types, totals } = report;
  const { rows, total, unbilled } = settleProperty(settlementItems, types, totals);

  const totalCells = {
    item: textCell(words.totalAmount, { columnSpan: FIELDS.indexOf('amount') }),
    amount: numberCell(total.amount),
    remarks: flagCell(flagsOf(total, words), { fontWeight: undefined }),
  };
  const unbilledRows = unbilled.map(({ type, total: { quantity, unscaledDrawingIds } }) => ({
    swatch: swatches.get(type.id),
    cells: inColumns({
      item: textCell(words.unbilled, { columnSpan: FIELDS.indexOf('mark') }),
      repairType: typeCell(type, words),
      unitHeading: textCell(words.unit[type.unit], { align: 'center' }),
      actual: quantityCell(quantity, type.unit),
      remarks: flagCell(scaleFlags(unscaledDrawingIds, words)),
    }),
  }));

  return tableSheet({
    name: words.settlement,
    head: [words.settlementTitle, ...report.head],
    columns: FIELDS.map((field): Column => ({ heading: words[field], width: WIDTHS[field] })),
    swatchColumn: FIELDS.indexOf('mark'),
    headColumns: 1,
    rows: [
      ...rows.map((row) => itemRow(row, report)),
      { cells: inColumns(totalCells, HEADING) },
      ...unbilledRows,
    ],
    notes: [rows.length > 0 ? words.settlementFootnote : words.noItems],
  });
}
