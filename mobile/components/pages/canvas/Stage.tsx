import {
  distance,
  FINGER_REACH,
  type Drawing,
  type Placement,
  type ScreenPoint,
} from '@repair-record/core';
import { useEffect, useRef } from 'react';
import { DOUBLE_TAP_MS } from '@/components/common/overlays/tapShield';
import { cameraOn } from '@/components/pages/viewer/camera';
import { spotUnder } from '@/components/pages/viewer/pointing';
import { Viewer, type ViewerHandle } from '@/components/pages/viewer/Viewer';
import { useCanvas, useCanvasStore } from '@/services/store/canvasStore';
import { tapCanvas } from '@/services/store/canvasTouches';
import { useCanvasPreferences } from './canvasPreferences';
import { EditingLayer } from './EditingLayer';
import { PlotsLayer } from './PlotsLayer';
import { useCanvasDrags } from './useCanvasDrags';

/** The drawing with its marks. */
export function Stage({ drawing }: { drawing: Drawing }) {
  const { dispatch, getState } = useCanvasStore();
  const { markSize } = useCanvasPreferences();
  const viewer = useRef<ViewerHandle>(null);

  const closing = useRef({ at: { x: 0, y: 0 }, time: -Infinity });

  function tap(at: ScreenPoint, placement: Placement, long = false) {
    // A double tap that closes an area must not begin the next one.
    const { current: last } = closing;
    if (performance.now() - last.time < DOUBLE_TAP_MS && distance(at, last.at) < FINGER_REACH)
      return;
    const wasDrawing = getState().draft !== null;
    dispatch(tapCanvas({ at, spot: spotUnder(at, placement), long, placement, markSize }));
    if (wasDrawing && !getState().draft) closing.current = { at, time: performance.now() };
  }
  const { preview, claimDrag } = useCanvasDrags(drawing.id, tap);
  const sight = useCanvas((state) => state.sight);
  useEffect(() => {
    if (sight) viewer.current?.jump(cameraOn(sight.points));
  }, [sight]);

  const layer = { drawingId: drawing.id, markSize, preview };
  return (
    <Viewer ref={viewer} drawing={drawing} onTap={tap} claimDrag={claimDrag}>
      {(frame) => (
        <>
          <PlotsLayer {...layer} {...frame} />
          <EditingLayer {...layer} {...frame} />
        </>
      )}
    </Viewer>
  );
}
