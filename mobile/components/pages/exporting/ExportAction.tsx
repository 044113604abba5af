import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Fill, Inline } from '@/components/common/Inline';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { deviceNetwork, hasCode } from '@/services/api/ApiError';
import { ExportError } from '@/services/api/exports';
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
  const { mutate, isPending, error, data: fileName, step, cancel } = useExport(propertyId);

  function status() {
    if (isPending) {
      const percent = Math.floor((step.fraction ?? 0) * 100);
      return (
        <Inline>
          <Fill>
            <Progress
              label={t(`exporting.step_${step.name}`, { percent })}
              fraction={step.fraction}
            />
          </Fill>
          <Button look="outlined" label={t('common.cancel')} onPress={cancel} />
        </Inline>
      );
    }
    if (hasCode(error, 'offline') && error.outage === 'server-down') {
      return <Notice tone="danger" text={describeError(error)} />;
    }
    if (!online) {
      // With a network but no answer, the device cannot tell a dead server from a weak signal.
      return (
        <Notice text={t(deviceNetwork.connected ? 'exporting.unanswered' : 'exporting.offline')} />
      );
    }
    if (empty) return <Notice text={t('exporting.nothingChosen')} />;
    if (hasCode(error, 'offline')) return <Notice text={t('exporting.interrupted')} />;
    if (error instanceof ExportError && error.drawingName) {
      const { drawingName } = error;
      return <Notice tone="danger" text={t('problems.export-image-missing', { drawingName })} />;
    }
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
