import type { FiguresInput } from '../figures';
import { DARK_INK, inkOf, LIGHT_INK, type Painting } from '../inks';
import { lettererFor, textWidth } from '../lettering';
import type { MarkMetrics } from '../metrics';
import { moveTo, numbers, position } from '../pathText';
import { penFor } from '../pen';
import { symbolPath } from '../symbols';
import { leaderEnd, partWidth, type Tag } from './tag';

function newKit({ labelHeight, leaderWidth, haloWidth, tagHeight }: MarkMetrics) {
  const lettering = (weight: string, strokeWidth: number) =>
    inkOf('lettering', weight, { stroke: DARK_INK, strokeWidth });
  const corner = tagHeight * 0.16;
  const side = tagHeight - 2 * corner;
  return {
    letter: lettererFor(labelHeight),
    bold: lettering('bold', labelHeight * 0.15),
    light: lettering('light', labelHeight * 0.095),
    plate: inkOf('plate', 'tag', { fill: LIGHT_INK }),
    /** From the top left corner, for a width. Clipped corners are quicker to paint than round. */
    platePath: (width: number) =>
      `m0 ${numbers(corner, corner, -corner, width - 2 * corner, 0, corner, corner, 0, side)} ` +
      `${numbers(-corner, corner, 2 * corner - width, 0, -corner, -corner)}z`,
    leader: inkOf('leader', 'tag', { stroke: DARK_INK, strokeWidth: leaderWidth }),
    leaderHalo: inkOf('leaderHalo', 'tag', {
      stroke: `${LIGHT_INK}B3`,
      strokeWidth: leaderWidth + 1.5 * haloWidth,
    }),
    leaderFoot: symbolPath({ symbol: 'circle', size: leaderWidth * 2 }),
  };
}

const kits = new WeakMap<MarkMetrics, ReturnType<typeof newKit>>();

/** The inks and lettering that the tags of all types share. */
export function kitFor(metrics: MarkMetrics): ReturnType<typeof newKit> {
  const kit = kits.get(metrics) ?? newKit(metrics);
  kits.set(metrics, kit);
  return kit;
}

export function drawTags(
  painting: Painting,
  tags: readonly Tag[],
  { types, metrics }: Pick<FiguresInput, 'types' | 'metrics'>,
): void {
  const kit = kitFor(metrics);
  const { labelHeight } = metrics;
  const pens = new Map(types.map((type) => [type.id, penFor(type, metrics)]));
  for (const { repairTypeId, label, box, swatchAt, leaderFrom } of tags) {
    const pen = pens.get(repairTypeId);
    if (!pen) continue;
    if (leaderFrom) {
      const start = moveTo(leaderFrom.x, leaderFrom.y);
      const end = leaderEnd(leaderFrom, box);
      const leader = start + position(end.x, end.y);
      painting.draw(kit.leaderHalo, leader);
      // A point's own dot ends its leader.
      painting.draw(kit.leader, pen.shape === 'point' ? leader : leader + start + kit.leaderFoot);
    }
    const { keyLetter, figure, taped, number } = label;
    if (pen.shape !== 'point' || leaderFrom || keyLetter || figure || number)
      painting.draw(kit.plate, moveTo(box.left, box.top) + kit.platePath(box.width));
    painting.stamp(pen.swatchStamps, moveTo(swatchAt.x, swatchAt.y));

    const y = swatchAt.y - (taped ? labelHeight * 0.1 : 0);
    const figureLeft = box.left + pen.swatchWidth + partWidth(keyLetter, metrics);
    painting.draw(kit.bold, kit.letter(keyLetter, box.left + pen.swatchWidth, y));
    painting.draw(kit.bold, kit.letter(figure, figureLeft, y));
    painting.draw(kit.light, kit.letter(number, figureLeft + partWidth(figure, metrics), y));
    // A draughtsman underlines a dimension that is not to be scaled from the drawing.
    if (taped) {
      const length = numbers(textWidth(figure, labelHeight));
      painting.draw(kit.bold, `${moveTo(figureLeft, y + labelHeight * 0.78)}h${length}`);
    }
  }
}
