import { signedArea } from '../geometry/measure';
import type { SheetPoint } from '../model/points';
import { symbolPlaces } from './anchors';
import { extentOf, holdsPoint, type Bounds } from './bounds';
import type { Figure, Framing } from './figures';
import { hatchPath } from './hatch';
import type { Painting } from './inks';
import { outlinePath } from './outline';
import { moveTo } from './pathText';
import type { Pen } from './pen';

/** In hatch spacings. Across fewer, a hatch would not be recognised. */
const SMALLEST_HATCHED = 3;

/** Each plot's true geometry: a dot, a stroke or an outline. */
export function drawFigures(
  painting: Painting,
  figures: readonly Figure[],
  view: Bounds,
  framing: Framing,
): void {
  const { placement, metrics } = framing;
  const drawn = new Map<Pen, { d: string; hatched: (readonly SheetPoint[])[] }>();
  for (let i = 0; i < figures.length; i++) {
    const { plot, pen, bounds, isLarge } = figures[i];
    const { points } = plot;
    let ofPen = drawn.get(pen);
    if (!ofPen) drawn.set(pen, (ofPen = { d: '', hatched: [] }));

    const extent = extentOf(bounds);
    if (extent < metrics.haloWidth) {
      ofPen.d += moveTo(bounds.left, bounds.top) + 'h.01';
    } else if (pen.shape === 'area') {
      // Merged rings that wound opposite ways would cancel where they overlap.
      ofPen.d += outlinePath(points, placement, view, signedArea(points) < 0) + 'z';
      if (extent > SMALLEST_HATCHED * metrics.hatchSpacing) ofPen.hatched.push(points);
    } else {
      ofPen.d += outlinePath(points, placement, view, false);
      if (!isLarge) continue;
      for (const place of symbolPlaces(points, framing))
        if (holdsPoint(view, place)) painting.stamp(pen.symbolStamps, moveTo(place.x, place.y));
    }
  }
  for (const [pen, { d, hatched }] of drawn) {
    painting.draw(pen.halo, d);
    painting.draw(pen.ink, d);
    if (hatched.length > 0) painting.draw(pen.hatch, hatchPath(pen.symbol, hatched, view, framing));
  }
}
