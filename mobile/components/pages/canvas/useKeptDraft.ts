import { useRemembered } from '@/services/storage/useRemembered';
import type { Draft } from '@/services/store/canvasSlice';

/** The unfinished plot that this device keeps for a drawing. */
export const useKeptDraft = (drawingId: string) => useRemembered<Draft>(`draft/${drawingId}`);
