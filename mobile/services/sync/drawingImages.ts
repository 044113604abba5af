import { useEffect, useSyncExternalStore } from 'react';
import { currentWorkspace } from './current';
import { useDrawings, usePropertyState } from './hooks';
import type { DrawingImage } from './ImageCache';

export function useDrawingImage(imageRef: string): DrawingImage {
  const { images } = currentWorkspace();
  useEffect(() => void images.want(imageRef), [images, imageRef]);
  return useSyncExternalStore(images.subscribe, () => images.imageOf(imageRef));
}

/** Fetches a property's drawings ahead of need. True once they and their plots are all here. */
export function useReadyOffline(propertyId: string): boolean {
  const { images } = currentWorkspace();
  const drawings = useDrawings(propertyId);
  const downloaded = usePropertyState(propertyId) === 'ready';
  useEffect(() => {
    // On a slow link the plots come first.
    if (!downloaded) return;
    void (async () => {
      for (const { imageRef } of drawings) await images.want(imageRef);
    })();
  }, [images, drawings, downloaded]);
  const held = useSyncExternalStore(images.subscribe, () =>
    drawings.every(({ imageRef }) => images.imageOf(imageRef).status === 'ready'),
  );
  return downloaded && held;
}
