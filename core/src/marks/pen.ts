import type { MarkSymbol } from '../model/entities';
import type { ScreenPoint } from '../model/points';
import { haloColour, hatchOf, labelColour, type Hatch, type MarkLook } from './inks';
import type { MarkMetrics } from './metrics';
import { outlinedSymbol, solidSymbol } from './symbols';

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
    symbolHalo: solidSymbol(symbol, symbolSize, haloWidth),
    symbolInk:
      shape === 'point'
        ? solidSymbol(symbol, symbolSize)
        : outlinedSymbol(symbol, symbolSize, outlineWidth),
    // Level with an area's symbol, where it is likeliest to stay inside the area.
    labelOffset:
      shape === 'area'
        ? { x: symbolSize * 0.78, y: -labelHeight / 2 }
        : { x: symbolSize * SHOULDERS[symbol], y: -symbolSize * 0.95 },
  };
}

export const labelOf = ({ shape, keyLetter }: Pen, { count }: { count: number }): string =>
  shape === 'point' && count > 1 ? `${keyLetter}×${count}` : keyLetter;
