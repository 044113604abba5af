import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';
import { Page } from '@/components/layout/Page';
import { GonePage } from '@/components/pages/GonePage';
import { describeProblem } from '@/services/describeError';
import { useMember } from '@/services/session/hooks';
import { useDownloaded, useRepairTypes } from '@/services/sync/hooks';
import { TypeEditor } from './TypeEditor';

/** Without an id, a new type. */
export function RepairTypeScreen({ repairTypeId }: { repairTypeId?: string }) {
  const { t } = useTranslation();
  const isAdmin = useMember().role === 'admin';
  const types = useRepairTypes();
  const downloaded = useDownloaded();
  // Once open, the form stays open through later downloads, with what was typed.
  const [opened, setOpened] = useState(downloaded);
  if (downloaded && !opened) setOpened(true);
  const saved = types.find(({ id }) => id === repairTypeId);
  // A suggested look and a plot count are only right once everything is here.
  if (!isAdmin || !opened) {
    return (
      <Page title={t('common.repairTypes')} loading={isAdmin}>
        <EmptyState text={isAdmin ? t('common.loading') : describeProblem('admin-only')} />
      </Page>
    );
  }
  if (repairTypeId && !saved) return <GonePage />;
  return <TypeEditor key={repairTypeId} saved={saved} types={types} />;
}
