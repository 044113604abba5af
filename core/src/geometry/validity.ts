import { orient2d } from 'robust-predicates';
import type { Shape } from '../model/entities';
import type { Point } from '../model/points';

export type GeometryProblem = 'too-few-points' | 'edges-cross';

export const MIN_VERTICES: Record<Shape, number> = { point: 1, line: 2, area: 3 };

const samePlace = (a: Point, b: Point): boolean => a.x === b.x && a.y === b.y;

/** Merges a double tap, and an area's last vertex when it repeats the first. */
export function distinctVertices<P extends Point>(shape: Shape, points: readonly P[]): P[] {
  const kept = points.filter((point, i) => i === 0 || !samePlace(point, points[i - 1]));
  if (shape === 'area' && kept.length > 1 && samePlace(kept[0], kept[kept.length - 1])) kept.pop();
  return kept;
}

const turn = (a: Point, b: Point, c: Point): number =>
  Math.sign(orient2d(a.x, a.y, b.x, b.y, c.x, c.y));

const doublesBack = (a: Point, corner: Point, b: Point): boolean =>
  turn(a, corner, b) === 0 &&
  (a.x - corner.x) * (b.x - corner.x) + (a.y - corner.y) * (b.y - corner.y) > 0;

/** True when segments ab and cd cross, touch or overlap. */
export function segmentsMeet(a: Point, b: Point, c: Point, d: Point): boolean {
  const apart = (axis: 'x' | 'y') =>
    Math.max(a[axis], b[axis]) < Math.min(c[axis], d[axis]) ||
    Math.max(c[axis], d[axis]) < Math.min(a[axis], b[axis]);
  if (apart('y') || apart('x')) return false;
  return turn(a, b, c) * turn(a, b, d) <= 0 && turn(c, d, a) * turn(c, d, b) <= 0;
}

function edgesCross(ring: readonly Point[]): boolean {
  const size = ring.length;
  const at = (index: number) => ring[index % size];
  if (ring.some((point, i) => doublesBack(point, at(i + 1), at(i + 2)))) return true;

  // Sweeping from the left compares only edges that share some width.
  const edges = ring
    .map((from, index) => ({
      index,
      from,
      to: at(index + 1),
      left: Math.min(from.x, at(index + 1).x),
    }))
    .sort((a, b) => a.left - b.left);
  return edges.some(({ index, from, to }, position) => {
    const right = Math.max(from.x, to.x);
    for (let i = position + 1; i < size && edges[i].left <= right; i++) {
      const gap = Math.abs(index - edges[i].index);
      const adjacent = gap === 1 || gap === size - 1;
      if (!adjacent && segmentsMeet(from, to, edges[i].from, edges[i].to)) return true;
    }
    return false;
  });
}

export function geometryProblem(shape: Shape, points: readonly Point[]): GeometryProblem | null {
  const vertices = distinctVertices(shape, points);
  if (vertices.length < MIN_VERTICES[shape]) return 'too-few-points';
  return shape === 'area' && edgesCross(vertices) ? 'edges-cross' : null;
}
