import type { Placement, ScreenPoint, SheetPoint } from '../model/points';
import { anchorsOf, extentOf, screenBounds } from './anchors';
import { Cover, type Footprint } from './cover';
import { labelWidth } from './lettering';
import { labelOf, type Pen } from './pen';
import { symbolRegion } from './symbols';
import type { Framing, ScenePlot, Tile } from './tiles';

export interface TypeTiles {
  readonly pen: Pen;
  readonly tiles: readonly Tile[];
}

/** Outlines that span more symbols than this are always painted, and so is their hatch. */
const LARGE_PLOT = 6;

function skipBuriedSymbols({ pen, tiles }: TypeTiles, cover: Cover, framing: Framing) {
  const { shape, symbol, keyLetter, labelOffset } = pen;
  const { placement, metrics } = framing;
  const { symbolSize, symbolRadius, haloWidth, labelHeight } = metrics;
  const onSymbol = symbolRegion(symbol, symbolSize);
  const onLetter = (x: number, y: number) =>
    x >= 0 && x <= labelWidth(keyLetter, labelHeight) && y >= 0 && y <= labelHeight;
  const ink = cover.footprint(
    (x, y) => onSymbol(x, y) || onLetter(x - labelOffset.x, y - labelOffset.y),
  );
  const halo = cover.footprint(symbolRegion(symbol, symbolSize, haloWidth));
  const painted: ScreenPoint[] = [];
  const shows = (plot: ScenePlot) => {
    // Finding an area's centre is dear, so first see whether anything near it is open.
    if (shape === 'area') {
      const reach = keyLetter ? 2 * symbolRadius : symbolRadius;
      if (!cover.meetsBox(screenBounds(plot.points, placement), reach)) return false;
    }
    // A point's label lies above every other mark.
    let seen = shape === 'point' && labelOf(pen, plot) !== '';
    const anchors = anchorsOf(shape, plot.points, placement, metrics);
    for (let i = 0; i < anchors.length; i++) {
      if (!cover.meets(anchors[i].x, anchors[i].y, ink)) continue;
      painted.push(anchors[i]);
      seen = true;
    }
    return seen;
  };
  for (const tile of tiles) tile.marked = tile.marked.filter(shows);
  // Only now, since a type's halos all lie under its own ink.
  painted.forEach(({ x, y }) => cover.meets(x, y, halo, true));
}

/** `Cover.meets`, with the figure drawn along a path. */
function meetsAlong(
  cover: Cover,
  points: readonly SheetPoint[],
  isRing: boolean,
  { left, top, width, height }: Placement,
  nib: Footprint,
  close: boolean,
): boolean {
  for (let i = isRing ? 0 : 1; i < points.length; i++) {
    const from = points[(i || points.length) - 1];
    const x = left + from.x * width;
    const y = top + from.y * height;
    const dx = (points[i].x - from.x) * width;
    const dy = (points[i].y - from.y) * height;
    const steps = Math.ceil(Math.max(Math.abs(dx), Math.abs(dy)) / cover.cellSize) || 1;
    for (let step = 0; step <= steps; step++) {
      const met = cover.meets(x + (dx * step) / steps, y + (dy * step) / steps, nib, close);
      if (met && !close) return true;
    }
  }
  return false;
}

function skipBuriedOutlines({ pen, tiles }: TypeTiles, cover: Cover, framing: Framing) {
  const { placement, metrics } = framing;
  const isRing = pen.shape === 'area';
  const disc = (radius: number) => cover.footprint((x, y) => x * x + y * y <= radius * radius);
  const ink = disc(pen.strokeWidth / 2);
  const halo = disc(pen.strokeWidth / 2 + metrics.haloWidth);
  const painted: ScenePlot[] = [];
  const shows = (plot: ScenePlot) => {
    const bounds = screenBounds(plot.points, placement);
    if (extentOf(bounds) > LARGE_PLOT * metrics.symbolSize) return true;
    if (!cover.meetsBox(bounds, 0)) return false;
    if (!meetsAlong(cover, plot.points, isRing, placement, ink, false)) return false;
    painted.push(plot);
    return true;
  };
  for (const tile of tiles) tile.outlined = tile.outlined.filter(shows);
  if (isRing) return;
  for (const { points } of painted) meetsAlong(cover, points, isRing, placement, halo, true);
}

/**
 * In a crowd most of the painting is wasted on what other marks then cover. This takes out of
 * the tiles each symbol and outline of which no ink would show. `layers` are in painting order.
 */
export function skipBuried(layers: readonly TypeTiles[], framing: Framing): void {
  const { viewport, metrics } = framing;
  const count = layers.flatMap(({ tiles }) => tiles).reduce((n, tile) => n + tile.marked.length, 0);
  if (count * metrics.symbolSize ** 2 < viewport.width * viewport.height) return;

  const cover = new Cover(framing);
  for (const shape of ['point', 'line', 'area']) {
    const topFirst = layers.filter(({ pen }) => pen.shape === shape).reverse();
    for (const layer of topFirst) skipBuriedSymbols(layer, cover, framing);
    if (shape !== 'point') for (const layer of topFirst) skipBuriedOutlines(layer, cover, framing);
  }
}
