import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { presentSheet } from '@/components/common/overlays/sheets';
import { toastError } from '@/components/common/overlays/toasts';
import { Text } from '@/components/common/Text';
import { dateTimeText } from '@/services/dateText';
import { describeError, describeProblem } from '@/services/describeError';
import { currentWorkspace, syncNow } from '@/services/sync/current';
import { useReplica, useSyncStatus } from '@/services/sync/hooks';
import { Detail } from './Detail';
import { RecentlyDeleted } from './RecentlyDeleted';

function stateOf(status: ReturnType<typeof useSyncStatus>, isBehind: boolean) {
  const { online, error, syncing, unanswered, waiting, downloaded } = status;
  if (!online) return 'offline';
  if (error) return 'failed';
  if (!downloaded || unanswered || (syncing && waiting > 0)) return 'syncing';
  if (waiting > 0) return 'waiting';
  return isBehind ? 'downloading' : 'upToDate';
}

/** A drawing is saved only once its image has arrived, so it takes a second round. */
async function sendEverything(): Promise<void> {
  await Promise.all([currentWorkspace().uploadQueue.sendAll(), syncNow()]);
  await syncNow();
}

export function SyncCard() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const damaged = useReplica((replica) => replica.damagedCount);
  const isBehind = useReplica(
    ({ waiting, holdings }) => waiting === 0 && holdings.behind().length > 0,
  );
  const sync = useMutation({ mutationFn: sendEverything, onError: toastError });
  const state = sync.isPending ? 'syncing' : stateOf(status, isBehind);
  return (
    <Card>
      <Text role="heading" weight="medium">
        {t('sync.title')}
      </Text>
      <Detail label={t('sync.status')} value={t(`sync.${state}`)} />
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
      <Button
        look="outlined"
        icon="delete-restore"
        label={t('sync.deletedTitle')}
        onPress={() => presentSheet(t('sync.deletedTitle'), () => <RecentlyDeleted />)}
      />
    </Card>
  );
}
