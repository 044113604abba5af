import {
  distance,
  FINGER_REACH,
  MIN_VERTICES,
  plotNear,
  plotUnderInk,
  toScreen,
  type Placement,
  type RepairType,
  type ScreenPoint,
  type SheetPoint,
  type Tag,
} from '@repair-record/core';
import { canvasActions, type CanvasState, type Draft } from './canvasSlice';
import { addPlot, cancelDraft, finishDraft, problemWith, setDraft } from './canvasSteps';
import type { CanvasThunk } from './canvasStore';

// In screen points, the same at every zoom.
/** Two taps this close were aimed at one spot. */
const SAME_SPOT = 7;
const CLOSING_REACH = { most: 18, shareOfEdge: 0.4 };
const DOUBLE_TAP_MS = 400;

export interface Tap {
  at: ScreenPoint;
  /** Null when the tap missed the drawing. */
  spot: SheetPoint | null;
  time: number;
  placement: Placement;
  tags: readonly Tag[];
  symbolSize: number;
}

export const chosenType = ({ typeId }: Pick<CanvasState, 'typeId'>, types: readonly RepairType[]) =>
  types.find((type) => type.id === typeId && !type.archived);

/** It shrinks with the shortest edge, so that a narrow strip keeps its last corner. */
function closingReach(corners: ScreenPoint[]): number {
  const shortest = Math.min(...corners.slice(1).map((to, i) => distance(corners[i], to)));
  const reach = Math.min(CLOSING_REACH.most, shortest * CLOSING_REACH.shareOfEdge);
  // A fourth corner taken for the first would halve a tiny patch; the other mistake costs nothing.
  return corners.length === 3 ? reach : Math.max(SAME_SPOT, reach);
}

const extendDraft =
  (draft: Draft, { at, spot, time, placement }: Tap): CanvasThunk =>
  (dispatch) => {
    if (!spot) return;
    const corners = draft.points.map((point) => toScreen(point, placement));
    const landed = toScreen(spot, placement);
    const toLast = distance(corners[corners.length - 1], landed);
    const toFirst = Math.min(distance(corners[0], at), distance(corners[0], landed));
    if (draft.shape === 'area' && toFirst < toLast && toFirst <= closingReach(corners)) {
      const closed = corners.length >= MIN_VERTICES.area && dispatch(finishDraft());
      if (closed) dispatch(canvasActions.areaClosed({ spot, time }));
    } else if (toLast > SAME_SPOT) {
      dispatch(setDraft({ ...draft, points: [...draft.points, spot] }));
    }
  };

/** Places a point of the chosen type, or the first vertex of a line or area. */
export const plotAtSpot =
  (spot: SheetPoint): CanvasThunk =>
  (dispatch, getState, world) => {
    const type = chosenType(getState(), world.types());
    if (!type) return;
    const { id: repairTypeId, shape } = type;
    if (shape === 'point') dispatch(addPlot({ repairTypeId, shape, points: [spot] }));
    else dispatch(setDraft({ repairTypeId, shape, points: [spot] }));
  };

export const tapCanvas =
  (tap: Tap): CanvasThunk =>
  (dispatch, getState, world) => {
    const state = getState();
    if (state.draft) return dispatch(extendDraft(state.draft, tap));

    const { at, spot, placement } = tap;
    const gapTo = (point: SheetPoint) => distance(toScreen(point, placement), at);
    const { closingTap } = state;
    if (closingTap && tap.time - closingTap.time < DOUBLE_TAP_MS) {
      if (gapTo(closingTap.spot) <= FINGER_REACH) return;
    }

    const types = world.types().filter(({ id }) => !state.hiddenTypeIds.includes(id));
    const shown = { ...tap, types, plots: world.plots() };
    const type = chosenType(state, types);
    if (!type) return void dispatch(canvasActions.plotSelected(plotNear(at, shown)?.id ?? null));

    // The point just made may have no room for its symbol, but a double tap must not repeat it.
    const made = state.madeId ? world.plot(state.madeId) : undefined;
    const repeats = made?.points.length === 1 && gapTo(made.points[0]) <= SAME_SPOT;
    const hit = repeats ? made : plotUnderInk(at, shown, tap.symbolSize);
    const tracing = state.tracing && type.shape !== 'point';
    if (spot && !hit && !tracing) return dispatch(plotAtSpot(spot));

    dispatch(canvasActions.plotSelected(hit?.id ?? null));
    if (hit && !tracing) dispatch(canvasActions.spotOffered(spot));
    if (spot && !hit && !state.selectedId) world.hint('tapWhileTracing');
  };

/**
 * A stroke is a plot of its own. It leaves an unfinished plot alone, unless that could never be
 * finished as it stands: a stray vertex, or the crossed outline that this stroke replaces.
 */
export const addTrace =
  (stroke: Draft): CanvasThunk =>
  (dispatch, getState, world) => {
    const { draft } = getState();
    if (draft && problemWith(draft)) {
      dispatch(cancelDraft());
      world.hint('draftDropped');
    }
    const problem = problemWith(stroke);
    if (!problem) return dispatch(addPlot(stroke));
    world.refuse(problem);
    if (problem === 'edges-cross' && !getState().draft) dispatch(setDraft(stroke));
  };
