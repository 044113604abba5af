import { screenBounds, symbolAnchors } from '../marks/anchors';
import { MARK_SIZES, type MarkSize } from '../marks/metrics';
import type { Plot, RepairType } from '../model/entities';
import { toScreen, type Placement, type ScreenPoint } from '../model/points';
import { distance, encloses, signedArea } from './measure';

/** Half a finger's width, in screen points. */
export const FINGER_REACH = 22;
const STROKE_SLACK = 3;

export interface Probe {
  at: ScreenPoint;
  placement: Placement;
  markSize: MarkSize;
  /** Only what is drawn counts, so that a neighbouring repair can be placed. */
  exact: boolean;
}

function gapToSegment(at: ScreenPoint, from: ScreenPoint, to: ScreenPoint): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = ((at.x - from.x) * dx + (at.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const share = Math.min(1, Math.max(0, along));
  return distance(at, { x: from.x + dx * share, y: from.y + dy * share });
}

const gapToPath = (at: ScreenPoint, path: readonly ScreenPoint[]): number =>
  Math.min(...path.slice(1).map((to, i) => gapToSegment(at, path[i], to)));

/** The nearest plot of these types within reach, or else the smallest area around the spot. */
export function plotAt<P extends Pick<Plot, 'repairTypeId' | 'points'>>(
  plots: readonly P[],
  types: readonly Pick<RepairType, 'id' | 'shape'>[],
  { at, placement, markSize, exact }: Probe,
): P | undefined {
  const shapes = new Map(types.map(({ id, shape }) => [id, shape]));
  const { symbolSize, haloWidth, strokeWidth } = MARK_SIZES[markSize];
  const symbolReach = exact ? symbolSize / 2 + haloWidth : FINGER_REACH;
  const strokeReach = exact ? strokeWidth / 2 + STROKE_SLACK : FINGER_REACH;
  // A short line's symbol stands beside it.
  const margin = symbolReach + symbolSize;
  let nearest: { plot?: P; gap: number } = { gap: Infinity };
  let around: { plot?: P; area: number } = { area: Infinity };

  for (const plot of plots) {
    const { left, top, right, bottom } = screenBounds(plot.points, placement);
    if (at.x < left - margin || at.x > right + margin) continue;
    if (at.y < top - margin || at.y > bottom + margin) continue;
    const shape = shapes.get(plot.repairTypeId);
    if (!shape) continue;

    const path = plot.points.map((point) => toScreen(point, placement));
    const anchors = symbolAnchors(shape, plot.points, placement, markSize);
    const symbolGap = Math.min(...anchors.map((anchor) => distance(anchor, at)));
    const strokeGap = gapToPath(at, shape === 'area' ? [...path, path[0]] : path);
    // Symbols are drawn over strokes, so they count from their edge.
    const gap = Math.min(
      symbolGap <= symbolReach ? symbolGap - symbolSize / 2 : Infinity,
      strokeGap <= strokeReach ? strokeGap : Infinity,
    );
    if (gap < nearest.gap) nearest = { plot, gap };

    if (!exact && shape === 'area' && encloses(path, at)) {
      const area = Math.abs(signedArea(path));
      if (area < around.area) around = { plot, area };
    }
  }
  return nearest.plot ?? around.plot;
}
