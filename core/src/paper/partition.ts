import type { Viewport } from '../marks/bounds';
import type { Spot } from './spots';

// Empty stretches of paper, in millimetres, that are worth leaving out.
const DOWN = { near: 'top', far: 'bottom', size: 'height', emptyMm: 70 } as const;
const ACROSS = { near: 'left', far: 'right', size: 'width', emptyMm: 150 } as const;
type Axis = typeof DOWN | typeof ACROSS;

/** A cut is as good as it gets when this much lies clear on it. */
const CLEAR_MM = 20;
/** Millimetres of clearance given up for each millimetre nearer to equal pieces. */
const EVENNESS = 0.06;

/** Cuts along one axis: at every empty stretch, and where a piece would outgrow the span. */
function cutAlong(axis: Axis, spots: readonly Spot[], mmPerPixel: number, span: Viewport) {
  const sorted = [...spots].sort((a, b) => a[axis.far] - b[axis.far]);
  const ends = sorted.map((spot) => spot[axis.far] * mmPerPixel);
  // Where the plots from each one onward begin.
  const starts = sorted.map((spot) => spot[axis.near] * mmPerPixel);
  for (let i = starts.length - 2; i >= 0; i--) starts[i] = Math.min(starts[i], starts[i + 1]);
  const clearBefore = (index: number) => starts[index] - ends[index - 1];
  const longest = span[axis.size];

  function nextCut(from: number, to: number): number {
    const piecesFrom = (index: number) => Math.ceil((ends[to - 1] - starts[index]) / longest);
    if (piecesFrom(from) <= 1) return to;
    const even = (ends[to - 1] - starts[from]) / piecesFrom(from);
    let best = { cut: from + 1, merit: -Infinity };
    for (let cut = from + 1; cut < to && ends[cut - 1] - starts[from] <= longest; cut++) {
      const length = ends[cut - 1] - starts[from];
      // A cut that leaves as many pieces as before must at least take a good part.
      const waste =
        piecesFrom(cut) < piecesFrom(from) ? 0 : longest + Math.max(0, even / 2 - length);
      const clear = Math.max(-CLEAR_MM, Math.min(clearBefore(cut), CLEAR_MM));
      const merit = clear - Math.abs(length - even) * EVENNESS - waste;
      if (merit > best.merit) best = { cut, merit };
    }
    return best.cut;
  }

  const pieces: Spot[][] = [];
  for (let from = 0, to = 1; to <= sorted.length; to++) {
    if (to < sorted.length && clearBefore(to) < axis.emptyMm) continue;
    while (from < to) pieces.push(sorted.slice(from, (from = nextCut(from, to))));
  }
  return pieces;
}

/** Groups of whole plots that each fit the span, in reading order. A long low wall gives strips. */
export function partition(spots: readonly Spot[], mmPerPixel: number, span: Viewport): Spot[][] {
  for (const axis of [DOWN, ACROSS]) {
    const pieces = cutAlong(axis, spots, mmPerPixel, span);
    if (pieces.length > 1) return pieces.flatMap((piece) => partition(piece, mmPerPixel, span));
  }
  return [[...spots]];
}
