import { signedArea } from '../geometry/measure';
import type { Plot } from '../model/entities';
import type { Placement } from '../model/points';
import { anchorsOf, extentOf, screenBounds, type Bounds } from './anchors';
import {
  DARK_INK,
  LIGHT_INK,
  haloColour,
  hatchOf,
  type Hatch,
  type MarkLook,
  type ScenePath,
} from './inks';
import { labelPath } from './lettering';
import type { MarkMetrics } from './metrics';
import { outlinePath } from './outline';
import { moveTo } from './pathText';
import { outlinedSymbol, solidSymbol } from './symbols';

export type MarkPlot = Pick<Plot, 'points' | 'count'>;

/** How one type is drawn at one size. */
export interface Pen extends MarkLook {
  readonly keyLetter: string;
  readonly metrics: MarkMetrics;
  readonly halo: string;
  readonly hatch: Hatch | null;
  readonly symbolHalo: string;
  readonly symbolInk: string;
}

export function penFor(look: MarkLook, keyLetter: string, metrics: MarkMetrics): Pen {
  const { shape, colour, symbol } = look;
  const { symbolSize, haloWidth, outlineWidth } = metrics;
  return {
    shape,
    colour,
    symbol,
    keyLetter,
    metrics,
    halo: haloColour(colour),
    hatch: shape === 'area' ? hatchOf(look, metrics) : null,
    symbolHalo: solidSymbol(symbol, symbolSize, haloWidth),
    symbolInk:
      shape === 'point'
        ? solidSymbol(symbol, symbolSize)
        : outlinedSymbol(symbol, symbolSize, outlineWidth),
  };
}

/** The halo, and the ink that goes over it. Empty where there is nothing to draw. */
export type HaloedPaths = readonly [halo: ScenePath, ink: ScenePath] | readonly [];

export interface Drawn {
  readonly outlines: HaloedPaths;
  readonly symbols: HaloedPaths;
  readonly labels: HaloedPaths;
}

function plotOutline(pen: Pen, { points }: MarkPlot, placement: Placement, view: Bounds): string {
  switch (pen.shape) {
    case 'point':
      return '';
    case 'line':
      return outlinePath(points, placement, view, false);
    case 'area':
      // An area this small lies wholly under its own symbol.
      if (extentOf(screenBounds(points, placement)) < pen.metrics.symbolSize / 2) return '';
      // Merged rings that wound opposite ways would cancel where they overlap.
      return outlinePath(points, placement, view, signedArea(points) < 0) + 'z';
  }
}

/** Draws plots of one type as a handful of merged paths. */
export function drawPlots(
  key: string,
  pen: Pen,
  plots: readonly MarkPlot[],
  placement: Placement,
  view: Bounds,
): Drawn {
  const { shape, colour, halo, keyLetter, metrics } = pen;
  const { symbolSize, labelHeight, haloWidth } = metrics;
  let outlines = '';
  let symbolHalos = '';
  let symbols = '';
  let labels = '';
  for (const plot of plots) {
    outlines += plotOutline(pen, plot, placement, view);
    const label = shape === 'point' && plot.count > 1 ? `${keyLetter}×${plot.count}` : keyLetter;
    for (const { x, y } of anchorsOf(shape, plot.points, placement, metrics)) {
      if (x < view.left || x > view.right || y < view.top || y > view.bottom) continue;
      const centre = moveTo(x, y);
      symbolHalos += centre + pen.symbolHalo;
      symbols += centre + pen.symbolInk;
      if (label) labels += labelPath(label, x + symbolSize * 0.76, y - symbolSize, labelHeight);
    }
  }

  const haloed = (part: string, d: string, under: Partial<ScenePath>, over: Partial<ScenePath>) =>
    d
      ? ([
          { key: `${key}-${part}-halo`, d, ...under },
          { key: `${key}-${part}`, d, ...over },
        ] as const)
      : ([] as const);
  const stroked = (stroke: string, strokeWidth: number) => ({ stroke, strokeWidth });
  const width = shape === 'line' ? metrics.strokeWidth : metrics.outlineWidth;
  const labelStroke = labelHeight / 5.5;
  return {
    outlines: haloed(
      'outline',
      outlines,
      { ...stroked(halo, width + 2 * haloWidth), hatch: pen.hatch?.key },
      stroked(colour, width),
    ),
    symbols: haloed('symbol', symbols, { d: symbolHalos, fill: halo }, { fill: colour }),
    labels: haloed(
      'label',
      labels,
      stroked(LIGHT_INK, labelStroke + 2.4 * haloWidth),
      stroked(DARK_INK, labelStroke),
    ),
  };
}
