import Big from 'big.js';
import type { RepairType, SettlementItem, Unit } from '../model/entities';
import { exactQuantity, formatDecimal } from './rounding';
import type { TypeTotal } from './totals';
import { readUnit } from './units';

export interface Settled {
  difference: string | null;
  amount: string | null;
}

export function settle(
  { contractQty, unitPrice }: Pick<SettlementItem, 'contractQty' | 'unitPrice'>,
  actual: number | null,
): Settled {
  if (actual === null) return { difference: null, amount: null };
  const quantity = exactQuantity(actual);
  return {
    difference: contractQty === null ? null : quantity.minus(contractQty).toFixed(),
    amount: unitPrice === null ? null : formatDecimal(quantity.times(unitPrice), 0),
  };
}

/** Reasons to doubt an amount. */
export interface SettlementFlags {
  unscaledDrawingIds: string[];
  unitMismatch: boolean;
  linkedTwice: boolean;
}

export interface SettlementRow extends Settled, SettlementFlags {
  item: SettlementItem;
  type: RepairType | null;
  actual: number | null;
}

export interface Settlement {
  rows: SettlementRow[];
  total: SettlementFlags & { amount: string };
  /** Plotted types that no item bills. */
  unbilled: { type: RepairType; total: TypeTotal }[];
}

const unitDiffers = (written: string, unit: Unit): boolean =>
  written.trim() !== '' && readUnit(written) !== unit;

/** The settlement of a property, as both the screen and the export show it. */
export function settleProperty(
  items: readonly SettlementItem[],
  types: readonly RepairType[],
  totals: readonly TypeTotal[],
): Settlement {
  const typesById = new Map(types.map((type) => [type.id, type]));
  const totalsById = new Map(totals.map((total) => [total.repairTypeId, total]));
  const links = new Map<string | null, number>();
  for (const { repairTypeId } of items) links.set(repairTypeId, (links.get(repairTypeId) ?? 0) + 1);

  const rows = items.map((item): SettlementRow => {
    const type = typesById.get(item.repairTypeId ?? '') ?? null;
    const total = type && totalsById.get(type.id);
    const actual = type && (total?.quantity ?? 0);
    return {
      item,
      type,
      actual,
      ...settle(item, actual),
      unscaledDrawingIds: total?.unscaledDrawingIds ?? [],
      unitMismatch: type !== null && unitDiffers(item.unit, type.unit),
      linkedTwice: type !== null && links.get(type.id) !== 1,
    };
  });

  return {
    rows,
    total: {
      amount: rows.reduce((sum, row) => sum.plus(row.amount ?? 0), new Big(0)).toFixed(),
      unscaledDrawingIds: [...new Set(rows.flatMap((row) => row.unscaledDrawingIds))],
      unitMismatch: rows.some((row) => row.unitMismatch),
      linkedTwice: rows.some((row) => row.linkedTwice),
    },
    unbilled: types.flatMap((type) => {
      const total = totalsById.get(type.id);
      return total && !links.has(type.id) ? { type, total } : [];
    }),
  };
}
