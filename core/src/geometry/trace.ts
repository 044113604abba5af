import type { ScreenPoint } from '../model/points';
import { between, distance } from './measure';
import { bowOf, cornerOf, straightRuns } from './runs';
import { geometryProblem, segmentsMeet } from './validity';

// All in screen points, since a finger shakes by the same amount at every zoom.
const STEP = { least: 0.5, most: 3 };
const CLOSING_REACH = 44;
/**
 * A curve's bulge, as a share of its chord: the least that counts, and how much of it gives a
 * polygon the curve's own length or area.
 */
const BOW = { line: { least: 0.05, kept: 0.92 }, area: { least: 0.005, kept: 1 } };

/** Fills gaps and drops repeats, so that a slow finger weighs no more than a quick one. */
function evenOut(stroke: readonly ScreenPoint[]): ScreenPoint[] {
  const even = [stroke[0]];
  for (const point of stroke) {
    const last = even[even.length - 1];
    const gap = distance(last, point);
    const steps = gap < STEP.least ? 0 : Math.ceil(gap / STEP.most);
    for (let step = 1; step <= steps; step++) even.push(between(last, point, step / steps));
  }
  return even;
}

/** Trims what ran past the start. At most a third goes, so a figure of eight is left to be refused. */
function closeLoop(points: readonly ScreenPoint[]): ScreenPoint[] {
  const last = points.length - 1;
  const spare = Math.floor(last / 3);
  for (let head = 0; head < spare; head++) {
    for (let tail = last; head + last - tail < spare; tail--) {
      if (segmentsMeet(points[head], points[head + 1], points[tail - 1], points[tail])) {
        return points.slice(head + 1, tail);
      }
    }
  }
  const gap = (index: number) => distance(points[index], points[0]);
  let end = last;
  for (let i = last - spare; i < last; i++) {
    if (gap(i) < Math.min(gap(end), CLOSING_REACH)) end = i;
  }
  // Stopping a step short keeps the closing edge clear of the first one.
  return points.slice(0, gap(end) < CLOSING_REACH ? end : end + 1);
}

/** Two vertices that bulge as a curved run does. */
function curveOf(run: readonly ScreenPoint[], { least, kept }: typeof BOW.line): ScreenPoint[] {
  const [from, to] = [run[0], run[run.length - 1]];
  const bow = kept * bowOf(run);
  if (distance(from, to) < STEP.most || Math.abs(bow) < least) return [];
  return [1 / 3, 2 / 3]
    .map((share) => between(from, to, share))
    .map(({ x, y }) => ({ x: x + bow * (to.y - from.y), y: y - bow * (to.x - from.x) }));
}

/** The vertices that a finger's stroke stands for. */
export function traceVertices(
  shape: 'line' | 'area',
  stroke: readonly ScreenPoint[],
): ScreenPoint[] {
  const path = shape === 'area' ? closeLoop(evenOut(stroke)) : evenOut(stroke);
  const runs = straightRuns(path);
  const corners = runs.slice(1).map((run, i) => cornerOf(runs[i], run));
  const ends = [path[0], ...corners, path[path.length - 1]];
  const rest = runs.flatMap(({ points }, i) => [
    ...curveOf([ends[i], ...points, ends[i + 1]], BOW[shape]),
    ends[i + 1],
  ]);
  const vertices = [ends[0], ...rest];
  // Where a loop's ends meet, they may cross by a hair.
  const closed = distance(path[0], path[path.length - 1]) < 3 * STEP.most;
  const crosses = closed && geometryProblem(shape, vertices) === 'edges-cross';
  return crosses ? vertices.slice(0, -1) : vertices;
}
