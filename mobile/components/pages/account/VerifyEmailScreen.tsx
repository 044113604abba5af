import { useMutation } from '@tanstack/react-query';
import { addEventListener as onLink } from 'expo-linking';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Text } from '@/components/common/Text';
import { ApiError } from '@/services/api/ApiError';
import { describeError } from '@/services/describeError';
import { resendVerification } from '@/services/session/account';
import { useMember } from '@/services/session/hooks';
import { checkAccount, checkAccountQuietly, signOut } from '@/services/session/session';
import { AccountPage } from './AccountPage';

/** The link may be opened on another device, which tells this one nothing. */
const RECHECK_MS = 5000;

const ACTIONS = {
  async resend() {
    if (!(await resendVerification()).mailSent) await ACTIONS.check();
  },
  async check() {
    if (!(await checkAccount())?.emailVerified) throw new ApiError('email-unverified');
  },
};

export function VerifyEmailScreen() {
  const { t } = useTranslation();
  const { email } = useMember();
  const action = useMutation({
    mutationFn: async (name: keyof typeof ACTIONS) => void (await ACTIONS[name]()),
  });
  const running = action.isPending ? action.variables : undefined;

  useEffect(() => {
    checkAccountQuietly();
    const timer = setInterval(checkAccountQuietly, RECHECK_MS);
    const listeners = [
      onLink('url', checkAccountQuietly),
      AppState.addEventListener('change', checkAccountQuietly),
    ];
    return () => {
      clearInterval(timer);
      listeners.forEach((listener) => listener.remove());
    };
  }, []);

  return (
    <AccountPage title={t('accounts.verifyTitle')}>
      <Text style={styles.centred}>{t('accounts.verifyHelp')}</Text>
      <Text weight="medium" style={styles.centred}>
        {email}
      </Text>
      {action.isError && <Notice tone="danger" text={describeError(action.error)} />}
      {action.isSuccess && action.variables === 'resend' && (
        <Notice tone="success" text={t('accounts.linkSent')} />
      )}
      <Button
        large
        label={t('accounts.verified')}
        busy={running === 'check'}
        onPress={() => action.mutate('check')}
      />
      <Button
        look="outlined"
        label={t('accounts.resend')}
        busy={running === 'resend'}
        onPress={() => action.mutate('resend')}
      />
      <Button look="outlined" label={t('accounts.signOut')} onPress={signOut} />
    </AccountPage>
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
});
