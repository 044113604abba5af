import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { currentReplica } from '@/services/sync/current';
import { restorableDrawingIds } from '@/services/sync/deletion';

function countOn(drawingIds: readonly string[]): ReadonlyMap<string, number> {
  const counts = new Map<string, number>();
  for (const id of drawingIds) {
    for (const [typeId, count] of Object.entries(currentReplica().plotCountsOf(id))) {
      counts.set(typeId, (counts.get(typeId) ?? 0) + count);
    }
  }
  return counts;
}

function liveDrawingIds(): string[] {
  const { properties, drawingsOf } = currentReplica();
  return properties().flatMap((property) => drawingsOf(property.id).map(({ id }) => id));
}

/** How many plots use each type, in all of the company's properties. */
export const countPlots = (): ReadonlyMap<string, number> => countOn(liveDrawingIds());

/** The plots that hold a type to its shape, with those in Recently deleted. */
export const plotsHoldingShape = (typeId: string): number =>
  countOn([...liveDrawingIds(), ...restorableDrawingIds(currentReplica())]).get(typeId) ?? 0;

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
