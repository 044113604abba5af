import {
  distance,
  toSheet,
  traceVertices,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { useState } from 'react';
import { clampToSheet } from '@/components/pages/viewer/camera';
import { dragVertex, spotUnder } from '@/components/pages/viewer/pointing';
import { TAP_TOLERANCE, type Drag } from '@/components/pages/viewer/touchTracker';
import { createObservable } from '@/services/observable';
import type { Draft } from '@/services/store/canvasSlice';
import { editPlot, setDraft } from '@/services/store/canvasSteps';
import { useCanvasStore } from '@/services/store/canvasStore';
import { addTrace, chosenType } from '@/services/store/canvasTouches';
import { currentReplica } from '@/services/sync/current';

/** What is under the finger now. It becomes a step only when the finger lifts. */
export type Preview =
  { kind: 'stroke'; stroke: Draft } | { kind: 'draft' | 'plot'; points: SheetPoint[] };

export function useCanvasDrags(
  drawingId: string,
  onTap: (at: ScreenPoint, placement: Placement) => void,
) {
  const { dispatch, getState } = useCanvasStore();
  const [preview] = useState(() => createObservable<Preview | null>(null));
  const previewAs = (kind: 'draft' | 'plot') => (points: SheetPoint[] | null) =>
    preview.set(points && { kind, points });

  function trace(tool: Omit<Draft, 'points'>, from: ScreenPoint, placement: Placement): Drag {
    const path = [from];
    const strokeThrough = (points: ScreenPoint[]): Draft => ({
      ...tool,
      points: points.map((point) => clampToSheet(toSheet(point, placement))),
    });
    return {
      move(to) {
        path.push(to);
        preview.set({ kind: 'stroke', stroke: strokeThrough(path) });
      },
      finish() {
        preview.set(null);
        if (path.every((point) => distance(point, from) <= TAP_TOLERANCE))
          return onTap(from, placement);
        // A stroke that carries on from tapped corners is part of an outline, not a loop.
        dispatch(
          addTrace(strokeThrough(traceVertices(getState().draft ? 'line' : tool.shape, path))),
        );
      },
      cancel: () => preview.set(null),
    };
  }

  function claimDrag(from: ScreenPoint, placement: Placement): Drag | null {
    const state = getState();
    const { draft, selectedId, tracing } = state;
    const replica = currentReplica();

    const selected = replica.plotOn(drawingId, selectedId ?? '');
    const plotDrag =
      selected &&
      dragVertex(selected.points, from, placement, {
        preview: previewAs('plot'),
        drop: (points) => dispatch(editPlot(selected.id, { points })),
      });
    if (plotDrag) return plotDrag;

    const type = chosenType(state, replica.types());
    const tool =
      draft ?? (type && type.shape !== 'point' && { repairTypeId: type.id, shape: type.shape });
    if (tracing && tool && spotUnder(from, placement)) return trace(tool, from, placement);

    return (
      draft &&
      dragVertex(draft.points, from, placement, {
        preview: previewAs('draft'),
        drop: (points) => dispatch(setDraft({ ...draft, points })),
      })
    );
  }

  return { preview, claimDrag };
}
