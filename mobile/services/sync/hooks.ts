import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { useObservable } from '../observable';
import { currentReplica, currentWorkspace } from './current';
import type { Replica } from './replica/Replica';
import { useWaitingUploads } from './uploads';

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

/** Keeps a property's plots and items at hand while the caller is mounted. */
export function useOpened(propertyId: string | undefined): void {
  const { replica, schedule } = currentWorkspace();
  useEffect(() => {
    if (!propertyId) return undefined;
    const isFirst = !replica.isReady(propertyId);
    const { loaded, release } = replica.open(propertyId);
    // A round also tries again to read what could not be read, and reports it.
    loaded.catch(schedule.inBackground);
    if (isFirst && replica.rows.isBehind(propertyId)) schedule.inBackground();
    return release;
  }, [replica, schedule, propertyId]);
}

export const useOpenedDrawing = (drawingId: string): void =>
  useOpened(useDrawing(drawingId)?.propertyId);

export function usePlots(drawingId: string) {
  useOpenedDrawing(drawingId);
  return useReplica((replica) => replica.plotsOf(drawingId));
}

export function useSettlementItems(propertyId: string) {
  useOpened(propertyId);
  return useReplica((replica) => replica.settlementItemsOf(propertyId));
}

export const useIsWaiting = (rowId: string) => useReplica((replica) => replica.isWaiting(rowId));

/** False until the company's types, properties and drawings are all on the device. */
export const useDownloaded = () => useReplica((replica) => replica.downloaded);

/**
 * Opens a property. Its totals are whole only when `ready`; `absent` is not on this device, and
 * not to be had now.
 */
export function usePropertyState(propertyId: string): 'ready' | 'loading' | 'absent' {
  useOpened(propertyId);
  const { activity } = currentWorkspace().schedule;
  const isReady = useReplica((replica) => replica.isReady(propertyId));
  const isBeingRead = useReplica(
    ({ rows }) => rows.isComplete(propertyId) && !rows.find(propertyId)?.isLoaded,
  );
  const isCutOff = useSyncExternalStore(activity.subscribe, () => {
    const { online, error } = activity.get();
    return !isReady && (!!error || (!online && !isBeingRead));
  });
  if (isReady) return 'ready';
  return isCutOff ? 'absent' : 'loading';
}

/** Right also where the device does not hold the plots. */
export const usePlotCount = (drawingId: string) =>
  useReplica((replica) => replica.plotCountOf(drawingId));

/** Rows with unsent changes, and drawings whose image is still to be sent. */
export const useWaiting = (): number =>
  useReplica((replica) => replica.waiting) + useWaitingUploads();

/** Changes with every round of sync, so it suits small components. */
export function useSyncStatus() {
  return {
    ...useObservable(currentWorkspace().schedule.activity),
    waiting: useWaiting(),
    lastSyncedAt: useReplica((replica) => replica.lastSyncedAt),
    downloaded: useDownloaded(),
    writeFailed: useReplica((replica) => replica.writeFailed),
  };
}
