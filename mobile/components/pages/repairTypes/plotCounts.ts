import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { currentReplica } from '@/services/sync/current';

/** How many plots use each type, in all of the company's properties. */
export function countPlots(): ReadonlyMap<string, number> {
  const replica = currentReplica();
  const counts = new Map<string, number>();
  for (const drawing of replica.properties().flatMap(({ id }) => replica.drawingsOf(id))) {
    for (const { repairTypeId } of replica.plotsOf(drawing.id)) {
      counts.set(repairTypeId, (counts.get(repairTypeId) ?? 0) + 1);
    }
  }
  return counts;
}

/** The plots that hold a type to its shape, with those in Recently deleted. */
export const plotsHoldingShape = (typeId: string): number => countPlots().get(typeId) ?? 0;

/** Counts only while the screen is in view: a tab stays mounted under the canvas. */
export function usePlotCounts(): ReadonlyMap<string, number> {
  const [counts, setCounts] = useState(countPlots);
  useFocusEffect(
    useCallback(() => {
      const recount = () => setCounts(countPlots());
      recount();
      return currentReplica().subscribe(recount);
    }, []),
  );
  return counts;
}
