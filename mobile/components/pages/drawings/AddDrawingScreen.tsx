import { StackActions, useNavigation } from '@react-navigation/native';
import type { Property } from '@repair-record/core';
import { useState } from 'react';
import { PdfPagePicker } from '@/components/pages/pdf/PdfPagePicker';
import type { PickedFile } from '@/services/api/files';
import { PDF } from '@/services/platform/pickers';
import { ImageForm } from './ImageForm';

export function AddDrawingScreen({ property }: { property: Property }) {
  const navigation = useNavigation();
  const [file, setFile] = useState<PickedFile>();

  const goOn = (drawingIds: string[]) => {
    const [drawingId] = drawingIds;
    if (drawingIds.length !== 1) navigation.goBack();
    else navigation.dispatch(StackActions.replace('Scale', { drawingId, isNew: true }));
  };

  const shared = { property, onPick: setFile, onAdded: goOn };
  return file?.mimeType === PDF ? (
    <PdfPagePicker key={file.uri} file={file} {...shared} />
  ) : (
    <ImageForm file={file} {...shared} />
  );
}
