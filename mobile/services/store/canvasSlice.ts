import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import type { Camera, Plot, SheetPoint } from '@repair-record/core';

/** A line or area that is still being drawn. */
export interface Draft {
  repairTypeId: string;
  shape: 'line' | 'area';
  points: SheetPoint[];
}

/** A plot that does not exist yet stands as deleted. */
export type Step =
  | { of: 'draft'; before: Draft | null; after: Draft | null }
  | { of: 'plot'; before: Plot; after: Plot };

/** Asks the viewer to show these points: `closely`, or by the least move that will do. */
export interface Sight {
  points: SheetPoint[];
  closely: boolean;
}

export interface CanvasState {
  typeId: string | null;
  tracing: boolean;
  draft: Draft | null;
  /** Selected on purpose. Only this plot has handles. */
  selectedId: string | null;
  /** Where the tap that selected it would otherwise have plotted. */
  offeredSpot: SheetPoint | null;
  /** Of the chosen type, and just made or changed. The bar offers its count or size. */
  madeId: string | null;
  /** Just deleted. The bar says so, and offers to undo it. */
  removed: Plot | null;
  /** The tap that last closed an area, which a double tap repeats. */
  closingTap: { spot: SheetPoint; time: number } | null;
  camera: Camera | null;
  hiddenTypeIds: string[];
  focusTypeId: string | null;
  sight: Sight | null;
  past: Step[];
  future: Step[];
}

const EMPTY_HANDED = { selectedId: null, offeredSpot: null, madeId: null, removed: null };

export const IDLE_CANVAS: CanvasState = {
  ...EMPTY_HANDED,
  typeId: null,
  tracing: false,
  draft: null,
  closingTap: null,
  camera: null,
  hiddenTypeIds: [],
  focusTypeId: null,
  sight: null,
  past: [],
  future: [],
};

/** The plot that the bar speaks of. */
export const activePlotId = ({ selectedId, madeId }: CanvasState) => selectedId ?? madeId;

function letGo(state: CanvasState) {
  Object.assign(state, EMPTY_HANDED);
}

function show(state: CanvasState, typeId: string) {
  const hiddenAt = state.hiddenTypeIds.indexOf(typeId);
  if (hiddenAt >= 0) state.hiddenTypeIds.splice(hiddenAt, 1);
}

function hide(state: CanvasState, typeIds: string[]) {
  state.hiddenTypeIds = typeIds;
  letGo(state);
  if (state.focusTypeId && typeIds.includes(state.focusTypeId)) state.focusTypeId = null;
  if (state.typeId && typeIds.includes(state.typeId) && !state.draft) state.typeId = null;
}

/** What a member is working on is never hidden or faded. */
function reveal(state: CanvasState, typeId: string) {
  show(state, typeId);
  if (state.focusTypeId !== typeId) state.focusTypeId = null;
}

/** The vertices that differ, or all of them if something else does. */
function changedVertices(from: SheetPoint[], to: SheetPoint[]): SheetPoint[] {
  const [shorter, longer] = from.length > to.length ? [to, from] : [from, to];
  const changed = longer.filter(({ x, y }, i) => x !== shorter[i]?.x || y !== shorter[i].y);
  return changed.length > 0 ? changed : to;
}

function arrive(state: CanvasState, step: Step, side: 'before' | 'after') {
  const [from, to] = [step[side === 'after' ? 'before' : 'after'], step[side]];
  state.sight = { points: changedVertices(from?.points ?? [], to?.points ?? []), closely: false };
  const touched = to ?? from;
  if (touched) reveal(state, touched.repairTypeId);
  if (step.of === 'draft') {
    letGo(state);
    state.draft = step[side];
    state.typeId = to?.repairTypeId ?? state.typeId;
    return;
  }
  const plot = step[side];
  if (plot.id === state.selectedId && !plot.deleted) return;
  letGo(state);
  if (plot.deleted) state.removed = side === 'after' ? plot : null;
  else if (plot.repairTypeId === state.typeId) state.madeId = plot.id;
}

function take(state: CanvasState, step: Step) {
  state.past.push(step);
  state.future = [];
  arrive(state, step, 'after');
}

export const { actions: canvasActions, reducer: canvasReducer } = createSlice({
  name: 'canvas',
  initialState: IDLE_CANVAS,
  reducers: {
    typeChosen(state, { payload: typeId }: PayloadAction<string | null>) {
      state.typeId = typeId;
      letGo(state);
      if (typeId) reveal(state, typeId);
    },
    traceToggled(state) {
      state.tracing = !state.tracing;
    },
    plotSelected(state, { payload: plotId }: PayloadAction<string | null>) {
      letGo(state);
      state.selectedId = plotId;
    },
    spotOffered(state, { payload: spot }: PayloadAction<SheetPoint | null>) {
      state.offeredSpot = spot;
    },
    plotVisited(state, { payload: plot }: PayloadAction<Plot>) {
      letGo(state);
      state.selectedId = plot.id;
      state.sight = { points: plot.points, closely: true };
    },
    areaClosed(state, { payload: tap }: PayloadAction<CanvasState['closingTap']>) {
      state.closingTap = tap;
    },
    cameraRested(state, { payload: camera }: PayloadAction<Camera>) {
      state.camera = camera;
    },
    stepTaken(state, { payload: step }: PayloadAction<Step>) {
      take(state, step);
    },
    /** The plot stands for the steps that drew it, so that one Undo leaves nothing in hand. */
    draftFinished(state, { payload: step }: PayloadAction<Step>) {
      state.draft = null;
      state.past = (original(state.past) ?? []).filter(({ of }) => of === 'plot');
      take(state, step);
    },
    stepUndone(state) {
      const step = original(state.past)?.at(-1);
      if (!step) return;
      state.past.pop();
      state.future.push(step);
      arrive(state, step, 'before');
    },
    stepRedone(state) {
      const step = original(state.future)?.at(-1);
      if (!step) return;
      state.future.pop();
      state.past.push(step);
      arrive(state, step, 'after');
    },
    /** A colleague's change has overtaken the next step that way. */
    stepDropped(state, { payload: side }: PayloadAction<'past' | 'future'>) {
      state[side].pop();
      letGo(state);
    },
    focusToggled(state, { payload: typeId }: PayloadAction<string>) {
      const focusing = state.focusTypeId !== typeId;
      reveal(state, typeId);
      state.focusTypeId = focusing ? typeId : null;
    },
    visibilityToggled(state, { payload: typeId }: PayloadAction<string>) {
      if (state.hiddenTypeIds.includes(typeId)) show(state, typeId);
      else hide(state, [...state.hiddenTypeIds, typeId]);
    },
    /** "Only this type": the payload names all the others. */
    typesHidden(state, { payload: typeIds }: PayloadAction<string[]>) {
      hide(state, typeIds);
    },
    allTypesShown(state) {
      state.hiddenTypeIds = [];
    },
    focusCleared(state) {
      state.focusTypeId = null;
    },
  },
});
