import {
  exactQuantity,
  formatQuantity,
  isIncomplete,
  knownQuantity,
  settlementFigures,
  settleProperty,
  type SettlementFlags,
  type SettlementRow,
  type Unit,
} from '@repair-record/core';
import type { CellObject } from 'write-excel-file/node';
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
  unscaledCell,
  type Report,
} from './report';
import { SETTLEMENT_WORDS } from './settlementWords';

const WIDTHS = {
  item: 22,
  spec: 22,
  mark: SWATCH_COLUMN_WIDTH,
  repairType: 21,
  unitHeading: 7,
  contract: 10,
  actual: 10,
  difference: 11,
  unitPrice: 10,
  contractAmount: 11,
  amount: 11,
  change: 11,
  remarks: 24,
};
type Field = keyof typeof WIDTHS;
const FIELDS = Object.keys(WIDTHS) as Field[];

const wordsOf = (report: Report) => ({
  ...report.words,
  ...SETTLEMENT_WORDS[report.language],
});
type Words = ReturnType<typeof wordsOf>;

const inColumns = (cells: Partial<Record<Field, CellObject>>, style?: CellObject): CellObject[] =>
  FIELDS.map((field) => ({ ...style, ...cells[field] }));

const labelUpTo = (field: Field, text: string): CellObject =>
  textCell(text, { columnSpan: FIELDS.indexOf(field) });

const figureCell = (shown: string | null, exact = shown) =>
  shown === null ? dashCell() : numberCell(shown, exact ?? shown);

const changeCell = (shown: string | null, exact = shown) =>
  shown === null ? dashCell() : signedCell(shown, exact ?? shown);

const flagsOf = (flags: SettlementFlags, words: Words): string[] => [
  ...scaleFlags(flags.unscaledDrawingIds, words),
  ...(['needsFactor', 'unpriced', 'linkedTwice'] as const)
    .filter((flag) => flags[flag])
    .map((flag) => words[flag]),
];

/** Where the units differ, the type's own quantity and what turns it into the item's. */
function conversionOf({ item, type, plotted, factor, needsFactor }: SettlementRow, words: Words) {
  if (!type || plotted === null || !(factor || needsFactor)) return [];
  const withUnit = (quantity: number, unit: Unit): string =>
    unit === 'count'
      ? `${formatQuantity(quantity, unit)} ${words.unit.count}`
      : words.quantity(quantity, unit);
  return [
    words.plotted(withUnit(plotted, type.unit)),
    ...(factor ? [`1 ${words.unit[type.unit]} = ${factor} ${item.unit}`] : []),
  ];
}

function itemRow(row: SettlementRow, words: Words, { swatches }: Report): TableRow {
  const { item, type, plotted, actual, difference } = row;
  const shown = settlementFigures(row);
  const flags = flagsOf(row, words);
  const remarks = [...conversionOf(row, words), ...flags];
  const cells = inColumns({
    item: textCell(item.item),
    spec: textCell(item.spec),
    repairType: type ? typeCell(type, words) : textCell('—'),
    unitHeading: textCell(item.unit || (type ? words.unit[type.unit] : ''), { align: 'center' }),
    contract: figureCell(shown.contractQty),
    actual:
      type && plotted === null
        ? unscaledCell(words)
        : figureCell(shown.actual, exactQuantity(actual ?? 0).toFixed()),
    difference: changeCell(shown.difference, difference),
    unitPrice: figureCell(shown.unitPrice),
    contractAmount: figureCell(shown.contractAmount),
    amount: figureCell(shown.amount),
    change: changeCell(shown.change),
    remarks: flags.length > 0 ? flagCell(remarks) : textCell(remarks.join('\n')),
  });
  return { cells, swatch: swatches.get(type?.id ?? '') };
}

export function settlementSheet(report: Report): PrintedSheet {
  const { swatches, settlementItems, types, totals } = report;
  const words = wordsOf(report);
  const { rows, total, unlinked, unbilled } = settleProperty(settlementItems, types, totals);

  const totalCells = {
    item: labelUpTo('contractAmount', isIncomplete(total) ? words.incompleteTotal : words.total),
    contractAmount: numberCell(total.contractAmount),
    amount: numberCell(total.amount),
    change: changeCell(total.change),
    remarks: flagCell(flagsOf(total, words), { fontWeight: undefined }),
  };
  const unlinkedCells = {
    item: labelUpTo('contractAmount', words.unlinked(unlinked.count)),
    contractAmount: numberCell(unlinked.contractAmount),
    amount: dashCell(),
    change: dashCell(),
  };
  const unbilledRows = unbilled.map(({ type, total: plotted }) => ({
    swatch: swatches.get(type.id),
    cells: inColumns({
      item: labelUpTo('mark', words.unbilled),
      repairType: typeCell(type, words),
      unitHeading: textCell(words.unit[type.unit], { align: 'center' }),
      actual:
        knownQuantity(plotted) === null
          ? unscaledCell(words)
          : quantityCell(plotted.quantity, type.unit),
      remarks: flagCell(scaleFlags(plotted.unscaledDrawingIds, words)),
    }),
  }));

  return tableSheet({
    name: words.name,
    head: [words.title, ...report.head],
    columns: FIELDS.map((field): Column => ({ heading: words[field], width: WIDTHS[field] })),
    swatchColumn: FIELDS.indexOf('mark'),
    headColumns: 1,
    rows: [
      ...rows.map((row) => itemRow(row, words, report)),
      { cells: inColumns(totalCells, HEADING) },
      ...(unlinked.count > 0 ? [{ cells: inColumns(unlinkedCells) }] : []),
      ...unbilledRows,
    ],
    notes: [rows.length > 0 ? words.footnote : words.noItems],
  });
}
