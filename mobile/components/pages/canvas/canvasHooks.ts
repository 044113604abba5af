import { keyLettersOf, legendEntries, type KeyLetters, type Plot } from '@repair-record/core';
import { useMemo } from 'react';
import { useCanvas } from '@/services/store/canvasStore';
import { useRepairTypes, useReplica } from '@/services/sync/hooks';
import { drawingTotals } from '@/services/totals';

export const usePlot = (drawingId: string, plotId: string | null): Plot | undefined =>
  useReplica((replica) => (plotId ? replica.plotOn(drawingId, plotId) : undefined));

export function useSelectedPlot(drawingId: string): Plot | undefined {
  const selectedId = useCanvas((state) => state.selectedId);
  return usePlot(drawingId, selectedId);
}

export const useRepairType = (typeId: string | null | undefined) =>
  useRepairTypes().find(({ id }) => id === typeId);

/** Followed as text, since the letters stay the same through nearly every change of the totals. */
export function useKeyLetters(drawingId: string): KeyLetters {
  const letters = useReplica((replica) =>
    JSON.stringify([
      ...keyLettersOf(legendEntries(replica.types(), drawingTotals(replica, drawingId))),
    ]),
  );
  return useMemo(() => new Map(JSON.parse(letters)), [letters]);
}
