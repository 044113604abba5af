import { needsScale } from '@repair-record/core';
import type { SheetPlan } from '../../print';
import type { WorkbookWords } from '../words';
import { numberCell, textCell } from '../xlsx/cells';
import type { PrintedSheet } from '../xlsx/printedSheet';
import { tableSheet, type TableRow } from '../xlsx/table';
import { dashCell, quantityCell, typeCell, unscaledCell, type Report } from './report';

const CENTRED = { align: 'center' } as const;

function rowsOf({ drawing, pages, plots, entries }: SheetPlan, words: WorkbookWords): TableRow[] {
  const notes = new Map(plots.map(({ id, note }) => [id, note]));
  const types = new Map(entries.map(({ type }) => [type.id, type]));
  return pages
    .flatMap(({ views }) => views)
    .flatMap(({ letter, tags }) =>
      tags.flatMap(({ plotId, repairTypeId, number, quantity, label }) => {
        const type = types.get(repairTypeId);
        if (!type) return [];
        const source = label.taped ? 'measured' : needsScale(type.unit) ? 'drawn' : 'counted';
        const cells = [
          textCell(drawing.name),
          letter ? textCell(letter, CENTRED) : dashCell(),
          numberCell(String(number)),
          typeCell(type, words),
          quantity === null ? unscaledCell(words) : quantityCell(quantity, type.unit),
          textCell(words.unit[type.unit], CENTRED),
          textCell(words[source], CENTRED),
          textCell(notes.get(plotId) ?? ''),
        ];
        return { cells };
      }),
    );
}

/** Every plot of the property, under the number that its tag carries. */
export function plotListSheet({ words, head }: Report, plans: SheetPlan[]): PrintedSheet {
  const rows = plans.flatMap((plan) => rowsOf(plan, words));
  return tableSheet({
    name: words.plotList,
    form: 'list',
    head: [words.plotList, ...head],
    columns: [
      { heading: words.drawing, width: 18 },
      { heading: words.detail, width: 8 },
      { heading: words.number, width: 7 },
      { heading: words.repairType, width: 24 },
      { heading: words.quantityHeading, width: 13 },
      { heading: words.unitHeading, width: 7 },
      { heading: words.source, width: 13 },
      { heading: words.note, width: 27 },
    ],
    headColumns: 1,
    rows,
    notes: [rows.length > 0 ? words.totalsFootnote : words.noPlots],
  });
}
