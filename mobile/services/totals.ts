import { weakMapMemoize } from '@reduxjs/toolkit';
import { sumTotals, totalsOfDrawing, type RepairType, type TypeTotal } from '@repair-record/core';
import { useReplica } from './sync/hooks';
import type { Replica } from './sync/replica/Replica';

// Rows keep their identity until they change, so a tap measures only the drawing that it touched.
const measure = weakMapMemoize(totalsOfDrawing);
const sum = weakMapMemoize((types: readonly RepairType[], ...perDrawing: TypeTotal[][]) =>
  sumTotals(types, perDrawing),
);

const NONE: TypeTotal[] = [];

export function drawingTotals(replica: Replica, drawingId: string): TypeTotal[] {
  const drawing = replica.drawing(drawingId);
  return drawing ? measure(replica.types(), drawing, replica.plotsOf(drawingId)) : NONE;
}

export const useDrawingTotals = (drawingId: string): TypeTotal[] =>
  useReplica((replica) => drawingTotals(replica, drawingId));

export const usePropertyTotals = (propertyId: string): TypeTotal[] =>
  useReplica((replica) =>
    sum(
      replica.types(),
      ...replica.drawingsOf(propertyId).map(({ id }) => drawingTotals(replica, id)),
    ),
  );
