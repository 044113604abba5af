import type { Property } from '@repair-record/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { Page } from '@/components/layout/Page';
import { useDiscardGuard } from '@/components/layout/useDiscardGuard';
import type { PickedFile } from '@/services/api/files';
import { FileChooser } from './FileChooser';
import { PartCard } from './PartCard';
import { PartFraming } from './PartFraming';
import { Transfer } from './Transfer';
import { useImageUpload } from './useImageUpload';
import { baseName, keyOf, useParts, type Part } from './useParts';

export interface SourceProps {
  property: Property;
  onPick: (file: PickedFile | undefined) => void;
  onAdded: (drawingIds: string[]) => void;
}

/** Add drawing, before a file is chosen and for an image. Another image keeps what was entered. */
export function ImageForm({
  property,
  file,
  onPick,
  onAdded,
}: SourceProps & { file?: PickedFile }) {
  const { t } = useTranslation();
  const parts = useParts([1], () => baseName(file?.name ?? ''));
  const upload = useImageUpload(property.id);
  // Once they are uploading, the drawings are safe without this page.
  useDiscardGuard(file !== undefined && !upload.busy);

  const cancel = () => parts.remove(upload.cancel());
  const pick = (picked: PickedFile) => {
    cancel();
    onPick(picked);
  };
  const labelsOf = ({ number }: Part) =>
    number === 1
      ? { name: t('common.name'), kind: t('drawings.kind') }
      : { name: t('drawings.nameOfPart', { number }), kind: t('drawings.kindOfPart', { number }) };

  const footer = file && (
    <>
      {upload.error && <Notice tone="danger" text={upload.error} />}
      {upload.busy && (
        <Transfer label={t('drawings.uploading')} fraction={upload.progress} onCancel={cancel} />
      )}
      <Button
        large
        label={t('common.save')}
        busy={upload.busy}
        onPress={() => parts.submit((named) => upload.start(named, file, onAdded))}
      />
    </>
  );
  return (
    <PartFraming parts={parts} uri={file?.uri}>
      <Page narrow title={t('drawings.add')} subtitle={property.name} footer={footer}>
        <FileChooser file={file} onPick={pick} />
        {file &&
          parts.list.map((part) => (
            <PartCard
              key={keyOf(part)}
              part={part}
              parts={parts}
              uri={file.uri}
              labels={labelsOf(part)}
              frozen={upload.busy}
            />
          ))}
      </Page>
    </PartFraming>
  );
}
