import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/layout/Page';
import { FileChooser } from '@/components/pages/drawings/FileChooser';
import type { SourceProps } from '@/components/pages/drawings/ImageForm';
import { Transfer } from '@/components/pages/drawings/Transfer';
import { hasCode } from '@/services/api/ApiError';
import type { PickedFile } from '@/services/api/files';
import { uploadPdf } from '@/services/api/pdfs';
import { describeError } from '@/services/describeError';
import { PagesForm } from './PagesForm';

/** Sends a PDF to the server, and then offers its pages. Leaving it stops the upload. */
export function PdfPagePicker(props: SourceProps & { file: PickedFile }) {
  const { property, file, onPick } = props;
  const { t } = useTranslation();
  const [sent, setSent] = useState(0);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['pdf', file.uri],
    queryFn: ({ signal }) => uploadPdf(file, { signal, onProgress: setSent }),
    staleTime: Infinity,
    gcTime: 0,
  });

  if (data) return <PagesForm key={data.pdfRef} pdf={data} {...props} />;
  return (
    <Page narrow title={t('drawings.add')} subtitle={property.name}>
      <FileChooser file={file} onPick={onPick} />
      {!error || isFetching ? (
        <Transfer label={t('pdf.sending')} fraction={sent} onCancel={() => onPick(undefined)} />
      ) : (
        <Notice
          tone="danger"
          text={hasCode(error, 'offline') ? t('pdf.needsConnection') : describeError(error)}
        >
          {hasCode(error, 'offline', 'server-error', 'storage-full') && (
            <Button look="outlined" label={t('common.retry')} onPress={refetch} />
          )}
        </Notice>
      )}
    </Page>
  );
}
