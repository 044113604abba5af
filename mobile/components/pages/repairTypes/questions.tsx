import { knownQuantity, type RepairType, type TypeTotal, type Unit } from '@repair-record/core';
import { Fill, Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { i18n } from '@/locales';
import { quantityText, unitName, unscaledText } from '@/services/quantityText';
import { previewUnitChange } from '@/services/sync/unitChange';

/** Explains why the shape is fixed. Resolves true if the type is to be archived instead. */
export const offerArchiving = ({ name }: RepairType, plotCount: number): Promise<boolean> =>
  confirm({
    title: i18n.t('repairTypes.shapeBlocked'),
    message: i18n.t('repairTypes.shapeBlockedWhy', { name, count: plotCount }),
    action: i18n.t('repairTypes.archive'),
  });

function totalText(total: TypeTotal, unit: Unit): string {
  const quantity = knownQuantity(total);
  const unscaled = quantity === null ? 0 : total.unscaledDrawingIds.length;
  return quantityText(quantity, unit) + (unscaled > 0 ? ` (${unscaledText(unscaled)})` : '');
}

/** Shows each property's total before and after. A type with no plots needs no question. */
export async function confirmUnitChange(type: RepairType, unit: Unit): Promise<boolean> {
  const touched = await previewUnitChange(type, unit).catch(toastError);
  if (!touched) return false;
  if (touched.length === 0) return true;
  return confirm({
    title: i18n.t('repairTypes.unitTitle', { before: unitName(type.unit), after: unitName(unit) }),
    message: i18n.t('repairTypes.unitWhy', { name: type.name }),
    details: touched.map(({ property, before, after }) => (
      <Inline key={property.id}>
        <Fill>
          <Text size="value">{property.name}</Text>
        </Fill>
        <Fill>
          <Text size="value" weight="medium">
            {totalText(before, type.unit)} → {totalText(after, unit)}
          </Text>
        </Fill>
      </Inline>
    )),
    action: i18n.t('repairTypes.unitAction'),
  });
}
