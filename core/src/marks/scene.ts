import type { Shape } from '../model/entities';
import { sameItems } from '../model/sameItems';
import { skipBuried } from './crowd';
import { drawTile, type TilePaths } from './drawTile';
import type { Hatch, MarkLook, ScenePath } from './inks';
import { penFor, type Pen } from './pen';
import { sortIntoTiles, type Framing, type ScenePlot, type Tile } from './tiles';

export type SceneType = MarkLook & { readonly id: string };
export type KeyLetters = ReadonlyMap<string, string>;

export interface SceneInput extends Framing {
  readonly types: readonly SceneType[];
  readonly plots: readonly ScenePlot[];
  readonly keyLetters?: KeyLetters;
  readonly hiddenTypeIds?: readonly string[];
  readonly focusTypeId?: string | null;
}

/** Paths in output pixels, in painting order. `faded` goes first, at `FADED_OPACITY`. */
export interface Scene {
  readonly hatches: readonly Hatch[];
  readonly faded: readonly ScenePath[];
  readonly paths: readonly ScenePath[];
}

export const FADED_OPACITY = 0.18;

const BOTTOM_TO_TOP: readonly Shape[] = ['area', 'line', 'point'];
const PARTS: readonly (keyof TilePaths)[] = ['outlines', 'symbols', 'labels'];

interface Layer {
  readonly typeId: string;
  readonly pen: Pen;
  readonly tiles: readonly (Tile & { readonly paths: TilePaths })[];
}

function inPaintingOrder(layers: readonly Layer[]): ScenePath[] {
  const paths: ScenePath[] = [];
  for (const shape of BOTTOM_TO_TOP) {
    const ofShape = layers.filter(({ pen }) => pen.shape === shape);
    for (const part of PARTS) {
      for (const { tiles } of ofShape) {
        // All of a type's halos go under all of its ink, so no seam shows between tiles.
        const pairs = tiles.map((tile) => tile.paths[part]);
        for (const [halo] of pairs) if (halo) paths.push(halo);
        for (const [, ink] of pairs) if (ink) paths.push(ink);
      }
    }
  }
  return paths;
}

export const framingKey = ({ placement: p, viewport, metrics }: Framing): string =>
  [p.left, p.top, p.width, p.height, viewport.width, viewport.height, metrics.symbolSize].join();

/**
 * Gives a function from plots to a scene that remembers its last answer. Whatever has not
 * changed keeps its identity, so an edit repaints only the tiles that it touches.
 */
export function createSceneBuilder(): (input: SceneInput) => Scene {
  const pens = new Map<string, Pen>();
  let last = {
    framing: '',
    settings: [] as unknown[],
    plots: [] as readonly ScenePlot[],
    layers: [] as Layer[],
    scene: { hatches: [], faded: [], paths: [] } as Scene,
  };

  function penOf(type: SceneType, { keyLetters, metrics }: SceneInput): Pen {
    const keyLetter = keyLetters?.get(type.id) ?? '';
    const key = [type.shape, type.colour, type.symbol, keyLetter, metrics.symbolSize].join();
    const pen = pens.get(key) ?? penFor(type, keyLetter, metrics);
    pens.set(key, pen);
    return pen;
  }

  return (input) => {
    const { plots, hiddenTypeIds, focusTypeId } = input;
    const types = input.types.filter(({ id }) => !hiddenTypeIds?.includes(id));
    const typeIds = types.map(({ id }) => id);
    const typePens = types.map((type) => penOf(type, input));
    const framing = framingKey(input);
    const settings = [framing, focusTypeId, ...typeIds, ...typePens];
    if (sameItems(settings, last.settings) && sameItems(plots, last.plots)) return last.scene;

    const sorted = sortIntoTiles(typeIds, plots, input)
      .map((tiles, index) => ({ typeId: typeIds[index], pen: typePens[index], tiles }))
      .filter(({ tiles }) => tiles.length > 0);
    const reusable = framing === last.framing ? last.layers : [];

    const drawGroup = (group: typeof sorted): Layer[] => {
      skipBuried(group, input);
      return group.map(({ typeId, pen, tiles }) => {
        const before = reusable.find((layer) => layer.typeId === typeId && layer.pen === pen);
        const drawn = tiles.map((tile) => {
          const kept = before?.tiles.find(({ index }) => index === tile.index);
          return kept &&
            sameItems(kept.outlined, tile.outlined) &&
            sameItems(kept.marked, tile.marked)
            ? kept
            : { ...tile, paths: drawTile(typeId, pen, tile, input) };
        });
        return { typeId, pen, tiles: drawn };
      });
    };
    const isFaded = ({ typeId }: { typeId: string }) => !!focusTypeId && typeId !== focusTypeId;
    const faded = drawGroup(sorted.filter(isFaded));
    const forward = drawGroup(sorted.filter((layer) => !isFaded(layer)));

    const hatches = sorted.flatMap(({ pen }) => pen.hatch ?? []);
    const scene = {
      hatches: [...new Map(hatches.map((hatch) => [hatch.key, hatch])).values()],
      faded: inPaintingOrder(faded),
      paths: inPaintingOrder(forward),
    };
    last = { framing, settings, plots, layers: [...faded, ...forward], scene };
    return scene;
  };
}

export const buildScene = (input: SceneInput): Scene => createSceneBuilder()(input);
