import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  sumTotals,
  totalsByType,
  type Drawing,
  type Plot,
  type RepairType,
  type TypeTotal,
} from '@repair-record/core';
import { useOpened, useOpenedDrawing, useReplica } from './sync/hooks';
import type { Replica } from './sync/replica/Replica';

// Rows keep their identity until they change, so a tap measures only the drawing that it touched.
const measure = weakMapMemoize(
  (types: readonly RepairType[], drawing: Drawing, plots: readonly Plot[]) =>
    totalsByType(types, [drawing], plots),
);
const sum = weakMapMemoize((types: readonly RepairType[], ...perDrawing: TypeTotal[][]) =>
  sumTotals(types, perDrawing),
);

const NONE: TypeTotal[] = [];

export function drawingTotals(replica: Replica, drawingId: string): TypeTotal[] {
  const drawing = replica.drawing(drawingId);
  return drawing ? measure(replica.types(), drawing, replica.plotsOf(drawingId)) : NONE;
}

export function useDrawingTotals(drawingId: string): TypeTotal[] {
  useOpenedDrawing(drawingId);
  return useReplica((replica) => drawingTotals(replica, drawingId));
}

export function usePropertyTotals(propertyId: string): TypeTotal[] {
  useOpened(propertyId);
  return useReplica((replica) =>
    sum(
      replica.types(),
      ...replica.drawingsOf(propertyId).map(({ id }) => drawingTotals(replica, id)),
    ),
  );
}
