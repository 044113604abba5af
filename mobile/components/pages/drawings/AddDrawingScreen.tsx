import { StackActions, useNavigation } from '@react-navigation/native';
import type { Property } from '@repair-record/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/layout/Page';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import { PdfPagePicker } from '@/components/pages/pdf/PdfPagePicker';
import type { PickedFile } from '@/services/api/files';
import { PDF } from '@/services/platform/pickers';
import { DrawingForm } from './DrawingForm';
import { FileChooser } from './FileChooser';
import { useImageUpload } from './useImageUpload';

export function AddDrawingScreen({ property }: { property: Property }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [file, setFile] = useState<PickedFile>();

  const goOn = (drawingIds: string[]) =>
    leave(() => {
      if (drawingIds.length !== 1) navigation.goBack();
      else
        navigation.dispatch(
          StackActions.replace('Scale', { drawingId: drawingIds[0], isNew: true }),
        );
    });
  const upload = useImageUpload(property.id, {
    onAdded: (id) => goOn([id]),
    onQueued: () => goOn([]),
  });
  // Once it is uploading, the drawing is safe without this page.
  const leave = useDiscardGuard(file !== undefined && !upload.busy);

  const pick = (picked: PickedFile) => {
    upload.clear();
    setFile(picked);
  };

  return (
    <Page
      narrow={file?.mimeType !== PDF}
      title={t('drawings.add')}
      subtitle={property.name}
      loading={upload.busy}
    >
      <FileChooser file={file} onPick={pick} />
      {upload.error && <Notice tone="danger" text={upload.error} />}
      {file?.mimeType === PDF && (
        <PdfPagePicker key={file.uri} propertyId={property.id} file={file} onAdded={goOn} />
      )}
      {file && file.mimeType !== PDF && (
        <Card>
          <DrawingForm
            initial={{ name: file.name.replace(/\.\w+$/, ''), kind: 'elevation' }}
            onSubmit={(details) => upload.start(details, file)}
          >
            {(submit) => (
              <Button
                large
                label={t(upload.busy ? 'drawings.uploading' : 'common.save')}
                busy={upload.busy}
                onPress={submit}
              />
            )}
          </DrawingForm>
        </Card>
      )}
    </Page>
  );
}
