import type { ImageSize, Point, ScreenPoint, SheetPoint } from '../model/points';

export function lengthPx(points: readonly SheetPoint[], { widthPx, heightPx }: ImageSize): number {
  let length = 0;
  for (let i = 1; i < points.length; i++) {
    const dx = (points[i].x - points[i - 1].x) * widthPx;
    const dy = (points[i].y - points[i - 1].y) * heightPx;
    length += Math.sqrt(dx * dx + dy * dy);
  }
  return length;
}

/** Positive when the ring runs clockwise on screen. */
export function signedArea(ring: readonly { x: number; y: number }[]): number {
  let doubled = 0;
  // Measured from the first vertex, so a small area far from the origin keeps its digits.
  for (let i = 2; i < ring.length; i++) {
    const { x, y } = ring[0];
    doubled += (ring[i - 1].x - x) * (ring[i].y - y) - (ring[i].x - x) * (ring[i - 1].y - y);
  }
  return doubled / 2;
}

export const areaPx = (ring: readonly SheetPoint[], size: ImageSize): number =>
  Math.abs(signedArea(ring)) * size.widthPx * size.heightPx;

export const distance = <P extends Point>(a: P, b: P): number => Math.hypot(a.x - b.x, a.y - b.y);

export function encloses<P extends Point>(ring: readonly P[], { x, y }: P): boolean {
  const crossings = ring.filter((a, i) => {
    const b = ring[(i + 1) % ring.length];
    return a.y > y !== b.y > y && x < a.x + ((y - a.y) / (b.y - a.y)) * (b.x - a.x);
  });
  return crossings.length % 2 === 1;
}

export const between = (from: ScreenPoint, to: ScreenPoint, share: number): ScreenPoint => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export function gapToSegment(at: ScreenPoint, from: ScreenPoint, to: ScreenPoint): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((at.x - from.x) * dx + (at.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  return distance(at, between(from, to, Math.min(1, Math.max(0, along))));
}
