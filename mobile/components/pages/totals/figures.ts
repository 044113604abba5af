import { knownQuantity, type LegendEntry, type RepairType } from '@repair-record/core';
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
}

export function figuresOf({ type, keyLetter, total }: LegendEntry, scope: Scope): Figures {
  const quantity = total ? knownQuantity(total) : 0;
  const unscaled = quantity === null ? 0 : (total?.unscaledDrawingIds.length ?? 0);
  const lack = () => (scope === 'drawing' ? i18n.t('totals.tapedOnly') : unscaledText(unscaled));
  return {
    type,
    keyLetter,
    quantity,
    plotCount: total?.plotCount ?? 0,
    warning: unscaled > 0 ? lack() : null,
  };
}
