import { sameItems } from '../../model/sameItems';
import { boundsOf, meet } from '../bounds';
import { figuresIn, type Figure, type ScenePlot } from '../figures';
import { viewOf, type SceneInput } from '../scene';
import { Field } from './field';
import { addTags, canStay, keepTags, type ScreenTagsInput } from './screenTags';
import { moveTags, type Tag } from './tag';

export interface LayoutInput extends ScreenTagsInput, SceneInput {
  /** Where a tag must give way to a new plot, both tags wait for a layout that is not hurried. */
  readonly hurried?: boolean;
}

/** What is in view and where its tags stand. Each layout grows out of the last, so tags stay put. */
export interface Layout {
  readonly input: LayoutInput;
  readonly figures: readonly Figure[];
  readonly tags: readonly Tag[];
  /** Passes to the next layout, which may write in it. */
  readonly field: Field;
  /** The drawing's width when the tags were last placed afresh. */
  readonly placedAtWidth: number;
  /** A tag has yet to give way to a new plot. */
  readonly isUntidy?: boolean;
}

/** Two fingers never pan without a little zoom, so within this ratio tags keep their places. */
const SLIGHT_ZOOM = 1.15;

/** A change in any of these places every tag afresh. */
const settingsOf = ({ drawing, types, ...input }: LayoutInput): unknown[] => [
  input.metrics,
  input.quantitiesShown,
  input.focusTypeId,
  drawing.metresPerPixel,
  drawing.widthPx,
  drawing.heightPx,
  ...types.flatMap(({ id, shape, symbol, colour, unit }) => [id, shape, symbol, colour, unit]),
];

/** A change in any of these needs a new field, but leaves the tags that it does not concern. */
const viewpointOf = ({ placement, viewport, types, keyLetters }: LayoutInput): unknown[] => [
  placement.left,
  placement.top,
  placement.width,
  viewport.width,
  viewport.height,
  ...types.map(({ id }) => keyLetters?.get(id)),
];

/** The plots added at the end, or null if anything else changed. */
function appended(before: readonly ScenePlot[], plots: readonly ScenePlot[]): ScenePlot[] | null {
  for (let i = 0; i < before.length; i++) if (before[i] !== plots[i]) return null;
  return plots.slice(before.length);
}

/** The quick way for a tap: places only the new and the active plot. Null if a tag must give way. */
function extend(last: Layout, input: LayoutInput): Layout | null {
  const plots = appended(last.input.plots, input.plots);
  if (!plots || !sameItems(viewpointOf(last.input), viewpointOf(input))) return null;
  const { field } = last;
  const added = figuresIn(viewOf(input), { ...input, plots }, last.figures.length);
  for (const figure of added) field.addFigure(figure);
  const figureOf = (id?: string | null) => last.figures.find(({ plot }) => plot.id === id);
  const isCovered = (tag: Tag) => {
    const around = boundsOf(tag.box, input.metrics.symbolSize);
    const isNear = added.some(({ bounds }) => meet(bounds, around));
    return isNear && !canStay(tag, figureOf(tag.plotId), field);
  };
  const activeTag = last.tags.find(({ plotId }) => plotId === input.activePlotId);
  const figures = last.figures.concat(added);
  if (last.isUntidy || last.tags.some(isCovered) || (activeTag && !field.shows(activeTag)))
    return input.hurried ? { ...last, input, figures, isUntidy: true } : null;

  const active = !activeTag && figureOf(input.activePlotId);
  const tags = last.tags.concat(
    addTags(active ? [active, ...added] : added, figures, field, input),
  );
  return { ...last, input, figures, tags };
}

/**
 * The last tags, moved with the drawing. Left out are those that would now read differently, and
 * those unseen both before and after, which can take a new place without seeming to jump.
 */
function carried(
  last: Layout,
  figures: readonly Figure[],
  field: Field,
  input: LayoutInput,
): Tag[] {
  const before = new Set(last.figures.map(({ plot }) => plot));
  const unchanged = new Set(figures.flatMap(({ plot }) => (before.has(plot) ? plot.id : [])));
  const tags = last.tags.filter(
    ({ plotId, repairTypeId, label }) =>
      unchanged.has(plotId) && label.keyLetter === (input.keyLetters?.get(repairTypeId) ?? ''),
  );
  return moveTags(tags, last.input.placement, input.placement, 1).filter(
    (tag, index) => field.shows(tag) || last.field.shows(tags[index]),
  );
}

export function layOut(input: LayoutInput, last?: Layout): Layout {
  const { width } = input.placement;
  const continues =
    last !== undefined &&
    Math.max(width / last.placedAtWidth, last.placedAtWidth / width) < SLIGHT_ZOOM &&
    sameItems(settingsOf(last.input), settingsOf(input));
  const extended = continues && extend(last, input);
  if (extended) return extended;

  const figures = figuresIn(viewOf(input), input);
  const field = new Field({ left: 0, top: 0, ...input.viewport }, input, input.controls);
  for (let i = 0; i < figures.length; i++) field.addFigure(figures[i]);
  const kept = continues
    ? keepTags(carried(last, figures, field, input), figures, field, input)
    : [];
  const tagged = new Set(kept.map(({ plotId }) => plotId));
  const wanted = figures.filter(({ plot }) => !tagged.has(plot.id));
  const tags = [...kept, ...addTags(wanted, figures, field, input)];
  return { input, figures, tags, field, placedAtWidth: continues ? last.placedAtWidth : width };
}
