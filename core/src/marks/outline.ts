import type { Placement, SheetPoint } from '../model/points';
import type { Bounds } from './bounds';
import { position } from './pathText';

const FINEST_DETAIL = 0.75;

/** One bit for each side of `view` that the point lies beyond. */
const sidesBeyond = (x: number, y: number, view: Bounds): number =>
  (x < view.left ? 1 : x > view.right ? 2 : 0) | (y < view.top ? 4 : y > view.bottom ? 8 : 0);

/**
 * A path through the vertices, less those that cannot change what `view` shows: one that almost
 * repeats the last, or one that lies beyond the same side as both its neighbours.
 */
export function outlinePath(
  points: readonly SheetPoint[],
  { left, top, width, height }: Placement,
  view: Bounds,
  backward: boolean,
): string {
  const last = points.length - 1;
  let d = 'M';
  let keptX = Infinity;
  let keptY = Infinity;
  let keptSides = 0;
  for (let i = 0; i <= last; i++) {
    const point = points[backward ? last - i : i];
    const x = left + point.x * width;
    const y = top + point.y * height;
    const sides = sidesBeyond(x, y, view);
    if (i < last) {
      if (Math.abs(x - keptX) + Math.abs(y - keptY) < FINEST_DETAIL) continue;
      if (sides & keptSides) {
        const next = points[backward ? last - i - 1 : i + 1];
        const nextSides = sidesBeyond(left + next.x * width, top + next.y * height, view);
        if (sides & keptSides & nextSides) continue;
      }
    }
    d += position(x, y);
    keptX = x;
    keptY = y;
    keptSides = sides;
  }
  return d;
}
