import type { MarkSize, Tag } from '@repair-record/core';
import { useSyncExternalStore, type RefObject } from 'react';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import type { Frame } from '@/components/pages/viewer/Viewer';
import { zoomButtonsBox } from '@/components/pages/viewer/ZoomButtons';
import type { Observable } from '@/services/observable';
import { activePlotId } from '@/services/store/canvasSlice';
import { useCanvas } from '@/services/store/canvasStore';
import { useDrawing, usePlots, useRepairTypes } from '@/services/sync/hooks';
import { useKeyLetters } from './canvasHooks';
import { useCanvasPreferences } from './canvasPreferences';
import type { Preview } from './canvasDrags';

export interface LayerProps extends Frame {
  drawingId: string;
  markSize: MarkSize;
  preview: Observable<Preview | null>;
}

/** For the one render between a drawing's deletion and its screen's closing. */
const GONE = { widthPx: 1, heightPx: 1, metresPerPixel: null };

interface Props extends LayerProps {
  shownTags?: RefObject<readonly Tag[]>;
}

export function PlotsLayer({ drawingId, preview, ...frame }: Props) {
  const dragging = useSyncExternalStore(preview.subscribe, () => preview.get()?.kind === 'plot');
  const drawing = useDrawing(drawingId) ?? GONE;
  return (
    <MarksLayer
      drawing={drawing}
      controls={zoomButtonsBox(frame.viewport)}
      quantitiesShown={useCanvasPreferences().quantitiesShown}
      activePlotId={useCanvas(activePlotId)}
      types={useRepairTypes()}
      plots={usePlots(drawingId)}
      keyLetters={useKeyLetters(drawingId)}
      hiddenTypeIds={useCanvas((state) => state.hiddenTypeIds)}
      focusTypeId={useCanvas((state) => state.focusTypeId)}
      exceptPlotId={useCanvas((state) => (dragging ? state.selectedId : null))}
      {...frame}
    />
  );
}
