import type { MarkSize } from '@repair-record/core';
import { useSyncExternalStore } from 'react';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import type { Frame } from '@/components/pages/viewer/Viewer';
import type { Observable } from '@/services/observable';
import { useCanvas } from '@/services/store/canvasStore';
import { usePlots, useRepairTypes } from '@/services/sync/hooks';
import { useKeyLetters } from './canvasHooks';
import type { Preview } from './useCanvasDrags';

export interface LayerProps extends Frame {
  drawingId: string;
  markSize: MarkSize;
  preview: Observable<Preview | null>;
}

export function PlotsLayer({ drawingId, preview, ...frame }: LayerProps) {
  const dragging = useSyncExternalStore(preview.subscribe, () => preview.get()?.kind === 'plot');
  return (
    <MarksLayer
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
