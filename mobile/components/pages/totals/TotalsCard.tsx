import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';

interface Props {
  title: string;
  /** For a sum over drawings, which can differ from their rounded figures. */
  footnote?: boolean;
  children: ReactNode;
}

export function TotalsCard({ title, footnote, children }: Props) {
  const { t } = useTranslation();
  return (
    <Card role="region" aria-label={title}>
      <Text role="heading" weight="medium">
        {title}
      </Text>
      {children}
      {footnote && (
        <Text size="label" tone="secondaryText">
          {t('totals.footnote')}
        </Text>
      )}
    </Card>
  );
}
