import type { MarkSymbol } from '../model/entities';
import type { ScreenPoint } from '../model/points';
import { haloColour, hatchOf, isPale, labelColour, type Hatch, type MarkLook } from './inks';
import type { MarkMetrics } from './metrics';
import { symbolPath } from './symbols';

/** How one type is drawn at one size. */
export interface Pen extends MarkLook {
  readonly keyLetter: string;
  readonly metrics: MarkMetrics;
  readonly haloColour: string;
  readonly labelColour: string;
  readonly strokeWidth: number;
  readonly hatch: Hatch | null;
  readonly symbolHalo: string;
  readonly symbolInk: string;
  /** From the symbol's centre to its label's top left corner. */
  readonly labelOffset: ScreenPoint;
}

/** How far to the right each symbol's shoulder reaches, in symbols. */
const SHOULDERS: Record<MarkSymbol, number> = {
  circle: 0.66,
  triangle: 0.56,
  square: 0.76,
  cross: 0.8,
  diamond: 0.6,
};

/**
 * Solid for a point and outlined otherwise. In black and white a pale colour on its dark halo would
 * read the other way round, so a pale point gets a dot, and a pale outline a pale core.
 */
function symbolInk({ shape, colour, symbol }: MarkLook, metrics: MarkMetrics): string {
  const { symbolSize: size, outlineWidth } = metrics;
  const solid = { symbol, size };
  const hole = { ...solid, margin: -outlineWidth, isHole: true };
  if (!isPale(colour)) return shape === 'point' ? symbolPath(solid) : symbolPath(solid, hole);
  return shape === 'point'
    ? symbolPath(solid, { symbol: 'circle', size: size * 0.3, isHole: true })
    : symbolPath(solid, hole, { symbol, size: size * 0.48 });
}

export function penFor(look: MarkLook, keyLetter: string, metrics: MarkMetrics): Pen {
  const { shape, colour, symbol } = look;
  const { symbolSize, haloWidth, outlineWidth, labelHeight } = metrics;
  return {
    shape,
    colour,
    symbol,
    keyLetter,
    metrics,
    haloColour: haloColour(colour),
    labelColour: labelColour(colour),
    strokeWidth: shape === 'line' ? metrics.strokeWidth : outlineWidth,
    hatch: shape === 'area' ? hatchOf(look, metrics) : null,
    symbolHalo: symbolPath({ symbol, size: symbolSize, margin: haloWidth }),
    symbolInk: symbolInk(look, metrics),
    // Level with an area's symbol, where it is likeliest to stay inside the area.
    labelOffset:
      shape === 'area'
        ? { x: symbolSize * 0.78, y: -labelHeight / 2 }
        : { x: symbolSize * SHOULDERS[symbol], y: -symbolSize * 0.95 },
  };
}

export const labelOf = ({ shape, keyLetter }: Pen, { count }: { count: number }): string =>
  shape === 'point' && count > 1 ? `${keyLetter}×${count}` : keyLetter;
