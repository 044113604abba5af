import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Text } from '@/components/common/Text';
import { useObservable } from '@/services/observable';
import { currentReplica, currentWorkspace } from '@/services/sync/current';
import { useReplica } from '@/services/sync/hooks';
import { groupRefusals } from '@/services/sync/refusals';
import { confirmDismissal, DraftCard, RefusedCard } from './RefusedCards';

const PAGE = 20;

/** The work that was refused, overruled or left without its drawing. */
export function RefusedChanges() {
  const { t } = useTranslation();
  const refusals = useReplica((replica) => replica.refused());
  const drafts = useObservable(currentWorkspace().orphanedDrafts);
  // The cards name rows that the same round of sync may still be bringing.
  useReplica((replica) => replica.lastSyncedAt);
  const [shown, setShown] = useState(PAGE);
  const groups = groupRefusals(refusals);
  if (groups.length + drafts.length === 0) return null;
  async function dismissAll() {
    if (await confirmDismissal(t('sync.dismissAll'))) currentReplica().dismiss(refusals);
  }
  return (
    <>
      <Text role="heading" weight="medium">
        {t('sync.refusedTitle')}
      </Text>
      {drafts.map((kept) => (
        <DraftCard key={kept.drawingId} {...kept} />
      ))}
      {groups.slice(0, shown).map((group) => {
        const [{ change, reason }] = group;
        return (
          <RefusedCard
            key={[change.id, reason, Object.keys(change.payload)].join()}
            group={group}
          />
        );
      })}
      {groups.length > shown && (
        <Button look="outlined" label={t('sync.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
      {groups.length > 1 && (
        <Button look="outlined" label={t('sync.dismissAll')} onPress={dismissAll} />
      )}
    </>
  );
}
