import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { presentSheet } from '@/components/common/overlays/sheets';
import { Page } from '@/components/layout/Page';
import { describeError } from '@/services/describeError';
import { useMembers } from '@/services/session/members';
import { InviteForm } from './InviteForm';
import { manageMember } from './manageMember';

const STATUS_TONES = { invited: 'waiting', active: 'success', disabled: 'secondaryText' } as const;

export function MembersScreen() {
  const { t } = useTranslation();
  const { data, error, isPending, refetch } = useMembers();
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const invite = () =>
    presentSheet(t('accounts.invite'), (close) => <InviteForm onClose={close} />);

  return (
    <Page
      isTab
      title={t('common.members')}
      loading={isPending}
      actions={<Button icon="plus" label={t('accounts.invite')} onPress={invite} />}
    >
      {error && (
        <Notice tone="danger" text={describeError(error)}>
          <Button look="outlined" label={t('common.retry')} onPress={refetch} />
        </Notice>
      )}
      {data?.mailDelivery === 'folder' && <Notice text={t('accounts.mailInFolder')} />}
      {data?.members.map((member) => (
        <ListRow
          key={member.id}
          icon={member.role === 'admin' ? 'shield-account-outline' : 'account-outline'}
          title={member.email}
          subtitle={t(`accounts.${member.role}`)}
          trailing={
            <Badge tone={STATUS_TONES[member.status]} label={t(`accounts.${member.status}`)} />
          }
          onPress={() => manageMember(member)}
        />
      ))}
    </Page>
  );
}
