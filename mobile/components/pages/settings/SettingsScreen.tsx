import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { presentSheet } from '@/components/common/overlays/sheets';
import { toastError } from '@/components/common/overlays/toasts';
import { Segmented } from '@/components/common/Segmented';
import { Text } from '@/components/common/Text';
import { Page } from '@/components/layout/Page';
import { currentLanguage } from '@/locales';
import { useMember } from '@/services/session/hooks';
import { chooseLanguage } from '@/services/session/language';
import { Detail } from './Detail';
import { PasswordForm } from './PasswordForm';
import { RefusedChanges } from './RefusedChanges';
import { SignOutButton } from '../account/SignOutButton';
import { SyncCard } from './SyncCard';

// Each in its own words, so that it can be found from the other.
const LANGUAGE_NAMES = [
  { value: 'en', label: 'English' },
  { value: 'ja', label: '日本語' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const member = useMember();

  const changePassword = () =>
    presentSheet(t('accounts.changePassword'), (close) => <PasswordForm onClose={close} />);

  return (
    <Page isTab narrow title={t('common.settings')}>
      <RefusedChanges />
      <SyncCard />
      <Card>
        <Text role="heading" weight="medium">
          {t('accounts.account')}
        </Text>
        <Detail label={t('accounts.email')} value={member.email} />
        <Detail label={t('accounts.company')} value={member.companyName} />
        <Detail label={t('accounts.role')} value={t(`accounts.${member.role}`)} />
        <Button look="outlined" label={t('accounts.changePassword')} onPress={changePassword} />
      </Card>
      <Card>
        <Segmented
          label={t('accounts.language')}
          options={LANGUAGE_NAMES}
          value={currentLanguage()}
          onChange={(language) => chooseLanguage(language).catch(toastError)}
        />
      </Card>
      <SignOutButton />
    </Page>
  );
}
