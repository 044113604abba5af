import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { dateTimeText } from '@/services/dateText';
import { describeError, describeProblem } from '@/services/describeError';
import { syncNow } from '@/services/sync/current';
import { useReplica, useSyncStatus } from '@/services/sync/hooks';
import { Detail } from './Detail';

function stateOf({
  online,
  error,
  syncing,
  waiting,
  downloaded,
}: ReturnType<typeof useSyncStatus>) {
  if (!online) return 'offline';
  if (error) return 'failed';
  if (!downloaded || (syncing && waiting > 0)) return 'syncing';
  return waiting > 0 ? 'waiting' : 'upToDate';
}

export function SyncCard() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const damaged = useReplica((replica) => replica.damagedCount);
  const sync = useMutation({ mutationFn: syncNow, onError: toastError });
  return (
    <Card>
      <Text role="heading" weight="medium">
        {t('sync.title')}
      </Text>
      <Detail label={t('sync.status')} value={t(`sync.${stateOf(status)}`)} />
      <Detail label={t('sync.unsent')} value={t('sync.changes', { count: status.waiting })} />
      <Detail
        label={t('sync.lastSynced')}
        value={status.lastSyncedAt ? dateTimeText(status.lastSyncedAt) : t('sync.never')}
      />
      {!!status.error && <Notice tone="danger" text={describeError(status.error)} />}
      {status.writeFailed && (
        <Notice tone="danger" text={describeProblem('device-storage-failed')} />
      )}
      {damaged > 0 && <Notice tone="danger" text={t('sync.damaged', { count: damaged })} />}
      <Button
        look="outlined"
        icon="sync"
        label={t('sync.now')}
        busy={sync.isPending}
        onPress={sync.mutate}
      />
    </Card>
  );
}
