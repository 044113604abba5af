import { screenBounds, type Box } from '../marks/bounds';
import type { Tag } from '../marks/tags/tag';
import type { Plot, RepairType, Shape } from '../model/entities';
import { toScreen, type Placement, type ScreenPoint } from '../model/points';
import { distance, encloses, gapToSegment, signedArea } from './measure';

/** Half a finger's width, in screen points. */
export const FINGER_REACH = 22;
/** The ink of a point that has no symbol on it. */
const DOT_REACH = 4;

type Drawn = Pick<Plot, 'id' | 'repairTypeId' | 'points'>;

/** What is on the screen. Plots of other types are hidden. */
export interface Shown<P extends Drawn> {
  plots: readonly P[];
  types: readonly Pick<RepairType, 'id' | 'shape'>[];
  tags: readonly Tag[];
  placement: Placement;
}

export function gapToOutline(at: ScreenPoint, shape: Shape, path: readonly ScreenPoint[]): number {
  const before = (i: number) => path[i - 1] ?? path[shape === 'area' ? path.length - 1 : 0];
  return Math.min(...path.map((to, i) => gapToSegment(at, before(i), to)));
}

const gapToBox = ({ x, y }: ScreenPoint, { left, top, width, height }: Box): number =>
  Math.hypot(Math.max(left - x, 0, x - left - width), Math.max(top - y, 0, y - top - height));

function leastOf<Item>(scored: { item: Item; score: number }[], most: number): Item | undefined {
  return scored.filter(({ score }) => score <= most).sort((a, b) => a.score - b.score)[0]?.item;
}

/** The nearest plot or tag within a finger's reach, or else the smallest area around the spot. */
export function plotNear<P extends Drawn>(at: ScreenPoint, shown: Shown<P>): P | undefined {
  const shapes = new Map(shown.types.map(({ id, shape }) => [id, shape]));
  const near = shown.plots.flatMap((plot) => {
    const { left, top, right, bottom } = screenBounds(plot.points, shown.placement);
    const gap = gapToBox(at, { left, top, width: right - left, height: bottom - top });
    const shape = shapes.get(plot.repairTypeId);
    if (!shape || gap > FINGER_REACH) return [];
    return { plot, shape, path: plot.points.map((point) => toScreen(point, shown.placement)) };
  });
  // Tags come first, and so win a tie: they are drawn on top.
  const gaps = [
    ...shown.tags.map(({ plotId, box }) => ({ item: plotId, score: gapToBox(at, box) })),
    ...near.map(({ plot, shape, path }) => ({
      item: plot.id,
      score: gapToOutline(at, shape, path),
    })),
  ];
  const areas = near
    .filter(({ shape, path }) => shape === 'area' && encloses(path, at))
    .map(({ plot, path }) => ({ item: plot.id, score: Math.abs(signedArea(path)) }));
  const id = leastOf(gaps, FINGER_REACH) ?? leastOf(areas, Infinity);
  return shown.plots.find((plot) => plot.id === id);
}

/** The plot whose own symbol or dot is right under the spot. Strokes and moved tags do not count. */
export function plotUnderInk<P extends Drawn>(
  at: ScreenPoint,
  { plots, types, tags, placement }: Shown<P>,
  symbolSize: number,
): P | undefined {
  const symbol = tags.find(
    ({ leaderFrom, swatchAt }) => !leaderFrom && distance(swatchAt, at) <= symbolSize / 2,
  );
  if (symbol) return plots.find(({ id }) => id === symbol.plotId);
  return plots.find(
    ({ points, repairTypeId }) =>
      points.length === 1 &&
      distance(toScreen(points[0], placement), at) <= DOT_REACH &&
      types.some(({ id }) => id === repairTypeId),
  );
}
