import { formatHex, interpolate, wcagContrast } from 'culori';
import type { MarkSymbol, RepairType } from '../model/entities';
import type { MarkMetrics } from './metrics';
import { numbers } from './pathText';
import { symbolPath } from './symbols';

export type MarkLook = Pick<RepairType, 'shape' | 'colour' | 'symbol'>;

/** Round corners would cost a crowd a sixth more to paint. */
export const STROKE_STYLE = { cap: 'round', join: 'miter', mitreLimit: 2 } as const;

/** Strokes are in `STROKE_STYLE`, and fills use the non-zero rule. */
export interface ScenePath {
  readonly key: string;
  readonly d: string;
  readonly fill?: string;
  /** Filled with the scene's hatch of this key. */
  readonly hatch?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
  readonly opacity?: number;
}

/** A square that repeats. */
export interface Hatch {
  readonly key: string;
  readonly size: number;
  readonly paths: readonly ScenePath[];
}

export const LIGHT_INK = '#FFFFFF';
const DARK_INK = '#1A1A1A';

export const isPale = (colour: string): boolean => wcagContrast(colour, LIGHT_INK) < 2.4;

export const haloColour = (colour: string): string => (isPale(colour) ? DARK_INK : LIGHT_INK);

const mix = (from: string, to: string, share: number): string =>
  formatHex(interpolate([from, to])(share));

/** A deep shade of the mark's colour, so that in a crowd a label is seen to belong to it. */
export const labelColour = (colour: string): string =>
  isPale(colour) ? DARK_INK : mix(colour, DARK_INK, 0.45);

function hatchFigure(symbol: MarkSymbol, size: number, ink: string, width: number) {
  const line = (...ends: number[]) => `M${numbers(...ends.map((end) => end * size))}`;
  // Diagonals overshoot, so that they meet their neighbours' across the square's corners.
  const rising = line(-0.5, 1, 1, -0.5) + line(0, 1.5, 1.5, 0);
  const falling = line(-0.5, 0, 1, 1.5) + line(0, -0.5, 1.5, 1);
  const strokes = (d: string) => ({ d, stroke: ink, strokeWidth: width });
  switch (symbol) {
    case 'circle':
      return { d: line(0.5, 0.5) + symbolPath({ symbol: 'circle', size: width * 2.8 }), fill: ink };
    case 'triangle':
      return strokes(rising);
    case 'square':
      return strokes(line(0.5, -1, 0.5, 2) + line(-1, 0.5, 2, 0.5));
    case 'cross':
      return strokes(rising + falling);
    case 'diamond':
      return strokes(falling);
  }
}

/** The tint is a milky wash, so that the hatch also shows on a dark photo. */
export function hatchOf({ colour, symbol }: MarkLook, metrics: MarkMetrics): Hatch {
  const size = metrics.hatchSpacing;
  const pale = isPale(colour);
  const ink = pale ? mix(colour, DARK_INK, 0.65) : colour;
  const tint = mix(LIGHT_INK, colour, pale ? 0.6 : 0.2);
  return {
    key: `${symbol}-${colour.slice(1)}`,
    size,
    paths: [
      { key: 'tint', d: `M0 0H${size}V${size}H0z`, fill: tint, opacity: 0.5 },
      { key: 'figure', ...hatchFigure(symbol, size, ink, metrics.symbolSize / 16), opacity: 0.75 },
    ],
  };
}
