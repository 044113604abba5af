import { isIncomplete, type Settlement } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { Text } from '@/components/common/Text';
import { Figure } from './Figure';
import { figureText, signedText } from './figureText';
import { Flags } from './Flags';

export function TotalCard({ total, unlinked, unbilled }: Settlement) {
  const { t } = useTranslation();
  return (
    <Card role="group" aria-label={t('settlement.total')} style={styles.card}>
      <Inline wrap style={styles.line}>
        <Text weight="medium" style={styles.label}>
          {t(isIncomplete(total) ? 'settlement.incompleteTotal' : 'settlement.total')}
        </Text>
        <Figure
          testID="total-contract"
          label={t('settlement.figure_contractAmount')}
          text={figureText(total.contractAmount)}
        />
        <Figure
          bold
          testID="total-amount"
          label={t('settlement.figure_amount')}
          text={figureText(total.amount)}
        />
        <Figure
          testID="total-change"
          label={t('settlement.figure_change')}
          text={signedText(total.change)}
        />
      </Inline>
      {unlinked.count > 0 && (
        <Text size="value" tone="secondaryText">
          {t('settlement.unlinked', {
            count: unlinked.count,
            sum: figureText(unlinked.contractAmount),
          })}
        </Text>
      )}
      <Flags flags={total} unbilledCount={unbilled.length} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  line: { gap: 8, justifyContent: 'flex-end' },
  label: { flexGrow: 1, flexShrink: 1 },
});
