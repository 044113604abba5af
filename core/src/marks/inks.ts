import { formatHex, interpolate, wcagContrast } from 'culori';
import type { RepairType } from '../model/entities';

export type MarkLook = Pick<RepairType, 'shape' | 'colour' | 'symbol'>;

/** Round corners would cost a crowd a sixth more to paint. */
export const STROKE_STYLE = { cap: 'round', join: 'miter', mitreLimit: 2 } as const;

/** Filled by the non-zero rule, then stroked in `STROKE_STYLE`. A colour may end in an alpha. */
export interface ScenePath {
  readonly key: string;
  readonly d: string;
  readonly fill?: string;
  readonly stroke?: string;
  readonly strokeWidth?: number;
}

const BOTTOM_TO_TOP = [
  'areaGround',
  'hatch',
  'area',
  'lineHalo',
  'line',
  'leaderHalo',
  'leader',
  'symbolHalo',
  'symbol',
  'pointHalo',
  'point',
  'plate',
  'swatchGround',
  'swatchHalo',
  'swatch',
  'lettering',
] as const;

type Style = Omit<ScenePath, 'key' | 'd'>;

/** One way of painting. All that is drawn under one key merges into one path. */
export interface Ink {
  readonly key: string;
  readonly depth: number;
  readonly style: Style;
}

/** A figure in path commands that follow a move to its centre. */
export interface Stamp {
  readonly ink: Ink;
  readonly d: string;
}

export const inkOf = (layer: (typeof BOTTOM_TO_TOP)[number], owner: string, style: Style): Ink => ({
  key: `${layer}-${owner}`,
  depth: BOTTOM_TO_TOP.indexOf(layer),
  style,
});

export class Painting {
  private readonly drawn = new Map<string, { ink: Ink; d: string }>();

  draw(ink: Ink, d: string): void {
    const path = this.drawn.get(ink.key);
    if (path) path.d += d;
    else if (d) this.drawn.set(ink.key, { ink, d });
  }

  stamp(stamps: readonly Stamp[], move: string): void {
    for (let i = 0; i < stamps.length; i++) this.draw(stamps[i].ink, move + stamps[i].d);
  }

  /** In an order that does not depend on what is in view. */
  paths(): ScenePath[] {
    return [...this.drawn.values()]
      .sort(({ ink: a }, { ink: b }) => a.depth - b.depth || (a.key < b.key ? -1 : 1))
      .map(({ ink: { key, style }, d }) => ({ key, d, ...style }));
  }
}

export const LIGHT_INK = '#FFFFFF';
export const DARK_INK = '#1A1A1A';

export const isPale = (colour: string): boolean => wcagContrast(colour, LIGHT_INK) < 2.4;

export const haloColour = (colour: string): string => (isPale(colour) ? DARK_INK : LIGHT_INK);

export const mix = (from: string, to: string, share: number): string =>
  formatHex(interpolate([from, to])(share));
