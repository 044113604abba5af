import type { ScreenPoint } from '../model/points';
import { distance, gapToSegment, signedArea } from './measure';

/**
 * How far a straight run may stray, as its width plus three standard deviations, in screen points.
 * A shake of 3 to each side scores 12.4, and stairs with steps of 12 score 15.8.
 */
const SHAKE = 13.3;
const TURNING_BACK = 7;
const CORNER_REACH = 3;
/** A run that bulges by more than this share of its length is a curve, and has no corners. */
const CURVED = 0.08;

/** A part of a stroke, with the line that fits it best. */
export interface Run {
  points: readonly ScreenPoint[];
  centre: ScreenPoint;
  cos: number;
  sin: number;
}

const mean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
const spread = (values: number[]) =>
  values.reduce((a, b) => Math.max(a, b)) - values.reduce((a, b) => Math.min(a, b));

function fit(points: readonly ScreenPoint[]): Run {
  const centre = { x: mean(points.map(({ x }) => x)), y: mean(points.map(({ y }) => y)) };
  const offsets = points.map(({ x, y }) => ({ x: x - centre.x, y: y - centre.y }));
  const doubled = Math.atan2(
    mean(offsets.map(({ x, y }) => 2 * x * y)),
    mean(offsets.map(({ x, y }) => x * x - y * y)),
  );
  return { points, centre, cos: Math.cos(doubled / 2), sin: Math.sin(doubled / 2) };
}

const offset = ({ centre, cos, sin }: Run, { x, y }: ScreenPoint) =>
  (y - centre.y) * cos - (x - centre.x) * sin;

function isStraight(run: Run): boolean {
  const across = run.points.map((point) => offset(run, point));
  const along = run.points.map(({ x, y }) => x * run.cos + y * run.sin);
  const deviation = Math.sqrt(mean(across.map((value) => value * value)));
  const pastEnds = spread(along) - Math.abs(along[along.length - 1] - along[0]);
  return spread(across) + 3 * deviation <= SHAKE && pastEnds <= TURNING_BACK;
}

/**
 * Cuts a stroke at its corners. Douglas–Peucker would measure from the ends of a run, which shake
 * too, and so could not tell a tremor from small stairs.
 */
export function straightRuns(points: readonly ScreenPoint[]): Run[] {
  const run = fit(points);
  if (points.length < 3 || isStraight(run)) return [run];
  const gaps = points.map((point) => gapToSegment(point, points[0], points[points.length - 1]));
  let corner = 1;
  for (let i = 2; i < points.length - 1; i++) if (gaps[i] > gaps[corner]) corner = i;
  return [...straightRuns(points.slice(0, corner + 1)), ...straightRuns(points.slice(corner))];
}

/** How far a path bulges from its chord, as a share of that chord. Shake evens out to none. */
export const bowOf = (path: readonly ScreenPoint[]): number =>
  (1.5 * signedArea(path)) / distance(path[0], path[path.length - 1]) ** 2;

const middleOf = ({ points }: Run): Run => fit(points.length > 4 ? points.slice(1, -1) : points);

/** Where the lines of two runs meet, since a finger rounds a corner or shakes past it. */
export function cornerOf(before: Run, after: Run): ScreenPoint {
  const { centre, cos, sin } = middleOf(before);
  const next = middleOf(after);
  const along = offset(next, centre) / (cos * next.sin - sin * next.cos);
  const meeting = { x: centre.x + along * cos, y: centre.y + along * sin };
  const [shared] = after.points;
  const curves = Math.abs(bowOf(before.points) + bowOf(after.points)) / 2 > CURVED;
  return !curves && distance(meeting, shared) <= CORNER_REACH ? meeting : shared;
}
