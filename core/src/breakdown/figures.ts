import { decimalsOf, formatDecimal, formatQuantity } from '../quantities/rounding';
import type { SettlementRow } from '../quantities/settlement';

/** Decimal strings with the decimals to show, or null for a blank. */
export type SettlementFigures = Record<
  'contractQty' | 'actual' | 'difference' | 'unitPrice' | 'amount',
  string | null
>;

const decimalsIn = (decimal: string | null): number => decimal?.split('.')[1]?.length ?? 0;

/** A row's figures as the screen and the export show them. No typed decimal is rounded away. */
export function settlementFigures({
  item,
  type,
  actual,
  difference,
  amount,
}: SettlementRow): SettlementFigures {
  const unitDecimals = type ? decimalsOf(type.unit) : 0;
  const typedDecimals = decimalsIn(item.contractQty);
  return {
    contractQty:
      item.contractQty && formatDecimal(item.contractQty, Math.max(unitDecimals, typedDecimals)),
    actual: type && actual !== null ? formatQuantity(actual, type.unit) : null,
    difference: difference && formatDecimal(difference, unitDecimals || typedDecimals),
    unitPrice: item.unitPrice,
    amount,
  };
}
