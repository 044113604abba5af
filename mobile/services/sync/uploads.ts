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

/** How many drawings, in any property, are still to send. */
export const useWaitingUploads = (): number => useObservable(queue().waiting);

/** Resolves when the attempt in hand has ended, with its problem code if it failed. */
export async function uploadProblem(id: string): Promise<string | undefined> {
  await queue().attemptEnded(id);
  return queue().find(id)?.problem;
}

export const retryUpload = (id: string): Promise<void> => queue().send(id);

export const discardUpload = (id: string): Promise<void> => queue().discard(id);
