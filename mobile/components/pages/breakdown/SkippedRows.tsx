import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

export function SkippedRows({ rows }: { rows: readonly string[][] }) {
  const { t } = useTranslation();
  if (rows.length === 0) return null;
  return (
    <Card role="group" aria-label={t('breakdown.skippedRows')}>
      <Text role="heading" weight="medium">
        {t('breakdown.skippedRows')}
      </Text>
      <Text size="value" tone="secondaryText" selectable>
        {rows.map((cells) => cells.join('  |  ')).join('\n')}
      </Text>
    </Card>
  );
}
