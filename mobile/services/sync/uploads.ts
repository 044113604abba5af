import { useMemo } from 'react';
import type { PickedFile } from '../api/files';
import { newId } from '../newId';
import { useObservable } from '../observable';
import { currentWorkspace } from './current';
import type { NewDrawing, Upload } from './UploadQueue';

const queue = () => currentWorkspace().uploadQueue;

/** Resolves with the drawing's id once the file is safe on this device. The upload follows. */
export async function addDrawingFromImage(
  drawing: Omit<NewDrawing, 'id'>,
  file: PickedFile,
): Promise<string> {
  const id = newId();
  await queue().add({ ...drawing, id }, file);
  return id;
}

export function useUploads(propertyId: string): readonly Upload[] {
  const uploads = useObservable(queue().uploads);
  return useMemo(
    () => uploads.filter((upload) => upload.propertyId === propertyId),
    [uploads, propertyId],
  );
}

export const retryUpload = (id: string): Promise<void> => queue().retry(id);

export const discardUpload = (id: string): Promise<void> => queue().discard(id);
