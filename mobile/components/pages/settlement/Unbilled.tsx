import { knownQuantity, type Settlement } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { Fill, Inline } from '@/components/common/Inline';
import { Swatch } from '@/components/common/marks/Swatch';
import { Text } from '@/components/common/Text';
import { quantityText, unscaledText } from '@/services/quantityText';

export function Unbilled({ unbilled }: Pick<Settlement, 'unbilled'>) {
  const { t } = useTranslation();
  if (unbilled.length === 0) return null;
  return (
    <Card role="group" aria-label={t('settlement.unbilled')}>
      <Text role="heading" weight="medium">
        {t('settlement.unbilled')}
      </Text>
      {unbilled.map(({ type, total }) => (
        <Inline key={type.id}>
          <Swatch type={type} />
          <Fill>
            <Text size="value">{type.name}</Text>
          </Fill>
          {total.quantity > 0 && total.unscaledDrawingIds.length > 0 && (
            <Badge tone="waiting" label={unscaledText(total.unscaledDrawingIds.length)} />
          )}
          <Text>{quantityText(knownQuantity(total), type.unit)}</Text>
        </Inline>
      ))}
    </Card>
  );
}
