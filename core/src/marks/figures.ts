import type { Drawing, Plot, RepairType } from '../model/entities';
import type { Placement } from '../model/points';
import { extentOf, meet, screenBounds, type Bounds } from './bounds';
import type { MarkLook } from './inks';
import type { MarkMetrics } from './metrics';
import { penFor, type Pen } from './pen';

export type SceneType = MarkLook & Pick<RepairType, 'id' | 'unit'>;
export type ScenePlot = Pick<Plot, 'id' | 'repairTypeId' | 'points' | 'count'> &
  Partial<Pick<Plot, 'measured'>>;
export type KeyLetters = ReadonlyMap<string, string>;

export interface Framing {
  readonly placement: Placement;
  readonly metrics: MarkMetrics;
}

export interface FiguresInput extends Framing {
  readonly types: readonly SceneType[];
  readonly plots: readonly ScenePlot[];
}

export interface MarksInput extends FiguresInput {
  readonly drawing: Pick<Drawing, 'widthPx' | 'heightPx' | 'metresPerPixel'>;
  readonly keyLetters?: KeyLetters;
  /** True unless switched off. */
  readonly quantitiesShown?: boolean;
}

/** A plot as it lies in the output. */
export interface Figure {
  readonly plot: ScenePlot;
  readonly type: SceneType;
  readonly pen: Pen;
  readonly bounds: Bounds;
  /** A line long enough to carry symbols, or an area that other plots' tags may stand in. */
  readonly isLarge: boolean;
  /** Tells it from the other figures of one picture. */
  readonly serial: number;
}

/** In symbol sizes, and their squares. */
const LONG_LINE = 10;
const LARGE_AREA = 70;

/** The plots of these types that reach into `view`. */
export function figuresIn(view: Bounds, input: FiguresInput, firstSerial = 0): Figure[] {
  const { plots, placement, metrics } = input;
  const { symbolSize } = metrics;
  const kinds = new Map(input.types.map((type) => [type.id, { type, pen: penFor(type, metrics) }]));
  const figures: Figure[] = [];
  for (let i = 0; i < plots.length; i++) {
    const plot = plots[i];
    const bounds = screenBounds(plot.points, placement);
    const kind = meet(bounds, view) && kinds.get(plot.repairTypeId);
    if (!kind) continue;
    const { type, pen } = kind;
    const isLarge =
      type.shape === 'area'
        ? (bounds.right - bounds.left) * (bounds.bottom - bounds.top) >
          LARGE_AREA * symbolSize * symbolSize
        : extentOf(bounds) > LONG_LINE * symbolSize;
    figures.push({ plot, type, pen, bounds, isLarge, serial: firstSerial + figures.length });
  }
  return figures;
}
