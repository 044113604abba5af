import { holdsPoint } from '../marks/bounds';
import { apart, boundsAround, middleX, middleY, type Spot } from './spots';

/** With so many plots within either reach, leaders can no longer be followed. */
const TANGLES = [
  { count: 11, reachMm: 13 },
  { count: 27, reachMm: 28 },
];
const LINK_MM = 12;

/**
 * The clusters that are too tangled to read at this scale. Each takes every plot within its
 * bounds, so that a frame around it says truly which plots it holds.
 */
export function knotsAmong(spots: readonly Spot[], mmPerPixel: number): Spot[][] {
  const isTangled = (spot: Spot) =>
    TANGLES.some(({ count, reachMm }) => {
      let near = 0;
      return spots.some((other) => apart(spot, other) * mmPerPixel <= reachMm && ++near >= count);
    });
  const tangled = new Set(spots.filter(isTangled));
  const free = new Set(spots);
  const knots: Spot[][] = [];
  for (const seed of tangled) {
    if (!free.delete(seed)) continue;
    const knot = [seed];
    const take = (belongs: (spot: Spot) => boolean) => {
      for (const spot of free) if (belongs(spot) && free.delete(spot)) knot.push(spot);
    };
    for (let i = 0; i < knot.length; i++) {
      if (tangled.has(knot[i])) take((spot) => apart(knot[i], spot) * mmPerPixel <= LINK_MM);
    }
    const bounds = boundsAround(knot);
    take((spot) => holdsPoint(bounds, { x: middleX(spot), y: middleY(spot) }));
    knots.push(knot);
  }
  return knots;
}
