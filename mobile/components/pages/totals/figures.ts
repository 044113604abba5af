import { fitsIn, knownQuantity, type LegendEntry, type RepairType } from '@repair-record/core';
import { PixelRatio } from 'react-native';
import { i18n } from '@/locales';
import { unscaledText } from '@/services/quantityText';

export type Scope = 'drawing' | 'property';

/** What a row shows, as plain values, so that only a row whose total changed renders again. */
export interface Figures {
  type: RepairType;
  keyLetter: string | null;
  /** Null where no plot can be measured for want of a scale. */
  quantity: number | null;
  plotCount: number;
  /** Says what the quantity leaves out. */
  warning: string | null;
  /** The quantity stands beside the name. In a list with a long name, each goes beneath. */
  beside: boolean;
}

const SHORT_NAME_EMS = 9;

const lackOfScale = (scope: Scope, drawingCount: number): string =>
  scope === 'drawing' ? i18n.t('totals.tapedOnly') : unscaledText(drawingCount);

export function figuresOf(entries: readonly LegendEntry[], scope: Scope): Figures[] {
  const room = { ems: SHORT_NAME_EMS / PixelRatio.getFontScale(), lines: 1 };
  const beside = entries.every(({ type }) => fitsIn(type.name, room));
  return entries.map(({ type, keyLetter, total }) => {
    const quantity = total ? knownQuantity(total) : 0;
    const unscaled = quantity === null ? 0 : (total?.unscaledDrawingIds.length ?? 0);
    const warning = unscaled > 0 ? lackOfScale(scope, unscaled) : null;
    return { type, keyLetter, quantity, plotCount: total?.plotCount ?? 0, warning, beside };
  });
}
