import {
  changesBetween,
  distinctVertices,
  geometryProblem,
  LIMITS,
  MIN_VERTICES,
  type Plot,
  type Shape,
  type SheetPoint,
} from '@repair-record/core';
import { canvasActions, type Draft, type Step } from './canvasSlice';
import type { CanvasThunk, CanvasWorld } from './canvasStore';

const { stepTaken, draftFinished, stepUndone, stepRedone, stepDropped, typeChosen } = canvasActions;

interface Drawn {
  repairTypeId: string;
  shape: Shape;
  points: SheetPoint[];
}

export const problemWith = ({ shape, points }: Omit<Drawn, 'repairTypeId'>) =>
  points.length > LIMITS.verticesPerPlot ? 'too-many-points' : geometryProblem(shape, points);

function createPlot(world: CanvasWorld, { repairTypeId, shape, points }: Drawn): Step {
  const plot: Plot = {
    id: world.newId(),
    drawingId: world.drawingId,
    repairTypeId,
    shape,
    points: distinctVertices(shape, points),
    count: 1,
    measured: null,
    note: '',
    deleted: false,
    updatedAt: new Date().toISOString(),
  };
  world.savePlot(plot);
  return { of: 'plot', before: { ...plot, deleted: true }, after: plot };
}

export const addPlot =
  (drawn: Drawn): CanvasThunk =>
  (dispatch, _, world) =>
    void dispatch(stepTaken(createPlot(world, drawn)));

export const setDraft =
  (draft: Draft | null): CanvasThunk =>
  (dispatch, getState, world) => {
    if (draft && draft.points.length > LIMITS.verticesPerPlot) world.refuse('too-many-points');
    else dispatch(stepTaken({ of: 'draft', before: getState().draft, after: draft }));
  };

export const cancelDraft = () => setDraft(null);

/** Turns the draft into a plot. One that cannot be a plot yet is kept, and false is returned. */
export const finishDraft =
  (reshape = (points: SheetPoint[]) => points): CanvasThunk<boolean> =>
  (dispatch, getState, world) => {
    const { draft } = getState();
    if (!draft) return true;
    const drawn = { ...draft, points: reshape(draft.points) };
    const problem = problemWith(drawn);
    if (problem) world.refuse(problem);
    else dispatch(draftFinished(createPlot(world, drawn)));
    return !problem;
  };

/** Takes the draft's two vertices as opposite corners. */
export const finishRectangle = () =>
  finishDraft(([a, b = a]) => [a, { x: b.x, y: a.y }, b, { x: a.x, y: b.y }]);

/** Choosing another type first finishes what is being drawn, so nothing is lost or retyped. */
export const chooseType =
  (typeId: string | null): CanvasThunk =>
  (dispatch, getState, world) => {
    const { draft } = getState();
    if (draft && draft.points.length < MIN_VERTICES[draft.shape]) world.refuse('plot-unfinished');
    else if (dispatch(finishDraft())) dispatch(typeChosen(typeId));
  };

export type PlotEdit = Partial<
  Pick<Plot, 'repairTypeId' | 'count' | 'measured' | 'note' | 'points' | 'deleted'>
>;

export const editPlot =
  (plotId: string, edit: PlotEdit): CanvasThunk =>
  (dispatch, _, world) => {
    const before = world.plot(plotId);
    const shape = world.types().find(({ id }) => id === before?.repairTypeId)?.shape;
    if (!before || before.deleted || !shape) return world.refuse('not-found');
    const problem = edit.points && problemWith({ shape, points: edit.points });
    if (problem) return world.refuse(problem);
    const after = { ...before, ...edit };
    if (edit.points) after.points = distinctVertices(shape, edit.points);
    const changed = changesBetween('plot', before, after);
    if (Object.keys(changed).length === 0) return;
    world.savePlot({ id: plotId, ...changed });
    dispatch(stepTaken({ of: 'plot', before, after }));
  };

/** Changes only what the step changed, and nothing that a colleague has changed since. */
function replay(world: CanvasWorld, from: Plot, to: Plot): boolean {
  const ours = changesBetween('plot', from, to);
  const theirs = changesBetween('plot', from, world.plot(from.id) ?? from);
  const overtaken = Object.keys(theirs).some(
    (field) => field in ours || field === 'deleted' || to.deleted,
  );
  if (overtaken) world.refuse('plot-changed');
  else world.savePlot({ id: to.id, ...ours });
  return !overtaken;
}

export const undo = (): CanvasThunk => (dispatch, getState, world) => {
  const step = getState().past.at(-1);
  const holds = step?.of !== 'plot' || replay(world, step.after, step.before);
  dispatch(holds ? stepUndone() : stepDropped('past'));
};

export const redo = (): CanvasThunk => (dispatch, getState, world) => {
  const step = getState().future.at(-1);
  const holds = step?.of !== 'plot' || replay(world, step.before, step.after);
  dispatch(holds ? stepRedone() : stepDropped('future'));
};

/** With its last plot gone, the type in front would leave nothing but faded marks. */
export const dropEmptyFocus = (): CanvasThunk => (dispatch, getState, world) => {
  const { focusTypeId } = getState();
  if (focusTypeId && !world.plots().some(({ repairTypeId }) => repairTypeId === focusTypeId)) {
    dispatch(canvasActions.focusCleared());
  }
};
