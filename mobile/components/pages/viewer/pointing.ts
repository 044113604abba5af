import {
  distance,
  FINGER_REACH,
  toScreen,
  toSheet,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { clampToSheet } from './camera';
import type { Drag } from './touchTracker';

/** The spot that a touch means. One just past the drawing's edge lands on the edge. */
export function spotUnder(at: ScreenPoint, placement: Placement): SheetPoint | null {
  const spot = clampToSheet(toSheet(at, placement));
  return distance(toScreen(spot, placement), at) <= FINGER_REACH ? spot : null;
}

interface VertexDragListener {
  preview: (points: SheetPoint[] | null) => void;
  drop: (points: SheetPoint[]) => void;
}

/** Takes a drag that starts on a vertex. The vertex keeps its distance, so the finger need not cover it. */
export function dragVertex(
  points: readonly SheetPoint[],
  from: ScreenPoint,
  placement: Placement,
  { preview, drop }: VertexDragListener,
): Drag | null {
  const gaps = points.map((point) => distance(toScreen(point, placement), from));
  const nearest = Math.min(...gaps);
  if (nearest > FINGER_REACH) return null;
  const held = gaps.indexOf(nearest);
  const start = toScreen(points[held], placement);
  let moved = [...points];
  return {
    move(to) {
      const spot = toSheet({ x: start.x + to.x - from.x, y: start.y + to.y - from.y }, placement);
      moved = points.map((point, index) => (index === held ? clampToSheet(spot) : point));
      preview(moved);
    },
    finish() {
      preview(null);
      drop(moved);
    },
    cancel: () => preview(null),
  };
}
