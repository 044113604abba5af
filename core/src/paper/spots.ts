import type { Bounds } from '../marks/bounds';
import type { ScenePlot } from '../marks/figures';

/** A plot with its bounds, in the drawing's pixels. */
export interface Spot extends Bounds {
  readonly plot: ScenePlot;
}

export const middleX = ({ left, right }: Bounds): number => (left + right) / 2;
export const middleY = ({ top, bottom }: Bounds): number => (top + bottom) / 2;

export const apart = (a: Bounds, b: Bounds): number =>
  Math.sqrt((middleX(a) - middleX(b)) ** 2 + (middleY(a) - middleY(b)) ** 2);

export const boundsAround = (spots: readonly Bounds[]): Bounds =>
  spots.reduce((a, b) => ({
    left: Math.min(a.left, b.left),
    top: Math.min(a.top, b.top),
    right: Math.max(a.right, b.right),
    bottom: Math.max(a.bottom, b.bottom),
  }));

/** Left to right, in equal bands no taller than `bandHeight`, from the top. */
export function inReadingOrder(spots: readonly Spot[], bandHeight: number): Spot[] {
  const { top, bottom } = boundsAround(spots);
  const height = bottom - top + 1;
  const band = height / Math.ceil(height / bandHeight);
  const bandOf = (spot: Spot) => Math.floor((middleY(spot) - top) / band);
  return [...spots].sort(
    (a, b) => bandOf(a) - bandOf(b) || middleX(a) - middleX(b) || middleY(a) - middleY(b),
  );
}
