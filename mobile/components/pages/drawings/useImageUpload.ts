import { useEffect, useEffectEvent, useState } from 'react';
import type { PickedFile } from '@/services/api/files';
import { describeError, describeProblem } from '@/services/describeError';
import { useDrawing } from '@/services/sync/hooks';
import { addDrawingFromImage, discardUpload, useUploads } from '@/services/sync/uploads';
import type { DrawingDetails } from './DrawingForm';

// No retry can help with these.
const BAD_FILE = ['not-an-image', 'image-damaged', 'image-too-large', 'image-too-many-pixels'];

interface Outcomes {
  onAdded: (drawingId: string) => void;
  /** The upload failed for now, and the drawing waits in the property's grid. */
  onQueued: () => void;
}

/** Follows one image from the form to its outcome. A bad file leaves the form as it was. */
export function useImageUpload(propertyId: string, { onAdded, onQueued }: Outcomes) {
  const [attempt, setAttempt] = useState<{ busy?: boolean; id?: string; error?: string }>({});
  const added = useDrawing(attempt.id ?? '') !== undefined;
  const problem = useUploads(propertyId).find(({ id }) => id === attempt.id)?.problem;

  const conclude = useEffectEvent(async (id: string) => {
    if (added) return onAdded(id);
    if (!problem) return;
    if (!BAD_FILE.includes(problem)) return onQueued();
    await discardUpload(id).finally(() => setAttempt({ error: describeProblem(problem) }));
  });
  useEffect(() => {
    if (attempt.id) void conclude(attempt.id);
  }, [attempt.id, added, problem]);

  async function start(details: DrawingDetails, file: PickedFile) {
    setAttempt({ busy: true });
    try {
      setAttempt({ busy: true, id: await addDrawingFromImage({ propertyId, ...details }, file) });
    } catch (error) {
      setAttempt({ error: describeError(error) });
    }
  }

  return { ...attempt, start, clear: () => setAttempt({}) };
}
