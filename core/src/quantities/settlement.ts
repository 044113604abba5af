import Big from 'big.js';
import type { RepairType, SettlementItem, Unit } from '../model/entities';
import { exactQuantity, formatDecimal } from './rounding';
import { knownQuantity, type TypeTotal } from './totals';
import { unitsAgree } from './units';

export interface Settled {
  difference: string | null;
  amount: string | null;
}

const priced = (quantity: Big.BigSource | null, unitPrice: string | null): string | null =>
  quantity === null || unitPrice === null
    ? null
    : formatDecimal(new Big(quantity).times(unitPrice), 0);

export function settle(
  { contractQty, unitPrice }: Pick<SettlementItem, 'contractQty' | 'unitPrice'>,
  actual: number | null,
): Settled {
  if (actual === null) return { difference: null, amount: null };
  const quantity = exactQuantity(actual);
  return {
    difference: contractQty === null ? null : quantity.minus(contractQty).toFixed(),
    amount: priced(quantity, unitPrice),
  };
}

/** An item's factor, if it needs one and was given it for this unit. */
export function factorFor(
  item: Pick<SettlementItem, 'unit' | 'factor' | 'factorPer'>,
  typeUnit: Unit,
): string | null {
  const holds = !unitsAgree(item.unit, typeUnit) && (item.factorPer ?? typeUnit) === typeUnit;
  return holds ? (item.factor ?? null) : null;
}

/** Why an amount is missing, short or counted twice. */
export interface SettlementFlags {
  unscaledDrawingIds: string[];
  needsFactor: boolean;
  /** Work was plotted, but has no unit price. */
  unpriced: boolean;
  linkedTwice: boolean;
}

export interface SettlementRow extends Settled, SettlementFlags {
  item: SettlementItem;
  type: RepairType | null;
  /** In the type's unit. Null with no type, or where none of it can be measured. */
  plotted: number | null;
  factor: string | null;
  /** In the item's unit. */
  actual: number | null;
  contractAmount: string | null;
  /** Amount − contract amount. Work with no contract quantity is all change. */
  change: string | null;
}

export interface Settlement {
  rows: SettlementRow[];
  /** Of the items that have a type. */
  total: SettlementFlags & Record<'contractAmount' | 'amount' | 'change', string>;
  /** The items that have none, and so are not in the total. */
  unlinked: { count: number; contractAmount: string };
  /** Plotted types that no item bills. */
  unbilled: { type: RepairType; total: TypeTotal }[];
}

function settleItem(
  item: SettlementItem,
  type: RepairType | null,
  total: TypeTotal | undefined,
): Omit<SettlementRow, 'linkedTwice'> {
  const plotted = type && (total ? knownQuantity(total) : 0);
  const factor = type && factorFor(item, type.unit);
  const needsFactor = type !== null && factor === null && !unitsAgree(item.unit, type.unit);
  const converted = (quantity: number): number =>
    factor === null ? quantity : exactQuantity(quantity).times(factor).toNumber();
  const actual = plotted === null || needsFactor ? null : converted(plotted);
  const { difference, amount } = settle(item, actual);
  const contractAmount = priced(item.contractQty, item.unitPrice);
  return {
    item,
    type,
    plotted,
    factor,
    actual,
    difference,
    contractAmount,
    amount,
    change: amount && new Big(amount).minus(contractAmount ?? 0).toFixed(),
    unscaledDrawingIds: total?.unscaledDrawingIds ?? [],
    needsFactor,
    unpriced: total !== undefined && item.unitPrice === null,
  };
}

const sumOf = (rows: readonly SettlementRow[], figure: 'contractAmount' | 'amount' | 'change') =>
  rows.reduce((sum, row) => sum.plus(row[figure] ?? 0), new Big(0)).toFixed();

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
    return {
      ...settleItem(item, type, totalsById.get(type?.id ?? '')),
      linkedTwice: type !== null && links.get(type.id) !== 1,
    };
  });
  const linked = rows.filter((row) => row.type);
  const unlinked = rows.filter((row) => !row.type);

  return {
    rows,
    total: {
      contractAmount: sumOf(linked, 'contractAmount'),
      amount: sumOf(linked, 'amount'),
      change: sumOf(linked, 'change'),
      unscaledDrawingIds: [...new Set(linked.flatMap((row) => row.unscaledDrawingIds))],
      needsFactor: linked.some((row) => row.needsFactor),
      unpriced: linked.some((row) => row.unpriced),
      linkedTwice: linked.some((row) => row.linkedTwice),
    },
    unlinked: { count: unlinked.length, contractAmount: sumOf(unlinked, 'contractAmount') },
    unbilled: types.flatMap((type) => {
      const total = totalsById.get(type.id);
      return total && !links.has(type.id) ? { type, total } : [];
    }),
  };
}

/** Whether a total leaves out work that was plotted against its items. */
export const isIncomplete = (flags: SettlementFlags): boolean =>
  flags.needsFactor || flags.unpriced || flags.unscaledDrawingIds.length > 0;
