import type { SettlementFlags } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Inline } from '@/components/common/Inline';
import { unscaledText } from '@/services/quantityText';

interface Props {
  flags: SettlementFlags;
  unbilledCount?: number;
}

/** The reasons to doubt an amount. */
export function Flags({ flags, unbilledCount = 0 }: Props) {
  const { t } = useTranslation();
  const unscaledCount = flags.unscaledDrawingIds.length;
  const labels = [
    unscaledCount > 0 && unscaledText(unscaledCount),
    flags.needsFactor && t('settlement.needsFactor'),
    flags.unpriced && t('settlement.unpriced'),
    flags.linkedTwice && t('settlement.linkedTwice'),
    unbilledCount > 0 && t('settlement.unbilledCount', { count: unbilledCount }),
  ].filter((label) => label !== false);
  if (labels.length === 0) return null;
  return (
    <Inline wrap>
      {labels.map((label) => (
        <Badge key={label} tone="waiting" label={label} />
      ))}
    </Inline>
  );
}
