import Big from 'big.js';
import type { Unit } from '../model/entities';
import { needsScale } from './totals';

/** Nine decimals shed floating-point noise, so that a true 1.005 rounds up. */
export const exactQuantity = (quantity: number): Big => new Big(quantity).round(9, Big.roundHalfUp);

export const decimalsOf = (unit: Unit): number => (needsScale(unit) ? 2 : 0);

/** Rounds half away from zero, and never gives "-0.00". */
export function formatDecimal(value: Big.BigSource, decimals: number): string {
  const rounded = new Big(value).round(decimals, Big.roundHalfUp);
  return (rounded.eq(0) ? rounded.abs() : rounded).toFixed(decimals);
}

/** The number as shown, without its unit. */
export const formatQuantity = (quantity: number, unit: Unit): string =>
  formatDecimal(exactQuantity(quantity), decimalsOf(unit));
