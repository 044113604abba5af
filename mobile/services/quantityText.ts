import { weakMapMemoize } from '@reduxjs/toolkit';
import { formatQuantity, type RepairType, type Unit } from '@repair-record/core';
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

export function spokenQuantity(quantity: number | null, unit: Unit): string {
  if (quantity === null || (unit !== 'm' && unit !== 'm2')) return quantityText(quantity, unit);
  return i18n.t(`totals.spoken_${unit}`, { number: formatQuantity(quantity, unit) });
}

const describeType = weakMapMemoize((type: RepairType, keyLetter: string, lng: string) => {
  const mark = i18n.t('totals.describedMark', {
    lng,
    name: type.name,
    shape: i18n.t(`common.${type.shape}`).toLowerCase(),
    symbol: i18n.t(`common.${type.symbol}`),
  });
  return keyLetter ? `${mark}, ${i18n.t('totals.keyLetter', { letter: keyLetter })}` : mark;
});

/** A type in words that need no colour: "Wide crack, line with triangle". */
export const spokenType = (type: RepairType, keyLetter?: string | null): string =>
  describeType(type, keyLetter ?? '', i18n.language);
