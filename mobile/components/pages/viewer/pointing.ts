import {
  distance,
  FINGER_REACH,
  toScreen,
  toSheet,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { clampToSheet, extentOf } from './camera';
import type { Drag } from './tools';

/** The spot that a touch means. One just past the drawing's edge lands on the edge. */
export function spotUnder(at: ScreenPoint, placement: Placement): SheetPoint | null {
  const spot = clampToSheet(toSheet(at, placement));
  return distance(toScreen(spot, placement), at) <= FINGER_REACH ? spot : null;
}

export interface PointsListener {
  preview: (points: SheetPoint[] | null) => void;
  drop: (points: SheetPoint[]) => void;
}

/** Carries some of the points together, within the sheet. The finger need not cover them. */
export function dragPoints(
  points: readonly SheetPoint[],
  isHeld: (index: number) => boolean,
  from: ScreenPoint,
  { width, height }: Placement,
  { preview, drop }: PointsListener,
): Drag {
  const { min, max } = extentOf(points.filter((_, index) => isHeld(index)));
  let moved = [...points];
  return {
    move(to) {
      const dx = Math.min(1 - max.x, Math.max(-min.x, (to.x - from.x) / width));
      const dy = Math.min(1 - max.y, Math.max(-min.y, (to.y - from.y) / height));
      moved = points.map((point, index) =>
        isHeld(index) ? clampToSheet({ x: point.x + dx, y: point.y + dy }) : point,
      );
      preview(moved);
    },
    finish() {
      preview(null);
      drop(moved);
    },
    cancel: () => preview(null),
  };
}

/** Takes a drag that starts within reach of a vertex. */
export function dragVertex(
  points: readonly SheetPoint[],
  from: ScreenPoint,
  placement: Placement,
  listener: PointsListener,
  reach = FINGER_REACH,
): Drag | null {
  const gaps = points.map((point) => distance(toScreen(point, placement), from));
  const held = gaps.indexOf(Math.min(...gaps));
  if (held < 0 || gaps[held] > reach) return null;
  return dragPoints(points, (index) => index === held, from, placement, listener);
}
