import { configureStore, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Plot, RepairType } from '@repair-record/core';
import { useDispatch, useSelector, useStore } from 'react-redux';
import { canvasReducer, IDLE_CANVAS, type CanvasState } from './canvasSlice';

/** The open drawing, as the tools see it. */
export interface CanvasWorld {
  drawingId: string;
  types: () => readonly RepairType[];
  plots: () => readonly Plot[];
  /** As it stands now, even if deleted. */
  plot: (id: string) => Plot | undefined;
  /** A new plot whole, or else the fields that changed. */
  savePlot: (plot: Partial<Plot> & { id: string }) => void;
  newId: () => string;
  /** Tells the member why a step was not taken, by problem code. */
  refuse: (problem: string) => void;
  hint: (hint: 'tapWhileTracing' | 'draftDropped') => void;
}

export type CanvasThunk<Result = void> = ThunkAction<
  Result,
  CanvasState,
  CanvasWorld,
  UnknownAction
>;

export type KeptState = Pick<CanvasState, 'draft' | 'camera'>;

/** Each open drawing has its own tool state and undo history. */
export const createCanvasStore = (world: CanvasWorld, kept: KeptState) =>
  configureStore({
    reducer: canvasReducer,
    preloadedState: { ...IDLE_CANVAS, ...kept, typeId: kept.draft?.repairTypeId ?? null },
    // The development checks would walk the whole undo history at every tap.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: world },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });

export type CanvasStore = ReturnType<typeof createCanvasStore>;

export const useCanvasStore = useStore.withTypes<CanvasStore>();
export const useCanvasDispatch = useDispatch.withTypes<CanvasStore['dispatch']>();
export const useCanvas = useSelector.withTypes<CanvasState>();
