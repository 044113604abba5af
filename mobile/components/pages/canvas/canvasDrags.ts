import {
  between,
  distance,
  encloses,
  FINGER_REACH,
  gapToOutline,
  toScreen,
  toSheet,
  traceVertices,
  type Placement,
  type ScreenPoint,
  type Shape,
  type SheetPoint,
} from '@repair-record/core';
import { clampToSheet, extentOf } from '@/components/pages/viewer/camera';
import { HANDLE_RADIUS } from '@/components/pages/viewer/Handles';
import {
  dragPoints,
  dragVertex,
  spotUnder,
  type PointsListener,
} from '@/components/pages/viewer/pointing';
import type { Drag } from '@/components/pages/viewer/tools';
import type { CanvasState, Draft } from '@/services/store/canvasSlice';
import { editPlot, setDraft } from '@/services/store/canvasSteps';
import type { CanvasThunk } from '@/services/store/canvasStore';
import { addTrace, chosenType } from '@/services/store/canvasTouches';

/** What is under the finger now. It becomes a step only when the finger lifts. */
export type Preview =
  { kind: 'stroke'; stroke: Draft } | { kind: 'draft' | 'plot'; points: SheetPoint[] };

/** An area wider or higher than this fills the screen, and a drag inside it must still pan. */
const LARGEST_GRIP = 500;

/** False while every drag is sure to be a pan. */
export const mayTakeDrags = ({ selectedId, draft, tracing }: CanvasState): boolean =>
  selectedId !== null || draft !== null || tracing;

/** On a plot smaller than a finger, the spot that is furthest from meaning a vertex. */
function middleOf(shape: Shape, path: ScreenPoint[]): ScreenPoint {
  if (shape === 'area') {
    return path.reduce((mean, corner, i) => between(mean, corner, 1 / (i + 1)));
  }
  const lengths = path.slice(1).map((to, i) => distance(path[i], to));
  const longest = lengths.indexOf(Math.max(...lengths));
  return longest < 0 ? path[0] : between(path[longest], path[longest + 1], 0.5);
}

/** By a vertex if that is nearer than the plot's middle, and otherwise whole. */
function dragPlot(
  { shape, points }: { shape: Shape; points: SheetPoint[] },
  from: ScreenPoint,
  placement: Placement,
  listener: PointsListener,
  reach: number,
): Drag | null {
  const path = points.map((point) => toScreen(point, placement));
  const vertexReach = Math.min(reach, distance(middleOf(shape, path), from));
  const { min, max } = extentOf(points);
  const side = Math.max((max.x - min.x) * placement.width, (max.y - min.y) * placement.height);
  const inside = shape === 'area' && side <= LARGEST_GRIP && encloses(path, from);
  const onPlot = inside || gapToOutline(from, shape, path) <= reach;
  return (
    dragVertex(points, from, placement, listener, vertexReach) ??
    (onPlot ? dragPoints(points, () => true, from, placement, listener) : null)
  );
}

export const claimDrag =
  (
    from: ScreenPoint,
    placement: Placement,
    preview: (preview: Preview | null) => void,
  ): CanvasThunk<Drag | null> =>
  (dispatch, getState, world) => {
    const state = getState();
    const { draft, selectedId, tracing } = state;
    const type = chosenType(state, world.types());

    if (tracing && type && type.shape !== 'point') {
      if (!spotUnder(from, placement)) return null;
      const { id: repairTypeId, shape } = type;
      const path = [from];
      const strokeThrough = (points: ScreenPoint[]): Draft => ({
        repairTypeId,
        shape,
        points: points.map((point) => clampToSheet(toSheet(point, placement))),
      });
      return {
        move(to) {
          path.push(to);
          preview({ kind: 'stroke', stroke: strokeThrough(path) });
        },
        finish() {
          preview(null);
          dispatch(addTrace(strokeThrough(traceVertices(shape, path))));
        },
        cancel: () => preview(null),
      };
    }

    const showing = (kind: 'draft' | 'plot') => (points: SheetPoint[] | null) =>
      preview(points && { kind, points });
    if (draft) {
      const drop = (points: SheetPoint[]) => dispatch(setDraft({ ...draft, points }));
      const listener = { preview: showing('draft'), drop };
      return dragVertex(draft.points, from, placement, listener, HANDLE_RADIUS);
    }

    const plot = selectedId ? world.plot(selectedId) : undefined;
    const shape = world.types().find(({ id }) => id === plot?.repairTypeId)?.shape;
    if (!plot || plot.deleted || !shape) return null;
    const drop = (points: SheetPoint[]) => dispatch(editPlot(plot.id, { points }));
    // With a type chosen, the tap that selected may have been a slip, so a pan beside it stays one.
    const reach = type ? HANDLE_RADIUS : FINGER_REACH;
    const listener = { preview: showing('plot'), drop };
    return dragPlot({ shape, points: plot.points }, from, placement, listener, reach);
  };
