import type { SettlementItem } from '../model/entities';
import { sameUnit } from '../quantities/units';
import { numberIn, type ItemCells } from './cells';
import { matchText } from './propose';

/** The cells in which a pasted row differs from the item of its name and specification. */
export function differingCells(cells: ItemCells, item: SettlementItem) {
  const figures = (['contractQty', 'unitPrice'] as const).filter(
    (field) => numberIn(cells[field]) !== numberIn(item[field] ?? ''),
  );
  return sameUnit(cells.unit, item.unit) ? figures : [...figures, 'unit' as const];
}

/** Pairs rows with items of the same text, each once: equal ones first, the rest in order. */
export function matchExisting<Row extends { cells: ItemCells }>(
  rows: readonly Row[],
  items: readonly SettlementItem[],
): Map<Row, SettlementItem> {
  const free = new Map<string, SettlementItem[]>();
  for (const item of items) {
    const text = matchText(item);
    if (!free.get(text)?.push(item)) free.set(text, [item]);
  }
  const matches = new Map<Row, SettlementItem>();
  for (const mustEqual of [true, false]) {
    for (const row of rows.filter((each) => !matches.has(each))) {
      const namesakes = free.get(matchText(row.cells)) ?? [];
      const at = namesakes.findIndex(
        (item) => !mustEqual || differingCells(row.cells, item).length === 0,
      );
      if (at >= 0) matches.set(row, namesakes.splice(at, 1)[0]);
    }
  }
  return matches;
}
