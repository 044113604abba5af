import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Plot, SheetPoint } from '@repair-record/core';

/** A line or area that is still being drawn. */
export interface Draft {
  repairTypeId: string;
  shape: 'line' | 'area';
  points: SheetPoint[];
}

/** All that one step can change. A plot that does not exist yet stands as deleted. */
export interface Moment {
  draft: Draft | null;
  plot?: Plot;
}

export interface Step {
  before: Moment;
  after: Moment;
}

/** Asks the viewer to show these points: `closely`, or by the least move that will do. */
export interface Sight {
  points: SheetPoint[];
  closely: boolean;
}

export interface CanvasState {
  typeId: string | null;
  tracing: boolean;
  draft: Draft | null;
  selectedId: string | null;
  hiddenTypeIds: string[];
  focusTypeId: string | null;
  sight: Sight | null;
  past: Step[];
  future: Step[];
}

export const IDLE_CANVAS: CanvasState = {
  typeId: null,
  tracing: false,
  draft: null,
  selectedId: null,
  hiddenTypeIds: [],
  focusTypeId: null,
  sight: null,
  past: [],
  future: [],
};

function show(state: CanvasState, typeId: string) {
  const hiddenAt = state.hiddenTypeIds.indexOf(typeId);
  if (hiddenAt >= 0) state.hiddenTypeIds.splice(hiddenAt, 1);
}

function hide(state: CanvasState, typeIds: string[]) {
  state.hiddenTypeIds = typeIds;
  state.selectedId = null;
  if (state.focusTypeId && typeIds.includes(state.focusTypeId)) state.focusTypeId = null;
  if (state.typeId && typeIds.includes(state.typeId) && !state.draft) state.typeId = null;
}

/** What a member is working on is never hidden or faded. */
function reveal(state: CanvasState, typeId: string) {
  show(state, typeId);
  if (state.focusTypeId !== typeId) state.focusTypeId = null;
}

function arriveAt(state: CanvasState, { draft, plot }: Moment) {
  state.draft = draft;
  if (draft) state.typeId = draft.repairTypeId;
  if (draft || plot?.deleted) state.selectedId = null;
  const touched = draft ?? plot;
  if (touched) reveal(state, touched.repairTypeId);
}

export const { actions: canvasActions, reducer: canvasReducer } = createSlice({
  name: 'canvas',
  initialState: IDLE_CANVAS,
  reducers: {
    typeChosen(state, { payload: typeId }: PayloadAction<string | null>) {
      state.typeId = typeId;
      state.selectedId = null;
      if (typeId) reveal(state, typeId);
    },
    traceToggled(state) {
      state.tracing = !state.tracing;
    },
    plotSelected(state, { payload: plotId }: PayloadAction<string | null>) {
      state.selectedId = plotId;
    },
    plotVisited(state, { payload: plot }: PayloadAction<Plot>) {
      state.selectedId = plot.id;
      state.sight = { points: plot.points, closely: true };
    },
    stepTaken(state, { payload: step }: PayloadAction<Step>) {
      state.past.push(step);
      state.future = [];
      arriveAt(state, step.after);
    },
    stepUndone(state) {
      const step = state.past.pop();
      if (!step) return;
      state.future.push(step);
      arriveAt(state, step.before);
    },
    stepRedone(state) {
      const step = state.future.pop();
      if (!step) return;
      state.past.push(step);
      arriveAt(state, step.after);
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
