import { toScreen, toSheet, type Placement, type ScreenPoint } from '../../model/points';
import { formatQuantity } from '../../quantities/rounding';
import { plotQuantity, tapedQuantity } from '../../quantities/totals';
import type { Box } from '../bounds';
import type { Figure, MarksInput, SceneType } from '../figures';
import { textWidth } from '../lettering';
import type { MarkMetrics } from '../metrics';

/** What a tag says after its swatch. Any part may be empty. */
export interface TagLabel {
  readonly keyLetter: string;
  /** "1.24m", "0.30m²" or "×3". */
  readonly figure: string;
  /** The figure comes from a tape, not from the drawing. */
  readonly taped: boolean;
  readonly number: string;
}

export interface Tag {
  readonly plotId: string;
  readonly repairTypeId: string;
  /** Unrounded. Null for want of a scale. */
  readonly quantity: number | null;
  readonly label: TagLabel;
  readonly box: Box;
  /** The centre of its symbol. */
  readonly swatchAt: ScreenPoint;
  /** Where its leader leaves the plot. Null when it sits on the plot. */
  readonly leaderFrom: ScreenPoint | null;
}

/** A tag that has no place yet. */
export interface LooseTag extends Pick<Tag, 'quantity' | 'label'> {
  readonly figure: Figure;
  readonly width: number;
  /** How far off to start looking, so that the leaders of a heap of plots have room to fan out. */
  readonly standOff?: number;
}

function figureText(quantity: number | null, { unit }: SceneType): string {
  if (quantity === null) return '';
  if (unit === 'm') return `${formatQuantity(quantity, unit)}m`;
  if (unit === 'm2') return `${formatQuantity(quantity, unit)}m²`;
  return quantity === 1 ? '' : `×${quantity}`;
}

/** The room that one part of a label takes, with the space after it. */
export const partWidth = (text: string, { labelHeight }: MarkMetrics): number =>
  text ? textWidth(text, labelHeight) + labelHeight * 0.3 : 0;

export function looseTag(figure: Figure, input: MarksInput, number?: number): LooseTag {
  const { plot, type, pen } = figure;
  const { metrics, quantitiesShown = true } = input;
  const quantity = plotQuantity(type, input.drawing, plot);
  const label = {
    keyLetter: input.keyLetters?.get(type.id) ?? '',
    figure: quantitiesShown ? figureText(quantity, type) : '',
    taped: quantitiesShown && tapedQuantity(type, plot) !== null,
    number: number === undefined ? '' : `#${number}`,
  };
  const width =
    pen.swatchWidth +
    partWidth(label.keyLetter, metrics) +
    partWidth(label.figure, metrics) +
    partWidth(label.number, metrics);
  return { figure, quantity, label, width };
}

export const tagAt = (
  { figure, quantity, label }: LooseTag,
  box: Box,
  leaderFrom: ScreenPoint | null,
): Tag => ({
  plotId: figure.plot.id,
  repairTypeId: figure.type.id,
  quantity,
  label,
  box,
  swatchAt: { x: box.left + figure.pen.swatchWidth / 2, y: box.top + box.height / 2 },
  leaderFrom,
});

/** A leader meets its tag at the middle of an end, or else straight above or below the plot. */
export function leaderEnd(from: ScreenPoint, { left, top, width, height }: Box): ScreenPoint {
  const inset = height / 2;
  if (from.x < left) return { x: left, y: top + inset };
  if (from.x > left + width) return { x: left + width, y: top + inset };
  return {
    x: Math.max(left + inset, Math.min(from.x, left + width - inset)),
    y: from.y < top ? top : top + height,
  };
}

/** The spot on the plot that a tag belongs to. */
export const rootOf = (tag: Tag): ScreenPoint => tag.leaderFrom ?? tag.swatchAt;

/** The same tags over the drawing placed elsewhere. They grow with it, unless `growth` is given. */
export function moveTags(
  tags: readonly Tag[],
  from: Placement,
  to: Placement,
  growth = to.width / from.width,
): Tag[] {
  return tags.map((tag) => {
    const { box, swatchAt, leaderFrom } = tag;
    const before = rootOf(tag);
    const root = toScreen(toSheet(before, from), to);
    const xOf = (x: number) => root.x + (x - before.x) * growth;
    const yOf = (y: number) => root.y + (y - before.y) * growth;
    return {
      ...tag,
      box: {
        left: xOf(box.left),
        top: yOf(box.top),
        width: box.width * growth,
        height: box.height * growth,
      },
      swatchAt: { x: xOf(swatchAt.x), y: yOf(swatchAt.y) },
      leaderFrom: leaderFrom && root,
    };
  });
}
