import { useRef, useState } from 'react';
import { toastError } from '@/components/common/overlays/toasts';
import { useLeaveSignal } from '@/components/common/useLeaveSignal';
import type { PickedFile } from '@/services/api/files';
import { describeError, describeProblem } from '@/services/describeError';
import { currentReplica } from '@/services/sync/current';
import { isBadFile } from '@/services/sync/UploadQueue';
import {
  addDrawingFromImage,
  discardUpload,
  uploadProblem,
  useUploads,
} from '@/services/sync/uploads';
import type { NamedPart } from './useParts';

/** The parts that have been queued, by the id of the drawing that each will be. */
type Batch = Map<string, NamedPart>;

const discard = (batch: Batch) =>
  batch.forEach((_, id) => void discardUpload(id).catch(toastError));

/**
 * Follows an image's parts from the form to their outcome. A bad file leaves the form as it was.
 * After any other failure they wait in the property's grid, and `onDone` gets no drawing.
 */
export function useImageUpload(propertyId: string) {
  const [state, setState] = useState<{ ids?: string[]; error?: string }>({});
  const inHand = useRef<Batch>(undefined);
  const uploads = useUploads(propertyId);
  const leaveSignal = useLeaveSignal();

  function fail(batch: Batch, error: string) {
    discard(batch);
    setState({ error });
  }

  async function start(parts: NamedPart[], file: PickedFile, onDone: (ids: string[]) => void) {
    const batch: Batch = (inHand.current = new Map());
    setState({ ids: [] });
    try {
      for (const part of parts) {
        const { name, kind, framing } = part;
        batch.set(await addDrawingFromImage({ propertyId, name, kind, framing }, file), part);
        if (inHand.current !== batch) return discard(batch);
      }
    } catch (error) {
      return fail(batch, describeError(error));
    }
    const ids = [...batch.keys()];
    setState({ ids });
    for (const id of ids) {
      const problem = await uploadProblem(id);
      if (inHand.current !== batch || leaveSignal().aborted) return;
      if (isBadFile(problem)) return fail(batch, describeProblem(problem));
      if (problem) return onDone([]);
    }
    onDone(ids);
  }

  /** Returns the parts that it came too late for. */
  function cancel(): NamedPart[] {
    const batch = inHand.current ?? new Map();
    inHand.current = undefined;
    discard(batch);
    setState({});
    return [...batch].flatMap(([id, part]) => (currentReplica().drawing(id) ? [part] : []));
  }

  const { ids, error } = state;
  const sent = (ids ?? []).map((id) => {
    const upload = uploads.find((other) => other.id === id);
    return upload ? (upload.progress ?? 0) : 1;
  });
  const progress = sent.reduce((sum, share) => sum + share / sent.length, 0);
  return { busy: ids !== undefined, progress, error, start, cancel };
}
