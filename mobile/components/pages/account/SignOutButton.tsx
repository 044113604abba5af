import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/overlays/confirm';
import { Text } from '@/components/common/Text';
import { serverAnswers } from '@/services/session/account';
import { signOut } from '@/services/session/session';
import { currentWorkspace } from '@/services/sync/current';

/** Asks first where signing out would leave work unsent, or lock the member out. */
export function SignOutButton() {
  const { t } = useTranslation();

  async function askAndSignOut(online: boolean) {
    const { replica, uploadQueue } = currentWorkspace();
    const count = replica.waiting + uploadQueue.uploads.get().length;
    const question = {
      title: count > 0 ? t('sync.unsentTitle', { count }) : t('accounts.signOutOffline'),
      message: online ? undefined : t('accounts.signOutOfflineWarning'),
      details: count > 0 && (
        <Text>{t(replica.writeFailed ? 'sync.unsentAtRisk' : 'sync.unsentKept')}</Text>
      ),
      action: t('accounts.signOut'),
      destructive: true,
    };
    if ((online && count === 0) || (await confirm(question))) await signOut();
  }

  const probe = useMutation({ mutationFn: serverAnswers });
  return (
    <Button
      look="danger"
      icon="logout"
      label={t('accounts.signOut')}
      busy={probe.isPending}
      onPress={() => probe.mutate(undefined, { onSuccess: askAndSignOut })}
    />
  );
}
