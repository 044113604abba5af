import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { hasCode } from '@/services/api/ApiError';
import { describeError } from '@/services/describeError';
import { useSyncStatus } from '@/services/sync/hooks';
import { useExport, type Choice } from './useExport';

interface Props {
  propertyId: string;
  choice: Choice;
  /** The choice would give a file with no sheet. */
  empty: boolean;
}

export function ExportAction({ propertyId, choice, empty }: Props) {
  const { t } = useTranslation();
  const { online } = useSyncStatus();
  const { mutate, isPending, error, data: fileName, step } = useExport(propertyId);

  function status() {
    if (isPending) {
      const percent = Math.floor((step.fraction ?? 0) * 100);
      return (
        <Progress label={t(`exporting.step_${step.name}`, { percent })} fraction={step.fraction} />
      );
    }
    if (!online) return <Notice text={t('exporting.offline')} />;
    if (empty) return <Notice text={t('exporting.nothingChosen')} />;
    if (hasCode(error, 'offline')) return <Notice text={t('exporting.interrupted')} />;
    if (error) return <Notice tone="danger" text={describeError(error)} />;
    return fileName ? (
      <Notice tone="success" text={t('exporting.done', { name: fileName })} />
    ) : null;
  }

  // It stays enabled offline: a tap tries the connection at once.
  return (
    <>
      {status()}
      <Button
        large
        label={t(error ? 'common.retry' : 'exporting.generate')}
        busy={isPending}
        disabled={empty}
        onPress={() => mutate(choice)}
      />
    </>
  );
}
