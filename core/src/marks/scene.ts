import type { Plot, Shape } from '../model/entities';
import type { Placement } from '../model/points';
import { screenBounds, type Bounds } from './anchors';
import type { Hatch, MarkLook, ScenePath } from './inks';
import type { MarkMetrics } from './metrics';
import { drawPlots, penFor, type Drawn, type Pen } from './pen';

export type SceneType = MarkLook & { readonly id: string };
export type ScenePlot = Pick<Plot, 'id' | 'repairTypeId' | 'points' | 'count'>;
export type KeyLetters = ReadonlyMap<string, string>;

export interface Viewport {
  readonly width: number;
  readonly height: number;
}

export interface SceneInput {
  readonly types: readonly SceneType[];
  readonly plots: readonly ScenePlot[];
  readonly placement: Placement;
  readonly viewport: Viewport;
  readonly metrics: MarkMetrics;
  readonly keyLetters?: KeyLetters;
  readonly hiddenTypeIds?: readonly string[];
  readonly focusTypeId?: string | null;
  readonly exceptPlotId?: string | null;
}

/** Paths in output pixels, in painting order. `faded` goes first, at `FADED_OPACITY`. */
export interface Scene {
  readonly hatches: readonly Hatch[];
  readonly faded: readonly ScenePath[];
  readonly paths: readonly ScenePath[];
}

export const FADED_OPACITY = 0.18;

const TILE_SIZE = 300;
/** How far a symbol and its longest label reach from a plot, in symbols. */
const MARK_REACH = 6;

const PAINTING_ORDER: readonly (readonly [Shape, keyof Drawn])[] = [
  ['area', 'outlines'],
  ['area', 'symbols'],
  ['line', 'outlines'],
  ['line', 'symbols'],
  ['point', 'symbols'],
  ['area', 'labels'],
  ['line', 'labels'],
  ['point', 'labels'],
];

interface Tile {
  readonly plots: readonly ScenePlot[];
  readonly drawn: Drawn;
}

interface TypeLayer {
  readonly pen: Pen;
  readonly tiles: ReadonlyMap<number, Tile>;
}

/** Each type's plots in view, by the tile that holds their middle. */
function sortIntoTiles(input: SceneInput, view: Bounds): Map<string, Map<number, ScenePlot[]>> {
  const { types, plots, placement, viewport, hiddenTypeIds, exceptPlotId } = input;
  const shown = types.filter(({ id }) => !hiddenTypeIds?.includes(id));
  const byType = new Map(shown.map(({ id }) => [id, new Map<number, ScenePlot[]>()]));
  const columns = Math.ceil(viewport.width / TILE_SIZE);
  const rows = Math.ceil(viewport.height / TILE_SIZE);
  const cell = (at: number, count: number) =>
    Math.max(0, Math.min(count - 1, Math.floor(at / TILE_SIZE)));
  for (const plot of plots) {
    const { left, top, right, bottom } = screenBounds(plot.points, placement);
    if (right < view.left || left > view.right || bottom < view.top || top > view.bottom) continue;
    const tiles = byType.get(plot.repairTypeId);
    if (!tiles || plot.id === exceptPlotId) continue;
    const index = cell((top + bottom) / 2, rows) * columns + cell((left + right) / 2, columns);
    const tile = tiles.get(index);
    if (tile) tile.push(plot);
    else tiles.set(index, [plot]);
  }
  return byType;
}

function inPaintingOrder(layers: readonly TypeLayer[]): ScenePath[] {
  const paths: ScenePath[] = [];
  for (const [shape, part] of PAINTING_ORDER) {
    for (const { pen, tiles } of layers) {
      if (pen.shape !== shape) continue;
      const pairs = [...tiles.values()].map((tile) => tile.drawn[part]);
      // All of a type's halos go under all of its ink, so no seam shows between tiles.
      for (const [halo] of pairs) if (halo) paths.push(halo);
      for (const [, ink] of pairs) if (ink) paths.push(ink);
    }
  }
  return paths;
}

const sameItems = <T>(a: readonly T[], b: readonly T[]): boolean =>
  a.length === b.length && a.every((item, index) => item === b[index]);

const framing = ({ placement, viewport, metrics }: SceneInput) => [
  placement.left,
  placement.top,
  placement.width,
  placement.height,
  viewport.width,
  viewport.height,
  metrics,
];

const drawsAs = (pen: Pen, { shape, colour, symbol }: MarkLook, keyLetter: string): boolean =>
  sameItems([pen.shape, pen.colour, pen.symbol, pen.keyLetter], [shape, colour, symbol, keyLetter]);

/**
 * Gives a function from plots to a scene that remembers its last answer. Paths of tiles that
 * have not changed keep their identity, so a tap repaints one tile.
 */
export function createSceneBuilder(): (input: SceneInput) => Scene {
  let lastFraming: unknown[] = [];
  let lastLayers = new Map<string, TypeLayer>();

  return (input) => {
    const { types, placement, viewport, metrics, keyLetters, focusTypeId } = input;
    const sameFraming = sameItems(lastFraming, framing(input));
    const reach = metrics.symbolSize * MARK_REACH;
    const view = {
      left: -reach,
      top: -reach,
      right: viewport.width + reach,
      bottom: viewport.height + reach,
    };
    const sorted = sortIntoTiles(input, view);

    const layers = new Map<string, TypeLayer>();
    for (const type of types) {
      const plotsByTile = sorted.get(type.id);
      if (!plotsByTile?.size) continue;
      const keyLetter = keyLetters?.get(type.id) ?? '';
      const last = lastLayers.get(type.id);
      const samePen = last?.pen.metrics === metrics && drawsAs(last.pen, type, keyLetter);
      const pen = samePen ? last.pen : penFor(type, keyLetter, metrics);
      const tiles = new Map<number, Tile>();
      for (const [index, plots] of [...plotsByTile].sort(([a], [b]) => a - b)) {
        const kept = samePen && sameFraming ? last.tiles.get(index) : undefined;
        tiles.set(
          index,
          kept && sameItems(kept.plots, plots)
            ? kept
            : { plots, drawn: drawPlots(`${type.id}-${index}`, pen, plots, placement, view) },
        );
      }
      layers.set(type.id, { pen, tiles });
    }
    lastFraming = framing(input);
    lastLayers = layers;

    const all = [...layers.values()];
    const focused = focusTypeId ? all.filter((layer) => layer === layers.get(focusTypeId)) : all;
    const hatches = all.flatMap(({ pen }) => pen.hatch ?? []);
    return {
      hatches: [...new Map(hatches.map((hatch) => [hatch.key, hatch])).values()],
      faded: inPaintingOrder(all.filter((layer) => !focused.includes(layer))),
      paths: inPaintingOrder(focused),
    };
  };
}

export const buildScene = (input: SceneInput): Scene => createSceneBuilder()(input);
