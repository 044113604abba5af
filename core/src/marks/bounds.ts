import type { Placement, ScreenPoint, SheetPoint } from '../model/points';

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

export interface Box extends Viewport {
  readonly left: number;
  readonly top: number;
}

export interface Bounds {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

export const boundsOf = ({ left, top, width, height }: Box, margin = 0): Bounds => ({
  left: left - margin,
  top: top - margin,
  right: left + width + margin,
  bottom: top + height + margin,
});

export function screenBounds(points: readonly SheetPoint[], placement: Placement): Bounds {
  let minX = Infinity;
  let minY = Infinity;
  let maxX = -Infinity;
  let maxY = -Infinity;
  for (let i = 0; i < points.length; i++) {
    const { x, y } = points[i];
    if (x < minX) minX = x;
    if (x > maxX) maxX = x;
    if (y < minY) minY = y;
    if (y > maxY) maxY = y;
  }
  return {
    left: placement.left + minX * placement.width,
    top: placement.top + minY * placement.height,
    right: placement.left + maxX * placement.width,
    bottom: placement.top + maxY * placement.height,
  };
}

export const extentOf = ({ left, top, right, bottom }: Bounds): number =>
  Math.max(right - left, bottom - top);

export const meet = (a: Bounds, b: Bounds): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom;

export const holdsPoint = (bounds: Bounds, { x, y }: ScreenPoint): boolean =>
  x >= bounds.left && x <= bounds.right && y >= bounds.top && y <= bounds.bottom;

export const holdsBox = (bounds: Bounds, { left, top, width, height }: Box): boolean =>
  left >= bounds.left &&
  top >= bounds.top &&
  left + width <= bounds.right &&
  top + height <= bounds.bottom;

export const between = (from: ScreenPoint, to: ScreenPoint, share: number): ScreenPoint => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

/** The part of a segment that lies within bounds, if any. */
export function clipSegment(
  from: ScreenPoint,
  to: ScreenPoint,
  bounds: Bounds,
): [ScreenPoint, ScreenPoint] | null {
  if (holdsPoint(bounds, from) && holdsPoint(bounds, to)) return [from, to];
  const acrossX = [bounds.left, bounds.right].map((x) => (x - from.x) / (to.x - from.x));
  const acrossY = [bounds.top, bounds.bottom].map((y) => (y - from.y) / (to.y - from.y));
  const enters = Math.max(0, Math.min(...acrossX), Math.min(...acrossY));
  const leaves = Math.min(1, Math.max(...acrossX), Math.max(...acrossY));
  return enters <= leaves ? [between(from, to, enters), between(from, to, leaves)] : null;
}
