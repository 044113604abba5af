import type { RepairType } from '../model/entities';
import { byTypeOrder } from '../model/order';
import type { TypeTotal } from '../quantities/totals';
import { KEY_ALPHABET } from './lettering';
import type { KeyLetters } from './scene';

export interface LegendEntry {
  readonly type: RepairType;
  /** Null for a type with no plots on the drawing. */
  readonly total: TypeTotal | null;
  readonly keyLetter: string | null;
}

/** A, B, C …, then AA, AB …. */
function nthLetter(index: number): string {
  const { length } = KEY_ALPHABET;
  const prefix = index < length ? '' : nthLetter(Math.floor(index / length) - 1);
  return prefix + KEY_ALPHABET[index % length];
}

/**
 * The types with plots on a drawing, or with `showAll` the active ones too. A type's letter
 * comes from its place among all of the company's look-alikes, so it is the same on every sheet.
 */
export function legendEntries(
  types: readonly RepairType[],
  totals: readonly TypeTotal[],
  { showAll = false }: { showAll?: boolean } = {},
): LegendEntry[] {
  const totalOf = new Map(totals.map((total) => [total.repairTypeId, total]));
  const ordered = [...types].sort(byTypeOrder);
  return ordered
    .filter((type) => totalOf.has(type.id) || (showAll && !type.archived))
    .map((type) => {
      const total = totalOf.get(type.id) ?? null;
      const alike = ordered.filter((t) => t.shape === type.shape && t.symbol === type.symbol);
      const shared = total && alike.some((other) => other !== type && totalOf.has(other.id));
      return { type, total, keyLetter: shared ? nthLetter(alike.indexOf(type)) : null };
    });
}

export const keyLettersOf = (entries: readonly LegendEntry[]): KeyLetters =>
  new Map(entries.flatMap(({ type, keyLetter }) => (keyLetter ? [[type.id, keyLetter]] : [])));
