import {
  distance,
  MIN_VERTICES,
  plotAt,
  toScreen,
  type MarkSize,
  type Placement,
  type RepairType,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { canvasActions, type CanvasState, type Draft } from './canvasSlice';
import { finishDraft, placePoint, setDraft } from './canvasSteps';
import type { CanvasThunk } from './canvasStore';

// In screen points, the same at every zoom.
const CLOSING_REACH = 18;
const DOUBLE_TAP_REACH = 3;

export interface Tap {
  at: ScreenPoint;
  /** Null when the tap missed the drawing. */
  spot: SheetPoint | null;
  long: boolean;
  placement: Placement;
  markSize: MarkSize;
}

export const chosenType = ({ typeId }: Pick<CanvasState, 'typeId'>, types: readonly RepairType[]) =>
  types.find((type) => type.id === typeId && !type.archived);

const extendDraft =
  (draft: Draft, { at, spot, long, placement }: Tap): CanvasThunk =>
  (dispatch) => {
    const gapTo = (index: number) => distance(toScreen(draft.points[index], placement), at);
    const closable = draft.shape === 'area' && draft.points.length >= MIN_VERTICES.area;
    if (closable && !long && gapTo(0) <= CLOSING_REACH) dispatch(finishDraft());
    else if (spot && gapTo(draft.points.length - 1) > DOUBLE_TAP_REACH) {
      dispatch(setDraft({ ...draft, points: [...draft.points, spot] }));
    }
  };

export const tapCanvas =
  (tap: Tap): CanvasThunk =>
  (dispatch, getState, world) => {
    const state = getState();
    if (state.draft) return dispatch(extendDraft(state.draft, tap));

    const type = chosenType(state, world.types());
    const visibleTypes = world.types().filter(({ id }) => !state.hiddenTypeIds.includes(id));
    const alwaysPlaces = type && tap.long;
    const hit = alwaysPlaces
      ? undefined
      : plotAt(world.plots(), visibleTypes, { ...tap, exact: type !== undefined });
    if (hit || !type || !tap.spot) {
      dispatch(canvasActions.plotSelected(hit?.id ?? null));
    } else if (type.shape === 'point') {
      dispatch(placePoint(type.id, tap.spot));
    } else {
      dispatch(setDraft({ repairTypeId: type.id, shape: type.shape, points: [tap.spot] }));
    }
  };

/** A stroke is a whole plot, unless it carries on from vertices that were tapped. */
export const addTrace =
  (stroke: Draft): CanvasThunk =>
  (dispatch, getState) => {
    const { draft } = getState();
    if (draft) dispatch(setDraft({ ...draft, points: [...draft.points, ...stroke.points] }));
    else dispatch(finishDraft(stroke));
  };
