import { encloses } from '../../geometry/measure';
import { toScreen, toSheet, type ScreenPoint } from '../../model/points';
import { placesAlong, symbolPlaces, visualCentre } from '../anchors';
import { between, clipSegment, holdsPoint } from '../bounds';
import type { Figure } from '../figures';
import type { Field } from './field';

const LINE_SHARES = [0.1, 0.3, 0.5, 0.7, 0.9];

const middleFirst = <Item>(items: readonly Item[]): Item[] => {
  const offMiddle = (index: number) => Math.abs(index - (items.length - 1) / 2);
  return [...items.keys()].sort((a, b) => offMiddle(a) - offMiddle(b)).map((index) => items[index]);
};

function usualRoots({ plot: { points }, pen, isLarge }: Figure, { framing }: Field): ScreenPoint[] {
  const { placement } = framing;
  if (pen.shape === 'point') return [toScreen(points[0], placement)];
  if (pen.shape === 'line') {
    const symbols = isLarge ? symbolPlaces(points, framing) : [];
    return middleFirst(symbols.length > 1 ? symbols : placesAlong(LINE_SHARES, points, placement));
  }
  const centre = visualCentre(points, placement);
  const step = Math.ceil(points.length / 6);
  const towardCorners = points
    .filter((_, index) => index % step === 0)
    .map(({ x, y }) => ({ x: centre.x * 0.35 + x * 0.65, y: centre.y * 0.35 + y * 0.65 }))
    .filter((point) => points.length < 4 || encloses(points, point));
  return [centre, ...towardCorners].map((point) => toScreen(point, placement));
}

/** A spot on the part in view of a plot that mostly lies outside. */
function rootInView({ plot: { points }, pen, bounds }: Figure, field: Field): ScreenPoint[] {
  const { bounds: view, framing } = field;
  const middle = {
    x: (Math.max(bounds.left, view.left) + Math.min(bounds.right, view.right)) / 2,
    y: (Math.max(bounds.top, view.top) + Math.min(bounds.bottom, view.bottom)) / 2,
  };
  const isArea = pen.shape === 'area';
  if (isArea && holdsPoint(view, middle) && encloses(points, toSheet(middle, framing.placement)))
    return [middle];
  const path = points.map((point) => toScreen(point, framing.placement));
  for (let i = isArea ? 0 : 1; i < path.length; i++) {
    const part = clipSegment(path[(i || path.length) - 1], path[i], view);
    if (part) return [between(...part, 0.5)];
  }
  return [];
}

/**
 * The spots on a plot that its tag may sit on or point at, best first. One that another plot shares
 * would leave a doubt whose tag it is, so it serves only where there is no other.
 */
export function rootsOf(figure: Figure, field: Field): ScreenPoint[] {
  const inView = usualRoots(figure, field).filter((root) => holdsPoint(field.bounds, root));
  if (inView.length === 0) return rootInView(figure, field);
  const unshared = inView.filter((root) => !field.isShared(root));
  return unshared.length > 0 ? unshared : inView;
}
