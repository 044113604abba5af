import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useObservable } from '../observable';
import { currentReplica, currentWorkspace } from './current';
import type { Replica } from './replica/Replica';

/** `select` must give the same value for as long as the data is unchanged. */
export function useReplica<Value>(select: (replica: Replica) => Value): Value {
  const replica = currentReplica();
  const screen = use(NavigationContext);
  // A covered screen catches up when it comes back, so a tap renders the canvas alone.
  const subscribe = useCallback(
    (changed: () => void) => {
      const stops = [
        replica.subscribe(() => screen?.isFocused() !== false && changed()),
        screen?.addListener('focus', changed),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [replica, screen],
  );
  return useSyncExternalStore(subscribe, () => select(replica));
}

export const useRepairTypes = () => useReplica((replica) => replica.types());

export const useProperties = () => useReplica((replica) => replica.properties());

export const useProperty = (id: string) => useReplica((replica) => replica.property(id));

export const useDrawings = (propertyId: string) =>
  useReplica((replica) => replica.drawingsOf(propertyId));

export const useDrawing = (id: string) => useReplica((replica) => replica.drawing(id));

export const usePlots = (drawingId: string) => useReplica((replica) => replica.plotsOf(drawingId));

export const useSettlementItems = (propertyId: string) =>
  useReplica((replica) => replica.settlementItemsOf(propertyId));

export const useIsWaiting = (rowId: string) => useReplica((replica) => replica.isWaiting(rowId));

/** False while the device holds only part of a download, so that totals may be short. */
export const useDownloaded = () => useReplica((replica) => replica.position.downloaded);

/**
 * Keeps a property's plots and items at hand while the caller is mounted. Its totals are whole only
 * when `ready`; `absent` is not on this device, and not to be had now.
 */
export function usePropertyState(propertyId: string): 'ready' | 'loading' | 'absent' {
  return useReplica((replica) => replica.position.downloaded || !propertyId) ? 'ready' : 'loading';
}

/** Right also where the device does not hold the plots. */
export const usePlotCount = (drawingId: string) =>
  useReplica((replica) => replica.plotsOf(drawingId).length);

/** Changes with every round of sync, so it suits small components. */
export function useSyncStatus() {
  return {
    ...useObservable(currentWorkspace().schedule.activity),
    waiting: useReplica((replica) => replica.waiting),
    lastSyncedAt: useReplica((replica) => replica.lastSyncedAt),
    downloaded: useDownloaded(),
    refused: useReplica((replica) => replica.refused().length),
    writeFailed: useReplica((replica) => replica.writeFailed),
  };
}
