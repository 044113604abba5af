import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Progress } from '@/components/common/Progress';
import { hasCode } from '@/services/api/ApiError';
import type { PickedFile } from '@/services/api/files';
import { uploadPdf } from '@/services/api/pdfs';
import { describeError } from '@/services/describeError';
import { PagesForm } from './PagesForm';

interface Props {
  propertyId: string;
  file: PickedFile;
  onAdded: (drawingIds: string[]) => void;
}

/** Sends a PDF to the server, and then offers its pages. */
export function PdfPagePicker({ propertyId, file, onAdded }: Props) {
  const { t } = useTranslation();
  const {
    data: pdf,
    error,
    isFetching,
    refetch,
  } = useQuery({
    queryKey: ['pdf', file.uri],
    queryFn: () => uploadPdf(file),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (pdf) {
    return (
      <PagesForm
        key={pdf.pdfRef}
        propertyId={propertyId}
        pdf={pdf}
        fileName={file.name}
        onAdded={onAdded}
      />
    );
  }
  if (!error || isFetching) return <Progress label={t('pdf.sending')} />;
  return (
    <Notice
      tone="danger"
      text={hasCode(error, 'offline') ? t('pdf.needsConnection') : describeError(error)}
    >
      {hasCode(error, 'offline', 'server-error', 'storage-full') && (
        <Button look="outlined" label={t('common.retry')} onPress={refetch} />
      )}
    </Notice>
  );
}
