import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Inline } from '@/components/common/Inline';
import { confirm } from '@/components/common/overlays/confirm';
import { Text } from '@/components/common/Text';
import { describeProblem } from '@/services/describeError';
import { currentReplica } from '@/services/sync/current';
import { useReplica } from '@/services/sync/hooks';
import { groupRefusals, plotsToPutBack, type RefusalGroup } from '@/services/sync/refusals';
import type { Refusal } from '@/services/sync/replica/types';
import { askAndPutBack } from './askAndPutBack';
import { describeRefusal } from './describeRefusal';

const PAGE = 20;

function useDismiss() {
  const { t } = useTranslation();
  return async (title: string, refusals: readonly Refusal[]) => {
    const question = { title, message: t('sync.dismissWarning'), action: t('sync.dismiss') };
    if (await confirm({ ...question, destructive: true })) currentReplica().dismiss(refusals);
  };
}

function RefusedCard({ group }: { group: RefusalGroup }) {
  const { t } = useTranslation();
  const dismiss = useDismiss();
  const { title, content } = describeRefusal(currentReplica(), group);
  return (
    <Card>
      <Text weight="medium">{title}</Text>
      {!!content && (
        <Text selectable size="value" tone="secondaryText">
          {content}
        </Text>
      )}
      <Text size="value" tone="danger">
        {group[0].reason === 'not-found'
          ? t('sync.parentMissing')
          : describeProblem(group[0].reason)}
      </Text>
      <Inline wrap>
        {plotsToPutBack(group).length > 0 && (
          <Button
            label={t('sync.putBack')}
            onPress={() => askAndPutBack(currentReplica(), group)}
          />
        )}
        <Button look="outlined" label={t('sync.dismiss')} onPress={() => dismiss(title, group)} />
      </Inline>
    </Card>
  );
}

export function RefusedChanges() {
  const { t } = useTranslation();
  const dismiss = useDismiss();
  const refusals = useReplica((replica) => replica.refused());
  const [shown, setShown] = useState(PAGE);
  const groups = groupRefusals(refusals);
  if (groups.length === 0) return null;
  return (
    <>
      <Text role="heading" weight="medium">
        {t('sync.refusedTitle')}
      </Text>
      {groups.slice(0, shown).map((group) => (
        <RefusedCard key={group[0].change.id} group={group} />
      ))}
      {groups.length > shown && (
        <Button look="outlined" label={t('sync.showMore')} onPress={() => setShown(shown + PAGE)} />
      )}
      {groups.length > 1 && (
        <Button
          look="outlined"
          label={t('sync.dismissAll')}
          onPress={() => dismiss(t('sync.dismissAll'), refusals)}
        />
      )}
    </>
  );
}
