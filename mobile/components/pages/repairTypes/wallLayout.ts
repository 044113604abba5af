import type { ScenePlot, Shape, Viewport } from '@repair-record/core';

/** A stretch of the preview's wall, in points. It holds one type's mark, or a window. */
export interface Bay {
  left: number;
  top: number;
  width: number;
  height: number;
}

const MIN_BAY_WIDTH = 100;
const MAX_COLUMNS = 7;

/** An odd number, so that one bay is in the middle. */
export function columnsIn(width: number): number {
  const fitting = Math.min(MAX_COLUMNS, Math.floor(width / MIN_BAY_WIDTH));
  return Math.max(3, fitting - ((fitting + 1) % 2));
}

/** The wall's bays, from the middle outwards. */
export function baysOf(wall: Viewport, columns: number, rows: number): Bay[] {
  const [width, height] = [wall.width / columns, wall.height / rows];
  return Array.from({ length: columns * rows }, (_, index) => {
    const [column, row] = [index % columns, Math.floor(index / columns)];
    const fromMiddle = Math.hypot(column - (columns - 1) / 2, row - (rows - 1) / 2);
    return { fromMiddle, left: column * width, top: row * height, width, height };
  }).sort((a, b) => a.fromMiddle - b.fromMiddle);
}

type Sketch = readonly (readonly [x: number, y: number])[];

/** The foot of a bay, which holds the type's name. */
const NAME_HEIGHT = 22;

/** Plots as fractions of the rest of the bay. */
const SKETCHES: Record<Shape, readonly Sketch[]> = {
  line: [
    [
      [0.14, 0.85],
      [0.32, 0.64],
      [0.46, 0.66],
      [0.62, 0.46],
      [0.74, 0.45],
      [0.86, 0.28],
    ],
  ],
  area: [
    [
      [0.17, 0.33],
      [0.56, 0.22],
      [0.84, 0.37],
      [0.8, 0.89],
      [0.42, 0.94],
      [0.2, 0.78],
    ],
  ],
  point: [[[0.34, 0.74]], [[0.62, 0.44]]],
};

export const plotsIn = (
  bay: Bay,
  wall: Viewport,
  { id, shape }: { id: string; shape: Shape },
): ScenePlot[] =>
  SKETCHES[shape].map((sketch, index) => ({
    id: `${id}-${index}`,
    repairTypeId: id,
    count: 1,
    points: sketch.map(([x, y]) => ({
      x: (bay.left + x * bay.width) / wall.width,
      y: (bay.top + y * (bay.height - NAME_HEIGHT)) / wall.height,
    })),
  }));
