import { boundsOf, meet, type Box } from '../bounds';
import type { Figure, MarksInput } from '../figures';
import { crowdedFirst, crowdingAmong } from './crowding';
import { PLOT, TAG, type Field } from './field';
import { EFFORTS, findPlaces } from './search';
import { looseTag, type Tag } from './tag';

export interface ScreenTagsInput extends MarksInput {
  /** Where buttons float over the drawing. */
  readonly controls?: Box;
  readonly focusTypeId?: string | null;
  /** The plot that is selected or was just made. It always has its tag. */
  readonly activePlotId?: string | null;
}

/** Sides of the squares that plots are counted in, in symbol sizes. */
const CLOSE = 1.5;
const WIDE = 7;
/** With more plots than this in the wide squares around, their tags would bury the wall. */
const MOST_TAGGED = 40;
/** Up to this many plots, the view has room for longer leaders. */
const FEW_IN_VIEW = 80;

/** Whether a tag hides no plot, other than the one that it sits on. */
export const canStay = (tag: Tag, figure: Figure | undefined, field: Field): boolean =>
  field.isClear(tag.box, 0, PLOT, tag.leaderFrom ? undefined : figure);

/** Of earlier tags, those that can stay where they are. They are entered in the field. */
export function keepTags(
  earlier: readonly Tag[],
  figures: readonly Figure[],
  field: Field,
  { activePlotId }: ScreenTagsInput,
): Tag[] {
  const figureOf = new Map(figures.map((figure) => [figure.plot.id, figure]));
  return earlier.filter((tag) => {
    const isActive = tag.plotId === activePlotId;
    const figure = figureOf.get(tag.plotId);
    // One that a pan has cut keeps its place, unseen. A large plot gets another where it still shows.
    const stays = field.shows(tag)
      ? field.isClear(tag.box, 0, TAG) && (isActive || canStay(tag, figure, field))
      : !isActive && !(figure?.isLarge && !meet(boundsOf(tag.box), field.bounds));
    if (stays) field.addTag(tag);
    return stays;
  });
}

/** Those of `wanted` that stand alone, or among so few of `all` that each can have a tag. */
function withRoom(wanted: readonly Figure[], all: readonly Figure[], field: Field): Figure[] {
  if (wanted.length === 0) return [];
  const { symbolSize } = field.framing.metrics;
  const close = crowdingAmong(all, field.bounds, CLOSE * symbolSize);
  const wide = crowdingAmong(all, field.bounds, WIDE * symbolSize);
  return crowdedFirst(
    wanted.filter((figure) => figure.isLarge || wide(figure) <= MOST_TAGGED || close(figure) === 1),
    close,
  );
}

/** Tags for as many of `wanted` as have room: the active plot, the type in front, then the rest. */
export function addTags(
  wanted: readonly Figure[],
  all: readonly Figure[],
  field: Field,
  input: ScreenTagsInput,
): Tag[] {
  const { activePlotId, focusTypeId } = input;
  const { near, far, crossingLeaders, anywhere, overPlots } = EFFORTS;
  const efforts = all.length <= FEW_IN_VIEW ? [near, far] : [near];
  const loosen = (figures: readonly Figure[]) => figures.map((figure) => looseTag(figure, input));
  const inFront = ({ type }: Figure) => type.id === focusTypeId;
  const active = wanted.filter(({ plot }) => plot.id === activePlotId);
  const others = active.length > 0 ? wanted.filter((figure) => figure !== active[0]) : wanted;
  const front = focusTypeId ? withRoom(others.filter(inFront), all.filter(inFront), field) : [];
  const rest = withRoom(focusTypeId ? others.filter((f) => !inFront(f)) : others, all, field);
  return [
    ...findPlaces(loosen(active), field, [far, crossingLeaders, anywhere, overPlots]),
    ...findPlaces(loosen(front), field, efforts),
    ...findPlaces(loosen(rest), field, efforts),
  ];
}
