import { boundsOf, type Box } from '../bounds';
import { figuresIn, type MarksInput } from '../figures';
import { crowdedFirst, crowdingAmong } from './crowding';
import { Field } from './field';
import { EFFORTS, findPlaces } from './search';
import { looseTag, type Tag } from './tag';

export interface PaperTagsInput extends MarksInput {
  /** Every tag lies wholly within these. */
  readonly bounds: Box;
  /** The plots to tag, by id. The others are only kept clear of. */
  readonly numbers: ReadonlyMap<string, number>;
}

/** In symbol sizes, for each further plot in a heap. That is enough for a ring of their tags. */
const STAND_OFF = 0.5;

/** A numbered tag for every plot, however long its leader. `unplaced` found no room at all. */
export function placeTags(input: PaperTagsInput): { tags: Tag[]; unplaced: string[] } {
  const { bounds, numbers, metrics } = input;
  const figures = figuresIn(boundsOf(bounds, metrics.symbolSize), input);
  const field = new Field(bounds, input);
  for (const figure of figures) field.addFigure(figure);

  const heap = crowdingAmong(figures, field.bounds, metrics.symbolSize);
  const wanted = crowdedFirst(
    figures.filter(({ plot }) => numbers.has(plot.id)),
    crowdingAmong(figures, field.bounds, 2 * metrics.symbolSize),
  ).map((figure) => ({
    ...looseTag(figure, input, numbers.get(figure.plot.id)),
    standOff: Math.max(0, heap(figure) - 2) * STAND_OFF * metrics.symbolSize,
  }));
  const { far, crossingLeaders, crossingDots, anywhere } = EFFORTS;
  const tags = findPlaces(wanted, field, [far, crossingLeaders, crossingDots, anywhere]);
  const placed = new Set(tags.map(({ plotId }) => plotId));
  return { tags, unplaced: [...numbers.keys()].filter((id) => !placed.has(id)) };
}
