import { signedArea } from '../geometry/measure';
import type { Placement } from '../model/points';
import { anchorsOf, extentOf, screenBounds, type Bounds } from './anchors';
import { LIGHT_INK, type ScenePath } from './inks';
import { labelPath, labelPlate } from './lettering';
import { outlinePath } from './outline';
import { moveTo } from './pathText';
import { labelOf, type Pen } from './pen';
import { reachOf, type Framing, type ScenePlot, type Tile } from './tiles';

/** The halo, and the ink that goes over it. Empty where there is nothing to draw. */
type Haloed = readonly [halo: ScenePath, ink: ScenePath] | readonly [];

export type TilePaths = Readonly<Record<'outlines' | 'symbols' | 'labels', Haloed>>;

function plotOutline(pen: Pen, { points }: ScenePlot, placement: Placement, view: Bounds): string {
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

const haloed = (key: string, halo: Omit<ScenePath, 'key'>, ink: Omit<ScenePath, 'key'>): Haloed =>
  ink.d
    ? [
        { key: `${key}-halo`, ...halo },
        { key, ...ink },
      ]
    : [];

/** Draws a tile's plots as a handful of merged paths. */
export function drawTile(typeId: string, pen: Pen, tile: Tile, framing: Framing): TilePaths {
  const { shape, colour, haloColour, strokeWidth, labelOffset } = pen;
  const { placement, metrics } = framing;
  const { labelHeight, haloWidth } = metrics;
  const view = reachOf(framing);
  let outlines = '';
  let symbolHalos = '';
  let symbols = '';
  let plates = '';
  let labels = '';
  for (const plot of tile.outlined) outlines += plotOutline(pen, plot, placement, view);
  for (const plot of tile.marked) {
    const label = labelOf(pen, plot);
    for (const { x, y } of anchorsOf(shape, plot.points, placement, metrics)) {
      if (x < view.left || x > view.right || y < view.top || y > view.bottom) continue;
      const centre = moveTo(x, y);
      symbolHalos += centre + pen.symbolHalo;
      symbols += centre + pen.symbolInk;
      if (!label) continue;
      plates += labelPlate(label, x + labelOffset.x, y + labelOffset.y, labelHeight);
      labels += labelPath(label, x + labelOffset.x, y + labelOffset.y, labelHeight);
    }
  }

  const key = `${typeId}-${tile.index}`;
  return {
    outlines: haloed(
      `${key}-outline`,
      {
        d: outlines,
        hatch: pen.hatch?.key,
        stroke: haloColour,
        strokeWidth: strokeWidth + 2 * haloWidth,
      },
      { d: outlines, stroke: colour, strokeWidth },
    ),
    symbols: haloed(
      `${key}-symbol`,
      { d: symbolHalos, fill: haloColour },
      { d: symbols, fill: colour },
    ),
    labels: haloed(
      `${key}-label`,
      { d: plates, fill: LIGHT_INK },
      { d: labels, stroke: pen.labelColour, strokeWidth: labelHeight / 5.5 },
    ),
  };
}
