import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/layout/Page';
import { useDownloaded } from '@/services/sync/hooks';
import { SyncBadge } from './settings/SyncBadge';

/** What a link to a deleted or unknown row opens. */
export function GonePage() {
  const downloaded = useDownloaded();
  const { t } = useTranslation();
  return (
    <Page title={t('common.appName')} actions={<SyncBadge />} loading={!downloaded}>
      <EmptyState text={t(downloaded ? 'common.gone' : 'common.loading')} />
    </Page>
  );
}
