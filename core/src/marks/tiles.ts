import type { Plot } from '../model/entities';
import type { Placement } from '../model/points';
import { screenBounds, type Bounds } from './anchors';
import type { MarkMetrics } from './metrics';

export type ScenePlot = Pick<Plot, 'id' | 'repairTypeId' | 'points' | 'count'>;

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

export interface Framing {
  readonly placement: Placement;
  readonly viewport: Viewport;
  readonly metrics: MarkMetrics;
}

/** The plots of one type whose middles lie in one square of the viewport. */
export interface Tile {
  readonly index: number;
  /** Those whose line or outline is painted. */
  outlined: readonly ScenePlot[];
  /** Those whose symbols are painted. */
  marked: readonly ScenePlot[];
}

const TILE_SIZE = 300;
/** How far a symbol and its longest label reach from a plot, in symbols. */
const MARK_REACH = 5;

/** The viewport, with the margin from which a mark can still reach into it. */
export function reachOf({ viewport, metrics }: Framing): Bounds {
  const reach = metrics.symbolSize * MARK_REACH;
  // Labels run to the right, so only the left side needs room for them.
  const near = metrics.symbolSize * 2;
  return { left: -reach, top: -near, right: viewport.width + near, bottom: viewport.height + near };
}

/** The tiles of each of these types. Plots out of view are left out. */
export function sortIntoTiles(
  typeIds: readonly string[],
  plots: readonly ScenePlot[],
  framing: Framing,
): Tile[][] {
  const { placement, viewport } = framing;
  const view = reachOf(framing);
  const columns = Math.max(1, Math.ceil(viewport.width / TILE_SIZE));
  const rows = Math.max(1, Math.ceil(viewport.height / TILE_SIZE));
  const cell = (at: number, count: number) =>
    Math.max(0, Math.min(count - 1, Math.floor(at / TILE_SIZE)));
  const grids = typeIds.map(() => Array.from({ length: columns * rows }, (): ScenePlot[] => []));
  const gridOf = new Map(typeIds.map((id, index) => [id, grids[index]]));
  for (let i = 0; i < plots.length; i++) {
    const plot = plots[i];
    const { left, top, right, bottom } = screenBounds(plot.points, placement);
    if (right < view.left || left > view.right || bottom < view.top || top > view.bottom) continue;
    const index = cell((top + bottom) / 2, rows) * columns + cell((left + right) / 2, columns);
    gridOf.get(plot.repairTypeId)?.[index].push(plot);
  }
  return grids.map((grid) =>
    grid.flatMap((held, index) => (held.length ? { index, outlined: held, marked: held } : [])),
  );
}
