import { decimalsOf, exactQuantity, formatDecimal } from '../quantities/rounding';
import type { SettlementRow } from '../quantities/settlement';
import { readUnit } from '../quantities/units';

/** Decimal strings with the decimals to show, or null for a blank. */
export type SettlementFigures = Record<
  'contractQty' | 'actual' | 'difference' | 'unitPrice' | 'contractAmount' | 'amount' | 'change',
  string | null
>;

const decimalsIn = (decimal: string | null): number => decimal?.split('.')[1]?.length ?? 0;

/** Those of the item's unit. A conversion can also give a part of a piece, or of a hole. */
function actualDecimals({ item, type, actual }: SettlementRow): number {
  if (!type) return 0;
  const unit = item.unit === '' ? type.unit : readUnit(item.unit);
  return Number.isInteger(actual ?? 0) ? decimalsOf(unit ?? 'count') : 2;
}

/** A row's figures as the screen and the export show them. No typed decimal is rounded away. */
export function settlementFigures(row: SettlementRow): SettlementFigures {
  const { item, actual, difference, contractAmount, amount, change } = row;
  const decimals = actualDecimals(row);
  const typedDecimals = decimalsIn(item.contractQty);
  return {
    contractQty:
      item.contractQty && formatDecimal(item.contractQty, Math.max(decimals, typedDecimals)),
    actual: actual === null ? null : formatDecimal(exactQuantity(actual), decimals),
    difference: difference && formatDecimal(difference, decimals || typedDecimals),
    unitPrice: item.unitPrice,
    contractAmount,
    amount,
    change,
  };
}
