import simplify from 'simplify-js';
import type { ScreenPoint } from '../model/points';
import { distance } from './measure';
import { segmentsMeet } from './validity';

// All in screen points, since a finger shakes by the same amount at every zoom.
const STEP = 3;
const SMOOTHING_STEPS = 3;
const CLOSING_REACH = 44;
// Wobble only ever adds to a length, but evens out in an area, where cutting corners would not.
const TOLERANCE = { line: 4, area: 0.5 };

/** Evenly spaced points, so that a slow or resting finger weighs no more than a quick one. */
function resample(stroke: readonly ScreenPoint[]): ScreenPoint[] {
  const even = [stroke[0]];
  for (const point of stroke) {
    for (let last = even[even.length - 1]; distance(last, point) >= STEP; even.push(last)) {
      const share = STEP / distance(last, point);
      last = { x: last.x + (point.x - last.x) * share, y: last.y + (point.y - last.y) * share };
    }
  }
  return [...even, stroke[stroke.length - 1]];
}

function smooth(points: readonly ScreenPoint[]): ScreenPoint[] {
  return points.map((_, i) => {
    const reach = Math.min(SMOOTHING_STEPS, i, points.length - 1 - i);
    const near = points.slice(i - reach, i + reach + 1);
    const mean = (axis: 'x' | 'y') =>
      near.reduce((sum, point) => sum + point[axis], 0) / near.length;
    return { x: mean('x'), y: mean('y') };
  });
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

/** The vertices that a finger's stroke stands for. */
export function traceVertices(
  shape: 'line' | 'area',
  stroke: readonly ScreenPoint[],
): ScreenPoint[] {
  const path = smooth(resample(stroke));
  return simplify(shape === 'area' ? closeLoop(path) : path, TOLERANCE[shape], true);
}
