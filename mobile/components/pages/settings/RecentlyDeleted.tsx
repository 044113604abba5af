import { RESTORE_DAYS, type Deletion } from '@repair-record/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Fill, Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { dateTimeText } from '@/services/dateText';
import { describeError } from '@/services/describeError';
import { fetchDeleted } from '@/services/sync/deletion';
import { useProperties } from '@/services/sync/hooks';
import { currentReplica } from '@/services/sync/current';
import { DELETED, RestoreButton } from './RestoreButton';

function DeletedRow({ id, entity, name, propertyName, plotCount, deletedAt, deletedBy }: Deletion) {
  const { t } = useTranslation();
  const propertyId = currentReplica().latest('drawing', id)?.propertyId;
  const needsProperty = useProperties().every((each) => each.id !== propertyId) && !!propertyId;
  return (
    <Inline role="listitem">
      <Fill>
        <Text weight="medium">{propertyName ? `${propertyName} / ${name}` : name}</Text>
        <Text size="value" tone="secondaryText">
          {[t(`sync.${entity}`), t('common.plots', { count: plotCount })].join(' · ')}
        </Text>
        <Text size="value" tone="secondaryText">
          {[dateTimeText(deletedAt), deletedBy].filter(Boolean).join(' · ')}
        </Text>
      </Fill>
      <RestoreButton id={id} label={t(needsProperty ? 'sync.restoreBoth' : 'sync.restore')} />
    </Inline>
  );
}

export function RecentlyDeleted() {
  const { t } = useTranslation();
  const { data, error, isFetching, refetch } = useQuery({
    ...DELETED,
    queryFn: fetchDeleted,
    gcTime: 0,
  });
  return (
    <>
      <Text size="value" tone="secondaryText">
        {t('sync.deletedHint', { days: RESTORE_DAYS })}
      </Text>
      {error && (
        <Notice tone="danger" text={describeError(error)}>
          <Button look="outlined" label={t('common.retry')} busy={isFetching} onPress={refetch} />
        </Notice>
      )}
      {!data && !error && <EmptyState text={t('common.loading')} />}
      {data?.length === 0 && <EmptyState text={t('sync.noneDeleted')} />}
      {data?.map((deletion) => (
        <DeletedRow key={deletion.id} {...deletion} />
      ))}
    </>
  );
}
