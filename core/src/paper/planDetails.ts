import { keyLettersAmong } from '../legend/keyLetters';
import type { Viewport } from '../marks/bounds';
import { leaderEnd, type Tag } from '../marks/tags/tag';
import type { Drawing, Plot, RepairType } from '../model/entities';
import {
  frameFor,
  largestFrame,
  largestSpan,
  placementIn,
  ROOM_PER_TAG,
  wholePlacement,
} from './frames';
import { fillPages, pageOf, type PaperPage } from './pages';
import { partition } from './partition';
import { roomyScale, roundScales, scaleBetween, type Scale } from './scales';
import { apart, boundsAround, type Spot } from './spots';
import { Tagger, type PaperView } from './Tagger';

/** The eye loses a longer leader in a crowd. */
const LONG_LEADER_MM = 20;
/** Plots this near to one whose tag has strayed are enlarged with it. */
const KNOT_MM = 16;
/** More plots than this can be a muddle even where their tags fit. */
const FEW = 60;
const LEAST_ENLARGEMENT = 1.4;
/** Plots that take more of a detail than this leave nowhere to cut. */
const LARGEST_SHARE = 0.6;

function leaderLength({ leaderFrom, box }: Tag): number {
  if (!leaderFrom) return 0;
  const { x, y } = leaderEnd(leaderFrom, box);
  return Math.hypot(x - leaderFrom.x, y - leaderFrom.y);
}

/** The plots whose tag is missing from the view, or far away in it. */
function strays(spots: readonly Spot[], { tags }: PaperView): Spot[] {
  const near = new Set(
    tags.flatMap((tag) => (leaderLength(tag) > LONG_LEADER_MM ? [] : tag.plotId)),
  );
  return spots.filter(({ plot }) => !near.has(plot.id));
}

function split<Item>(items: readonly Item[], test: (item: Item, index: number) => boolean) {
  return [items.filter(test), items.filter((item, index) => !test(item, index))];
}

/**
 * The pages on which a drawing's tags print, in a room of this many millimetres. Each plot gets
 * one tag. A page that shows the whole drawing comes first, and only if it holds tags or is alone.
 * `types` are all of the company's, since key letters depend on them.
 */
export function planDetails(
  types: readonly RepairType[],
  drawing: Drawing,
  allPlots: readonly Plot[],
  room: Viewport,
): PaperPage[] {
  const typeIds = new Set(types.map(({ id }) => id));
  const plots = allPlots.filter(
    (plot) => !plot.deleted && plot.drawingId === drawing.id && typeIds.has(plot.repairTypeId),
  );
  if (plots.length === 0) return [pageOf([])];
  const plottedIds = new Set(plots.map(({ repairTypeId }) => repairTypeId));
  const plotted = types.filter(({ id }) => plottedIds.has(id));
  const keyLetters = keyLettersAmong(plotted, types);
  const tagger = new Tagger({ types: plotted, drawing, plots, keyLetters });

  const frame = { left: 0, top: 0, ...room };
  const whole = { ratio: null, frame, placement: wholePlacement(drawing, room) };
  const fitted = whole.placement.width / drawing.widthPx;
  const scales = roundScales(drawing.metresPerPixel, fitted);
  const span = largestSpan(room);
  const mostTags = Math.max(1, (room.width * room.height) / ROOM_PER_TAG);
  const largestScaleFor = ({ left, top, right, bottom }: Spot) =>
    LARGEST_SHARE * Math.min(span.width / (right - left), span.height / (bottom - top));

  function tagOnWhole(spots: readonly Spot[]): boolean {
    if (spots.length > mostTags) return false;
    if (spots.length > FEW && (roomyScale(spots, spots, scales) ?? 0) > fitted) return false;
    const view = tagger.attempt(spots, whole);
    if (strays(spots, view).length > 0) return false;
    tagger.keep(view);
    return true;
  }

  /** Plots too large for the scale that the rest need are dealt with first, by the same rule. */
  function cover(spots: readonly Spot[]): void {
    if (spots.length === 0 || tagOnWhole(spots)) return;
    const limits = spots.map(largestScaleFor).sort((a, b) => a - b);
    const least = Math.max(roomyScale(spots, spots, scales) ?? 0, fitted * LEAST_ENLARGEMENT);
    const scale = scaleBetween(scales, least, limits[Math.floor(limits.length / 2)]);
    const [small, large] = split(spots, (spot) => largestScaleFor(spot) >= scale.mmPerPixel);
    if (small.length === 0) return detail(large, scale);
    cover(large);
    detail(small, scale);
  }

  function detail(spots: readonly Spot[], scale: Scale): void {
    if (spots.length === 0) return;
    for (const piece of partition(spots, scale.mmPerPixel, span)) tagPiece(piece, scale);
  }

  /** A knot too crowded for the piece's scale is left to a larger detail of its own. */
  function tagPiece(spots: readonly Spot[], { mmPerPixel, ratio }: Scale): void {
    const framedBy = (frame: PaperView['frame']) => ({
      ratio,
      frame,
      placement: placementIn(frame, boundsAround(spots), drawing, mmPerPixel),
    });
    const view =
      spots.length <= mostTags &&
      tagger.attempt(spots, framedBy(frameFor(spots, mmPerPixel, room)));
    const crowded = view ? strays(spots, view) : spots;
    const roomy = crowded.length > 0 ? roomyScale(crowded, spots, scales) : null;
    if (roomy !== null) {
      const larger = scaleBetween(
        scales,
        Math.max(roomy, mmPerPixel * LEAST_ENLARGEMENT),
        Infinity,
      );
      const [knot, rest] = split(
        spots,
        (spot) =>
          largestScaleFor(spot) >= larger.mmPerPixel &&
          (!view || crowded.some((stray) => apart(stray, spot) * mmPerPixel <= KNOT_MM)),
      );
      if (larger.mmPerPixel > mmPerPixel && knot.length > 0) {
        detail(rest, { mmPerPixel, ratio });
        return detail(knot, larger);
      }
    }
    if (view && view.tags.length === spots.length) return tagger.keep(view);

    // No scale helps, so the tags get a whole page, and failing that share several.
    const lone = spots.length === 1;
    const paged =
      view && tagger.attempt(spots, framedBy(largestFrame(room)), { overNeighbours: lone });
    if (paged && paged.tags.length === spots.length) return tagger.keep(paged);
    if (lone) throw new RangeError('The room is too small for a tag.');
    for (const half of split(spots, (_, index) => index < spots.length / 2))
      tagPiece(half, { mmPerPixel, ratio });
  }

  cover(tagger.spots);
  const [wholes, details] = split(tagger.views, ({ placement }) => placement === whole.placement);
  return [...wholes.map((view) => pageOf([view])), ...fillPages(details, room)];
}
