import { sceneOf, type Scene } from './scene';
import { layOut, type Layout, type LayoutInput } from './tags/screenLayout';
import type { Tag } from './tags/tag';

export interface CanvasMarksInput extends LayoutInput {
  readonly hiddenTypeIds?: readonly string[];
  /** The plot being dragged, which is drawn elsewhere. */
  readonly exceptPlotId?: string | null;
}

export interface CanvasMarks {
  /** Those on the screen, each of them whole. */
  readonly tags: readonly Tag[];
  readonly settled: Scene;
  /** What was added since `settled` was drawn. It goes on top. */
  readonly fresh: Scene;
}

/** Beyond this, repainting the fresh marks at each tap costs more than settling them once. */
const MOST_FRESH = 60;

const wholeTags = ({ tags, field }: Layout, first = 0): Tag[] =>
  tags.slice(first).filter((tag) => field.shows(tag));

function canLieOver(base: Layout, { field, figures, input }: Layout): boolean {
  const added = figures.slice(base.figures.length);
  return (
    field === base.field &&
    added.length <= MOST_FRESH &&
    // A large area's hatch belongs under the tags that stand in it.
    !added.some(({ pen, isLarge }) => isLarge && pen.shape === 'area') &&
    (!input.focusTypeId || input.activePlotId === base.input.activePlotId)
  );
}

/**
 * Gives a function from a drawing's plots to its tags and scenes, which remembers its last answer.
 * There are two scenes so that a tap repaints none of the marks that were there: on Android, any
 * change to a picture repaints the whole of it.
 */
export function createCanvasMarks(): (input: CanvasMarksInput) => CanvasMarks {
  let last: Layout | undefined;
  let base: { layout: Layout; scene: Scene } | undefined;

  return ({ hiddenTypeIds, exceptPlotId, ...given }) => {
    const input = {
      ...given,
      types: given.types.filter(({ id }) => !hiddenTypeIds?.includes(id)),
      plots: exceptPlotId ? given.plots.filter(({ id }) => id !== exceptPlotId) : given.plots,
    };
    const layout = (last = layOut(input, last));
    const tags = wholeTags(layout);
    if (!base || !canLieOver(base.layout, layout))
      base = { layout, scene: sceneOf(layout.figures, tags, input) };
    const freshFigures = layout.figures.slice(base.layout.figures.length);
    const fresh = sceneOf(freshFigures, wholeTags(layout, base.layout.tags.length), input);
    return { tags, settled: base.scene, fresh };
  };
}
