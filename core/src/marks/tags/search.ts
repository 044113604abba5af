import { encloses } from '../../geometry/measure';
import { toSheet, type ScreenPoint } from '../../model/points';
import { boundsOf, extentOf, holdsBox, type Box } from '../bounds';
import type { Figure } from '../figures';
import { FALSE_END, LEADER, PLOT, TAG, type Field } from './field';
import { rootsOf } from './roots';
import { leaderEnd, tagAt, type LooseTag, type Tag } from './tag';

/** How hard to look for a place beside a plot. */
export interface Effort {
  /** The longest leader beyond the plot's own size, in symbol sizes. */
  readonly reach: number;
  /** How many spots on the plot to try. */
  readonly roots: number;
  readonly directions: readonly ScreenPoint[];
  /** Each round of places is this many times further out than the last. */
  readonly growth: number;
  readonly tagAvoids: number;
  readonly leaderAvoids: number;
}

/** Rightward first, where the leader meets the swatch. */
const compass = (count: number): ScreenPoint[] =>
  Array.from({ length: count }, (_, index) => (2 * Math.PI * index) / count)
    .map((angle) => ({ x: Math.cos(angle), y: -Math.sin(angle) }))
    .sort((a, b) => b.x - a.x);

const ANYTHING = TAG | LEADER | PLOT;
const tidy = { tagAvoids: ANYTHING, leaderAvoids: TAG | LEADER | FALSE_END };
const thorough = { roots: 1, directions: compass(64), growth: 1.08 };

export const EFFORTS = {
  near: { ...tidy, roots: 2, reach: 4.5, directions: compass(12), growth: 1.45 },
  far: { ...tidy, roots: 4, reach: 9, directions: compass(24), growth: 1.2 },
  crossingLeaders: { ...thorough, reach: 24, tagAvoids: ANYTHING, leaderAvoids: TAG | FALSE_END },
  crossingDots: { ...thorough, reach: 40, tagAvoids: ANYTHING, leaderAvoids: TAG },
  anywhere: { ...thorough, reach: Infinity, tagAvoids: TAG | PLOT, leaderAvoids: 0 },
  overPlots: {
    roots: 1,
    reach: 12,
    directions: compass(12),
    growth: 1.3,
    tagAvoids: TAG,
    leaderAvoids: 0,
  },
} satisfies Record<string, Effort>;

/** In symbol sizes. Any shorter would not show. */
const SHORTEST_LEADER = 0.85;
const LARGEST_HEAD_START = 4;

function liesInside({ plot }: Figure, box: Box, field: Field): boolean {
  const { left, top, right, bottom } = boundsOf(box, 2 * field.gap);
  return [left, right].every((x) =>
    [top, bottom].every((y) => encloses(plot.points, toSheet({ x, y }, field.framing.placement))),
  );
}

/** Lettering that lay along a line would make two cracks of one. */
const cutsLine = (box: Box, swatchWidth: number, field: Field): boolean =>
  box.width > swatchWidth &&
  !field.isClear({ ...box, left: box.left + swatchWidth, width: box.width - swatchWidth }, 0, PLOT);

/** A point's tag takes the place of its dot. A line or area must be large enough to still show. */
function seatOn(loose: LooseTag, roots: readonly ScreenPoint[], field: Field): Tag | null {
  const { figure, width } = loose;
  const { pen } = figure;
  if (pen.shape === 'line' && !figure.isLarge) return null;
  const height = field.framing.metrics.tagHeight;
  const isArea = pen.shape === 'area';
  if (isArea && figure.bounds.right - figure.bounds.left < width) return null;
  for (const { x, y } of roots) {
    const left = x - (isArea ? width : pen.swatchWidth) / 2;
    const box = { left, top: y - height / 2, width, height };
    if (!holdsBox(field.bounds, box) || (isArea && !liesInside(figure, box, field))) continue;
    if (pen.shape === 'line' && cutsLine(box, pen.swatchWidth, field)) continue;
    if (field.isClear(box, field.gap, ANYTHING, figure)) return tagAt(loose, box, null);
  }
  return null;
}

/** The nearest free place, and of those equally near, the one whose leader crosses least. */
function placeBeside(loose: LooseTag, root: ScreenPoint, field: Field, effort: Effort): Tag | null {
  const { figure, width } = loose;
  const { symbolSize, tagHeight: height } = field.framing.metrics;
  const { directions, tagAvoids, leaderAvoids } = effort;
  const standOff = (leaderAvoids && loose.standOff) || 0;
  const ownSize = Math.min(extentOf(figure.bounds) / 2, LARGEST_HEAD_START * symbolSize);
  const furthest = Math.min(standOff + ownSize + effort.reach * symbolSize, extentOf(field.bounds));
  const box = { left: 0, top: 0, width, height };
  let away = standOff + SHORTEST_LEADER * symbolSize;
  for (; away <= furthest; away = Math.max(away * effort.growth, away + field.gap * 1.5)) {
    let best: Box | null = null;
    let leastCrossed = Infinity;
    for (let i = 0; i < directions.length && leastCrossed > 0; i++) {
      const { x, y } = directions[i];
      // The box hangs from the leader's end by its swatch, unless it lies to the left.
      const hang = x > 0.3 ? 0 : x < -0.3 ? width : height / 2;
      box.left = root.x + x * away - hang;
      box.top = root.y + y * away - (height / 2) * (1 - (hang === height / 2 ? Math.sign(y) : y));
      if (!holdsBox(field.bounds, box) || !field.isClear(box, field.gap, tagAvoids)) continue;
      const crossed = field.crossing(root, leaderEnd(root, box), leaderAvoids, figure);
      if (crossed >= leastCrossed) continue;
      best = { ...box };
      leastCrossed = crossed;
    }
    if (best) return tagAt(loose, best, root);
  }
  return null;
}

/**
 * The one rule for screen and paper. A tag sits on its plot where it fits, and else takes the nearest
 * free place that the first successful effort finds. Each is entered in the field.
 */
export function findPlaces(
  wanted: readonly LooseTag[],
  field: Field,
  efforts: readonly Effort[],
): Tag[] {
  const tags: Tag[] = [];
  const enter = (tag: Tag | null): boolean => {
    if (!tag) return false;
    field.addTag(tag);
    tags.push(tag);
    return true;
  };
  const standing = wanted
    .map((loose) => ({ loose, roots: rootsOf(loose.figure, field) }))
    .filter(({ loose, roots }) => !enter(seatOn(loose, roots, field)));
  for (const { loose, roots } of standing) {
    efforts.some((effort) =>
      roots.slice(0, effort.roots).some((root) => enter(placeBeside(loose, root, field, effort))),
    );
  }
  return tags;
}
