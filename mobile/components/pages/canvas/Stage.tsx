import {
  distance,
  FINGER_REACH,
  type Drawing,
  type Placement,
  type Plot,
  type ScreenPoint,
} from '@repair-record/core';
import { useCallback, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP_MS } from '@/components/common/overlays/tapShield';
import { cameraOn } from '@/components/pages/viewer/camera';
import { spotUnder } from '@/components/pages/viewer/pointing';
import { Viewer, type ViewerHandle } from '@/components/pages/viewer/Viewer';
import { ZOOM_BUTTONS_WIDTH } from '@/components/pages/viewer/ZoomButtons';
import { useCanvasStore } from '@/services/store/canvasStore';
import { tapCanvas } from '@/services/store/canvasTouches';
import { useCanvasPreferences } from './canvasPreferences';
import { EditingLayer } from './EditingLayer';
import { Legend } from './legend/Legend';
import { LegendChips } from './legend/LegendChips';
import { PlotsLayer } from './PlotsLayer';
import { useCanvasDrags } from './useCanvasDrags';

/** The drawing with its marks, and what floats over it. */
export function Stage({ drawing }: { drawing: Drawing }) {
  const { dispatch, getState } = useCanvasStore();
  const { markSize, legendShown } = useCanvasPreferences();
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
  const visit = useCallback(
    (plot: Plot, shiftX: number) => viewer.current?.jump(cameraOn(plot.points), shiftX),
    [],
  );

  const layer = { drawingId: drawing.id, markSize, preview };
  return (
    <View style={styles.stage}>
      <Viewer ref={viewer} drawing={drawing} onTap={tap} claimDrag={claimDrag}>
        {(frame) => (
          <>
            <PlotsLayer {...layer} {...frame} />
            <EditingLayer {...layer} {...frame} />
          </>
        )}
      </Viewer>
      <View style={styles.overlay}>
        <LegendChips />
        {legendShown && <Legend drawingId={drawing.id} onVisit={visit} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  overlay: {
    ...StyleSheet.absoluteFill,
    right: ZOOM_BUTTONS_WIDTH,
    padding: 8,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
