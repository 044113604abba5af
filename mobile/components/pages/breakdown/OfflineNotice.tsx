import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/common/Notice';
import { useSyncStatus } from '@/services/sync/hooks';

export function OfflineNotice() {
  const { t } = useTranslation();
  return useSyncStatus().online ? null : <Notice text={t('breakdown.offline')} />;
}
