import { boundsOf, type Bounds, type Viewport } from './bounds';
import { drawFigures } from './drawFigures';
import { figuresIn, type Figure, type FiguresInput } from './figures';
import { Painting, type ScenePath } from './inks';
import { drawTags } from './tags/drawTags';
import type { Tag } from './tags/tag';

export interface SceneInput extends FiguresInput {
  readonly viewport: Viewport;
  /** Every other type is faded, apart from the active plot. */
  readonly focusTypeId?: string | null;
  readonly activePlotId?: string | null;
}

/** Paths in output pixels, in painting order. `faded` goes first, at `FADED_OPACITY`. */
export interface Scene {
  readonly faded: readonly ScenePath[];
  readonly paths: readonly ScenePath[];
}

export const FADED_OPACITY = 0.18;

/** The viewport, with the margin from which a plot's ink can still reach into it. */
export const viewOf = ({ viewport, metrics }: SceneInput): Bounds =>
  boundsOf({ left: 0, top: 0, ...viewport }, metrics.symbolSize);

export function sceneOf(
  figures: readonly Figure[],
  tags: readonly Tag[],
  input: SceneInput,
): Scene {
  const { focusTypeId, activePlotId } = input;
  const paint = (isFaded: boolean): ScenePath[] => {
    const belongs = (plotId: string, typeId: string) =>
      !focusTypeId || isFaded === (typeId !== focusTypeId && plotId !== activePlotId);
    const painting = new Painting();
    const ownFigures = figures.filter(({ plot, type }) => belongs(plot.id, type.id));
    const ownTags = tags.filter((tag) => belongs(tag.plotId, tag.repairTypeId));
    drawFigures(painting, ownFigures, viewOf(input), input);
    drawTags(painting, ownTags, input);
    return painting.paths();
  };
  return { faded: focusTypeId ? paint(true) : [], paths: paint(false) };
}

/** Each plot's true geometry, under the tags that were placed for it. */
export const buildScene = (input: SceneInput & { readonly tags?: readonly Tag[] }): Scene =>
  sceneOf(figuresIn(viewOf(input), input), input.tags ?? [], input);
