import { formatQuantity, type RepairType, type TypeTotal, type Unit } from '@repair-record/core';
import { i18n } from '@/locales';

export const unitName = (unit: Unit): string => i18n.t(`totals.unit_${unit}`);

/** "5.00 m", "4 sheets". A null quantity lacks its scale. */
export function quantityText(quantity: number | null, unit: Unit): string {
  if (quantity === null) return i18n.t('totals.unscaled');
  return i18n.t(`totals.shown_${unit}`, {
    count: quantity,
    number: formatQuantity(quantity, unit),
  });
}

export const unscaledText = (drawingCount: number): string =>
  i18n.t('totals.unscaledOn', { count: drawingCount });

/** One drawing's quantity of a type, or null where it lacks its scale. */
export const drawingQuantity = (total: TypeTotal | null | undefined): number | null =>
  total?.unscaledDrawingIds.length ? null : (total?.quantity ?? 0);

export function spokenQuantity(quantity: number | null, unit: Unit): string {
  if (quantity === null || (unit !== 'm' && unit !== 'm2')) return quantityText(quantity, unit);
  return i18n.t(`totals.spoken_${unit}`, { number: formatQuantity(quantity, unit) });
}

/** A type in words that need no colour: "Wide crack, line with triangle". */
export function spokenType({ name, shape, symbol }: RepairType, keyLetter?: string | null): string {
  const mark = i18n.t('totals.describedMark', {
    name,
    shape: i18n.t(`common.${shape}`).toLowerCase(),
    symbol: i18n.t(`common.${symbol}`),
  });
  return keyLetter ? `${mark}, ${i18n.t('totals.keyLetter', { letter: keyLetter })}` : mark;
}
