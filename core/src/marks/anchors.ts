import polylabel from 'polylabel';
import { areaPx, lengthPx } from '../geometry/measure';
import type { Placement, ScreenPoint, SheetPoint } from '../model/points';
import type { Framing } from './figures';

const lengthOn = (points: readonly SheetPoint[], { width, height }: Placement): number =>
  lengthPx(points, { widthPx: width, heightPx: height });

/** The places at these distances, in rising order, from a line's start. */
function placesAt(
  distances: readonly number[],
  points: readonly SheetPoint[],
  { left, top, width, height }: Placement,
): ScreenPoint[] {
  const places: ScreenPoint[] = [];
  let passed = 0;
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1];
    const dx = (points[i].x - from.x) * width;
    const dy = (points[i].y - from.y) * height;
    const length = Math.sqrt(dx * dx + dy * dy);
    while (distances[places.length] <= passed + length) {
      const share = (distances[places.length] - passed) / length || 0;
      places.push({ x: left + from.x * width + dx * share, y: top + from.y * height + dy * share });
    }
    passed += length;
  }
  return places;
}

/** The places at these shares, in rising order, of a line's length. */
export function placesAlong(
  shares: readonly number[],
  points: readonly SheetPoint[],
  placement: Placement,
): ScreenPoint[] {
  const length = lengthOn(points, placement);
  return placesAt(
    shares.map((share) => share * length),
    points,
    placement,
  );
}

/** Where a long line carries its symbol: at the middle, and at even steps toward both ends. */
export function symbolPlaces(
  points: readonly SheetPoint[],
  { placement, metrics: { repeatEvery } }: Framing,
): ScreenPoint[] {
  const half = lengthOn(points, placement) / 2;
  const eachSide = Math.max(0, Math.floor(half / repeatEvery - 0.25));
  const distances = Array.from(
    { length: 2 * eachSide + 1 },
    (_, index) => half + (index - eachSide) * repeatEvery,
  );
  return placesAt(distances, points, placement);
}

/** The centroid of a convex ring, which is always well inside it. Null for any other ring. */
function convexCentre(ring: readonly SheetPoint[]): SheetPoint | null {
  const origin = ring[0];
  let turning = 0;
  let weight = 0;
  let x = 0;
  let y = 0;
  for (let i = 0; i < ring.length; i++) {
    const a = ring[i];
    const b = ring[(i + 1) % ring.length];
    const c = ring[(i + 2) % ring.length];
    const turn = (b.x - a.x) * (c.y - b.y) - (b.y - a.y) * (c.x - b.x);
    if (turn * turning < 0) return null;
    turning ||= turn;
    const part = (a.x - origin.x) * (b.y - origin.y) - (b.x - origin.x) * (a.y - origin.y);
    weight += part;
    x += (origin.x + a.x + b.x) * part;
    y += (origin.y + a.y + b.y) * part;
  }
  return weight ? { x: x / weight / 3, y: y / weight / 3 } : origin;
}

// A plot's drawing never changes its proportions, so a centre holds at every zoom.
const visualCentres = new WeakMap<readonly SheetPoint[], SheetPoint>();

export function visualCentre(ring: readonly SheetPoint[], placement: Placement): SheetPoint {
  let centre = convexCentre(ring) ?? visualCentres.get(ring);
  if (centre) return centre;
  const { width, height } = placement;
  const size = { widthPx: width, heightPx: height };
  // Area over perimeter is about half the ring's thickness, so a thin ring is searched finely.
  const thickness = areaPx(ring, size) / lengthPx([...ring, ring[0]], size);
  const precision = Math.max(thickness / 4, width / 100_000);
  const [x, y] = polylabel([ring.map((point) => [point.x * width, point.y * height])], precision);
  centre = { x: x / width, y: y / height };
  visualCentres.set(ring, centre);
  return centre;
}
