import { MARK_SIZES, type Drawing, type Tag } from '@repair-record/core';
import { useEffect, useRef, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { spotUnder } from '@/components/pages/viewer/pointing';
import { Viewer, type ViewerHandle } from '@/components/pages/viewer/Viewer';
import { createObservable } from '@/services/observable';
import { canvasActions } from '@/services/store/canvasSlice';
import { useCanvasStore } from '@/services/store/canvasStore';
import { tapCanvas } from '@/services/store/canvasTouches';
import { claimDrag, mayTakeDrags, type Preview } from './canvasDrags';
import { useCanvasPreferences } from './canvasPreferences';
import { DraftLayer } from './DraftLayer';
import { PlotsLayer } from './PlotsLayer';
import { SelectionLayer } from './SelectionLayer';

/** The drawing with its marks. It follows the store without rendering, so a tap costs it nothing. */
export function Stage({ drawing }: { drawing: Drawing }) {
  const { dispatch, getState, subscribe } = useCanvasStore();
  const { markSize } = useCanvasPreferences();
  const viewer = useRef<ViewerHandle>(null);
  const shownTags = useRef<readonly Tag[]>([]);
  const [preview] = useState(() => createObservable<Preview | null>(null));
  const takesDrags = useSharedValue(mayTakeDrags(getState()));

  useEffect(() => {
    let { sight: shown } = getState();
    return subscribe(() => {
      const { sight } = getState();
      takesDrags.set(mayTakeDrags(getState()));
      if (sight && sight !== shown) viewer.current?.show((shown = sight));
    });
  }, [getState, subscribe, takesDrags]);

  const layer = { drawingId: drawing.id, markSize, preview };
  return (
    <Viewer
      ref={viewer}
      drawing={drawing}
      startAt={getState().camera ?? undefined}
      onRest={(camera) => dispatch(canvasActions.cameraRested(camera))}
      takesDrags={takesDrags}
      claimDrag={(from, placement) => dispatch(claimDrag(from, placement, preview.set))}
      onTap={(at, placement) =>
        dispatch(
          tapCanvas({
            at,
            placement,
            spot: spotUnder(at, placement),
            time: performance.now(),
            tags: shownTags.current,
            symbolSize: MARK_SIZES[markSize].symbolSize,
          }),
        )
      }
    >
      {(frame) => (
        <>
          <SelectionLayer {...layer} {...frame} />
          <PlotsLayer {...layer} {...frame} shownTags={shownTags} />
          <DraftLayer {...layer} {...frame} />
        </>
      )}
    </Viewer>
  );
}
