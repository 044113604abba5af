import polylabel from 'polylabel';
import { areaPx, lengthPx } from '../geometry/measure';
import type { Shape } from '../model/entities';
import { toScreen, type Placement, type ScreenPoint, type SheetPoint } from '../model/points';
import { MARK_SIZES, type MarkMetrics, type MarkSize } from './metrics';

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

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

/** A line that spans fewer symbols than this would vanish under its own, so it stands beside. */
const SHORT_LINE = 2.2;

function besideLine(
  points: readonly SheetPoint[],
  placement: Placement,
  { symbolSize, strokeWidth, haloWidth }: MarkMetrics,
): ScreenPoint {
  const first = toScreen(points[0], placement);
  const last = toScreen(points[points.length - 1], placement);
  const dx = last.x - first.x;
  const dy = last.y - first.y;
  const chord = Math.sqrt(dx * dx + dy * dy) * ((dx || dy) < 0 ? -1 : 1);
  // Above the line, whichever way it was drawn.
  const normalX = chord ? dy / chord : 0;
  const normalY = chord ? -dx / chord : -1;
  let bulge = 0;
  for (let i = 1; i < points.length - 1; i++) {
    const { x, y } = toScreen(points[i], placement);
    bulge = Math.max(bulge, (x - first.x) * normalX + (y - first.y) * normalY);
  }
  const away = bulge + symbolSize * 0.55 + haloWidth + strokeWidth / 2;
  return { x: first.x + dx / 2 + normalX * away, y: first.y + dy / 2 + normalY * away };
}

/** One symbol at the middle, and more at even steps toward both ends. */
function alongLine(
  points: readonly SheetPoint[],
  placement: Placement,
  { repeatEvery }: MarkMetrics,
): ScreenPoint[] {
  const { left, top, width, height } = placement;
  const half = lengthPx(points, { widthPx: width, heightPx: height }) / 2;
  const eachSide = Math.max(0, Math.floor(half / repeatEvery - 0.25));
  const anchors: ScreenPoint[] = [];
  let ahead = half - eachSide * repeatEvery;
  for (let i = 1; i < points.length; i++) {
    const from = points[i - 1];
    const dx = (points[i].x - from.x) * width;
    const dy = (points[i].y - from.y) * height;
    const length = Math.sqrt(dx * dx + dy * dy);
    for (; ahead < length && anchors.length <= 2 * eachSide; ahead += repeatEvery) {
      const share = ahead / length;
      anchors.push({
        x: left + from.x * width + dx * share,
        y: top + from.y * height + dy * share,
      });
    }
    ahead -= length;
  }
  return anchors;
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

function visualCentre(ring: readonly SheetPoint[], placement: Placement): SheetPoint {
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

export function anchorsOf(
  shape: Shape,
  points: readonly SheetPoint[],
  placement: Placement,
  metrics: MarkMetrics,
): ScreenPoint[] {
  if (points.length === 0) return [];
  switch (shape) {
    case 'point':
      return [toScreen(points[0], placement)];
    case 'line':
      return extentOf(screenBounds(points, placement)) < SHORT_LINE * metrics.symbolSize
        ? [besideLine(points, placement, metrics)]
        : alongLine(points, placement, metrics);
    case 'area':
      return [toScreen(visualCentre(points, placement), placement)];
  }
}

/** Where a plot's symbols are drawn. */
export const symbolAnchors = (
  shape: Shape,
  points: readonly SheetPoint[],
  placement: Placement,
  markSize: MarkSize,
): ScreenPoint[] => anchorsOf(shape, points, placement, MARK_SIZES[markSize]);
