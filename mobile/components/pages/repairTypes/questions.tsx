import { totalsByType, type RepairType, type TypeTotal, type Unit } from '@repair-record/core';
import { Fill, Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { Text } from '@/components/common/Text';
import { i18n } from '@/locales';
import { quantityText, unitName, unscaledText } from '@/services/quantityText';
import { currentReplica } from '@/services/sync/current';

/** Explains why the shape is fixed. Resolves true if the type is to be archived instead. */
export const offerArchiving = ({ name }: RepairType, plotCount: number): Promise<boolean> =>
  confirm({
    title: i18n.t('repairTypes.shapeBlocked'),
    message: i18n.t('repairTypes.shapeBlockedWhy', { name, count: plotCount }),
    action: i18n.t('repairTypes.archive'),
  });

function totalText({ quantity, unscaledDrawingIds: { length } }: TypeTotal, unit: Unit): string {
  return quantityText(quantity, unit) + (length > 0 ? ` (${unscaledText(length)})` : '');
}

/** Shows each property's total before and after. A type with no plots needs no question. */
export async function confirmUnitChange(type: RepairType, unit: Unit): Promise<boolean> {
  const replica = currentReplica();
  const touched = replica.properties().flatMap((property) => {
    const drawings = replica.drawingsOf(property.id);
    const plots = drawings.flatMap(({ id }) => replica.plotsOf(id));
    const [before] = totalsByType([type], drawings, plots);
    const [after] = totalsByType([{ ...type, unit }], drawings, plots);
    return before && after ? { property, before, after } : [];
  });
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
