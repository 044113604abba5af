import type { RepairType } from '@repair-record/core';
import { useState } from 'react';
import { currentReplica } from '@/services/sync/current';
import { useDownloaded } from '@/services/sync/hooks';

export interface PaletteOrder {
  /** A type that has been archived since keeps its place, so that no other tile moves. */
  ids: readonly string[];
  usedCount: number;
  /** The types used on the property, and those chosen since. */
  wanted: ReadonlySet<string>;
  /** Nothing reorders it any more. */
  settled: boolean;
}

function usedFirst(propertyId: string, types: readonly RepairType[], settled: boolean) {
  const replica = currentReplica();
  const counts = replica.drawingsOf(propertyId).map(({ id }) => replica.plotCountsOf(id));
  const isUsed = (typeId: string) => counts.some((byType) => byType[typeId] > 0);
  const active = types.filter(({ archived }) => !archived).map(({ id }) => id);
  const used = active.filter(isUsed);
  const ids = [...used, ...active.filter((id) => !isUsed(id))];
  return { ids, usedCount: used.length, wanted: new Set(used), settled };
}

/** A chosen type that has no tile takes the last one that is not wanted, or else the very last. */
export function withChosen(order: PaletteOrder, chosenId: string, slots: number): PaletteOrder {
  const from = order.ids.indexOf(chosenId);
  if (from < 0 || (from < slots && order.settled && order.wanted.has(chosenId))) return order;
  const marked = { ...order, wanted: new Set(order.wanted).add(chosenId), settled: true };
  if (from < slots) return marked;
  const ids = [...order.ids];
  const spare = ids.slice(0, slots).findLastIndex((id) => !order.wanted.has(id));
  const to = spare < 0 ? slots - 1 : spare;
  [ids[from], ids[to]] = [ids[to], ids[from]];
  return { ...marked, ids };
}

/**
 * The types used on the property come first. That is decided once, on opening, or when the
 * first download ends if no type has been chosen by then. New types join at the end.
 */
export function usePaletteOrder(propertyId: string, types: readonly RepairType[]) {
  const loaded = useDownloaded();
  const [order, setOrder] = useState<PaletteOrder>(() => usedFirst(propertyId, types, loaded));
  const added = types.filter(({ id, archived }) => !archived && !order.ids.includes(id));
  if (loaded && !order.settled) setOrder(usedFirst(propertyId, types, true));
  else if (added.length > 0) setOrder({ ...order, ids: [...order.ids, ...added.map((t) => t.id)] });
  return [order, setOrder] as const;
}
