import {
  distinctVertices,
  geometryProblem,
  LIMITS,
  MIN_VERTICES,
  type Plot,
  type Shape,
  type SheetPoint,
} from '@repair-record/core';
import { changedFields } from '../changedFields';
import { canvasActions, type Draft, type Moment } from './canvasSlice';
import type { CanvasThunk, CanvasWorld } from './canvasStore';

const { stepTaken, stepUndone, stepRedone, plotSelected, typeChosen } = canvasActions;

const newPlot = (
  world: CanvasWorld,
  drawn: { repairTypeId: string; shape: Shape; points: SheetPoint[] },
): Plot => ({
  ...drawn,
  id: world.newId(),
  drawingId: world.drawingId,
  count: 1,
  measured: null,
  note: '',
  deleted: false,
  updatedAt: new Date().toISOString(),
});

/** Every change goes through here, which is what makes every change undoable. */
const takeStep =
  (after: Moment, plotBefore?: Plot): CanvasThunk =>
  (dispatch, getState, world) => {
    const before = {
      draft: getState().draft,
      plot: plotBefore ?? (after.plot && { ...after.plot, deleted: true }),
    };
    if (after.plot) world.savePlot(after.plot);
    dispatch(stepTaken({ before, after }));
  };

/** Changes only what the step changed, so that a colleague's later edit or deletion stands. */
function replay(world: CanvasWorld, { plot: from }: Moment, { plot: to }: Moment): void {
  if (!from || !to) return;
  const current = world.plot(to.id) ?? from;
  if (current.deleted && !from.deleted) return world.refuse('not-found');
  world.savePlot({ ...current, ...changedFields(from, to) });
}

export const undo = (): CanvasThunk => (dispatch, getState, world) => {
  const step = getState().past.at(-1);
  if (step) replay(world, step.after, step.before);
  dispatch(stepUndone());
};

export const redo = (): CanvasThunk => (dispatch, getState, world) => {
  const step = getState().future.at(-1);
  if (step) replay(world, step.before, step.after);
  dispatch(stepRedone());
};

export const placePoint =
  (repairTypeId: string, spot: SheetPoint): CanvasThunk =>
  (dispatch, _, world) => {
    const plot = newPlot(world, { repairTypeId, shape: 'point', points: [spot] });
    dispatch(takeStep({ draft: null, plot }));
    dispatch(plotSelected(plot.id));
  };

export const setDraft =
  (draft: Draft): CanvasThunk =>
  (dispatch, _, world) => {
    if (draft.points.length > LIMITS.verticesPerPlot) return world.refuse('too-many-points');
    dispatch(takeStep({ draft }));
  };

export const cancelDraft = (): CanvasThunk => takeStep({ draft: null });

/** Turns a draft into a plot. One that cannot be a plot yet is kept, and false is returned. */
export const finishDraft =
  (traced?: Draft): CanvasThunk<boolean> =>
  (dispatch, getState, world) => {
    const draft = traced ?? getState().draft;
    if (!draft) return true;
    const problem =
      draft.points.length > LIMITS.verticesPerPlot
        ? 'too-many-points'
        : geometryProblem(draft.shape, draft.points);
    if (problem) {
      if (traced) dispatch(takeStep({ draft }));
      world.refuse(problem);
      return false;
    }
    const plot = newPlot(world, { ...draft, points: distinctVertices(draft.shape, draft.points) });
    dispatch(takeStep({ draft: null, plot }));
    return true;
  };

/** Choosing another type first finishes what is being drawn, so nothing is lost or retyped. */
export const chooseType =
  (typeId: string | null): CanvasThunk =>
  (dispatch, getState, world) => {
    const { draft } = getState();
    if (draft && draft.points.length < MIN_VERTICES[draft.shape]) world.refuse('plot-unfinished');
    else if (dispatch(finishDraft())) dispatch(typeChosen(typeId));
  };

export type PlotEdit = Partial<
  Pick<Plot, 'repairTypeId' | 'count' | 'note' | 'points' | 'deleted'>
>;

export const editPlot =
  (plotId: string, edit: PlotEdit): CanvasThunk =>
  (dispatch, getState, world) => {
    const plot = world.plot(plotId);
    const type = world.types().find(({ id }) => id === plot?.repairTypeId);
    if (!plot || plot.deleted || !type) return world.refuse('not-found');
    const points = edit.points ? distinctVertices(type.shape, edit.points) : plot.points;
    const problem = edit.points && geometryProblem(type.shape, points);
    if (problem) return world.refuse(problem);
    dispatch(takeStep({ draft: getState().draft, plot: { ...plot, ...edit, points } }, plot));
  };
