import { allRemembered, remember } from '../storage/useRemembered';
import type { Draft } from './canvasSlice';

/** The unfinished plots that this device keeps, one for a drawing at most. */
export const keptDrafts = async () =>
  (await allRemembered<Draft>('draft/')).map(([drawingId, draft]) => ({ drawingId, draft }));

export const discardKeptDraft = (drawingId: string) => remember(`draft/${drawingId}`, null);
