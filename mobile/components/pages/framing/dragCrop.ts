import { isWhole, type Crop, type ScreenPoint, type Viewport } from '@repair-record/core';

const REACH = 22;
/** In screen points. A smaller box is a slip. */
const SMALLEST = 24;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

/** A drag along one axis of the picture, in fractions of it. */
function along(low: number, high: number, fromAt: number, toAt: number, length: number) {
  const [from, to, reach, smallest] = [fromAt, toAt, REACH, SMALLEST].map((at) => at / length);
  const shift = to - from;
  const [toLow, toHigh] = [Math.abs(from - low), Math.abs(from - high)];
  const onEdge =
    Math.min(toLow, toHigh) <= Math.min(reach, (high - low) / 3) || from < low || from > high;
  const slide = clamp(shift, -low, 1 - high);
  const drawn = [Math.min(from, to), Math.max(from, to)].map((at) => clamp(at, 0, 1));
  const resized =
    toLow < toHigh
      ? [Math.max(0, Math.min(low + shift, high - smallest)), high]
      : [low, Math.min(1, Math.max(high + shift, low + smallest))];
  return {
    near: from >= low - reach && from <= high + reach,
    onEdge,
    resized: onEdge ? resized : [low, high],
    moved: [low + slide, Math.min(1, high + slide)],
    drawn,
    slip: drawn[1] - drawn[0] < smallest,
  };
}

/**
 * What a drag makes of a crop: it takes an edge or a corner, moves the box, or draws a new one.
 * Places are in screen points from the picture's top left.
 */
export function dragCrop(crop: Crop, from: ScreenPoint, to: ScreenPoint, picture: Viewport): Crop {
  const [left, top, right, bottom] = crop;
  const x = along(left, right, from.x, to.x, picture.width);
  const y = along(top, bottom, from.y, to.y, picture.height);
  const box = (how: 'resized' | 'moved' | 'drawn'): Crop => [
    x[how][0],
    y[how][0],
    x[how][1],
    y[how][1],
  ];

  if (x.near && y.near) {
    if (x.onEdge || y.onEdge) return box('resized');
    if (!isWhole(crop)) return box('moved');
  }
  return x.slip || y.slip ? crop : box('drawn');
}
