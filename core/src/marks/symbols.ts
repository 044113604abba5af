import type { MarkSymbol } from '../model/entities';
import { numbers } from './pathText';

type Corner = readonly [x: number, y: number];

const quarterTurns = (corners: Corner[]): Corner[] => [
  ...corners,
  ...corners.map(([x, y]): Corner => [-y, x]),
  ...corners.map(([x, y]): Corner => [-x, -y]),
  ...corners.map(([x, y]): Corner => [y, -x]),
];

// Clockwise, beside a circle one unit across. Pointed figures look larger, so they cover a little less.
const CORNERS: Record<Exclude<MarkSymbol, 'circle'>, Corner[]> = {
  triangle: [
    [0, -0.7],
    [0.65, 0.43],
    [-0.65, 0.43],
  ],
  square: quarterTurns([[0.44, -0.44]]),
  cross: quarterTurns([
    [0, -0.27],
    [0.27, -0.54],
    [0.54, -0.27],
  ]),
  diamond: [
    [0, -0.7],
    [0.51, 0],
    [0, 0.7],
    [-0.51, 0],
  ],
};

function outwardNormal([fromX, fromY]: Corner, [toX, toY]: Corner): Corner {
  const length = Math.hypot(toX - fromX, toY - fromY);
  return [(toY - fromY) / length, (fromX - toX) / length];
}

/** Moves every edge outward by `margin`. */
const grown = (corners: Corner[], size: number, margin: number): Corner[] =>
  corners.map((corner, index) => {
    const [ax, ay] = outwardNormal(corners[(index || corners.length) - 1], corner);
    const [bx, by] = outwardNormal(corner, corners[(index + 1) % corners.length]);
    const reach = margin / (1 + ax * bx + ay * by);
    return [corner[0] * size + (ax + bx) * reach, corner[1] * size + (ay + by) * reach];
  });

export interface Contour {
  readonly symbol: MarkSymbol;
  readonly size: number;
  readonly margin?: number;
  readonly isHole?: boolean;
}

/**
 * Concentric contours as one shape, in path commands to follow a move to its centre. Outlines are
 * filled rings too, since a fill is far quicker to paint than a stroke.
 */
export function symbolPath(...contours: Contour[]): string {
  let pen: Corner = [0, 0];
  const stepTo = ([x, y]: Corner): Corner => {
    const step: Corner = [x - pen[0], y - pen[1]];
    pen = [x, y];
    return step;
  };
  const closed = contours.map(({ symbol, size, margin = 0, isHole }) => {
    if (symbol === 'circle') {
      const radius = size / 2 + margin;
      const half = (dx: number) => `a${numbers(radius, radius, 0, 0, isHole ? 0 : 1, dx, 0)}`;
      return `m${numbers(...stepTo([-radius, 0]))}${half(2 * radius)}${half(-2 * radius)}z`;
    }
    const corners = grown(CORNERS[symbol], size, margin);
    if (isHole) corners.reverse();
    const steps = corners.flatMap(stepTo);
    pen = corners[0];
    return `m${numbers(...steps)}z`;
  });
  return closed.join('');
}
