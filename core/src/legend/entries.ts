import type { RepairType } from '../model/entities';
import { byTypeOrder } from '../model/order';
import type { TypeTotal } from '../quantities/totals';
import { keyLettersAmong } from './keyLetters';

export interface LegendEntry {
  readonly type: RepairType;
  /** Null for a type with no plots on the drawing. */
  readonly total: TypeTotal | null;
  readonly keyLetter: string | null;
}

/**
 * The types with plots on a drawing, or with `showAll` the active ones too. Look-alikes that meet
 * there carry their key letters. `types` are all of the company's, archived ones included.
 */
export function legendEntries(
  types: readonly RepairType[],
  totals: readonly TypeTotal[],
  { showAll = false }: { showAll?: boolean } = {},
): LegendEntry[] {
  const totalOf = new Map(totals.map((total) => [total.repairTypeId, total]));
  const plotted = types.filter(({ id }) => totalOf.has(id));
  const letters = keyLettersAmong(plotted, types);
  return types
    .filter((type) => totalOf.has(type.id) || (showAll && !type.archived))
    .sort(byTypeOrder)
    .map((type) => ({
      type,
      total: totalOf.get(type.id) ?? null,
      keyLetter: letters.get(type.id) ?? null,
    }));
}

export const keyLettersOf = (entries: readonly LegendEntry[]): ReadonlyMap<string, string> =>
  new Map(entries.flatMap(({ type, keyLetter }) => (keyLetter ? [[type.id, keyLetter]] : [])));
