import type { MarkSize, Tag } from '@repair-record/core';
import { useSyncExternalStore, type RefObject } from 'react';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import type { Frame } from '@/components/pages/viewer/Viewer';
import type { Observable } from '@/services/observable';
import { useCanvas } from '@/services/store/canvasStore';
import { useDrawing, usePlots, useRepairTypes } from '@/services/sync/hooks';
import { useKeyLetters } from './canvasHooks';
import { useCanvasPreferences } from './canvasPreferences';
import type { Preview } from './useCanvasDrags';

export interface LayerProps extends Frame {
  drawingId: string;
  markSize: MarkSize;
  preview: Observable<Preview | null>;
}

interface Props extends LayerProps {
  shownTags?: RefObject<readonly Tag[]>;
}

export function PlotsLayer({ drawingId, preview, ...frame }: Props) {
  const dragging = useSyncExternalStore(preview.subscribe, () => preview.get()?.kind === 'plot');
  return (
    <MarksLayer
      drawing={useDrawing(drawingId)}
      quantitiesShown={useCanvasPreferences().quantitiesShown}
      activePlotId={useCanvas((state) => state.selectedId)}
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
