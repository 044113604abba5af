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
import { knotsAmong } from './knots';
import { arrange, fillPages, pageOf, type PaperPage } from './pages';
import { partition } from './partition';
import { roomyScale, roundScales, scaleBetween, type Scale } from './scales';
import { boundsAround, type Spot } from './spots';
import { Tagger } from './Tagger';

/** More plots than this can be a muddle on the whole drawing, even where their tags fit. */
const FEW = 60;
const LONGEST_LEADER_MM = 25;
const LEAST_ENLARGEMENT = 1.2;
const KNOT_ENLARGEMENT = 2;
const MOST_SPARE_ENLARGEMENT = 3;
/** Larger pixels blur the drawing, which is worth it only to part a crowd. */
const SHARP_MM_PER_PIXEL = 0.7;
/** Plots that take more of a detail than this leave nowhere to cut. */
const LARGEST_SHARE = 0.6;

function isNearItsPlot({ leaderFrom, box }: Tag): boolean {
  if (!leaderFrom) return true;
  const { x, y } = leaderEnd(leaderFrom, box);
  return Math.hypot(x - leaderFrom.x, y - leaderFrom.y) <= LONGEST_LEADER_MM;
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
  const largestScaleForAll = (spots: readonly Spot[]) =>
    spots.reduce((limit, spot) => Math.min(limit, largestScaleFor(spot)), Infinity);

  function tagOnWhole(spots: readonly Spot[]): boolean {
    if (spots.length > mostTags) return false;
    if (spots.length > FEW && (roomyScale(spots, scales) ?? 0) > fitted) return false;
    const view = tagger.attempt(spots, { ...whole, covers: boundsAround(spots) });
    if (view.tags.length < spots.length || !view.tags.every(isNearItsPlot)) return false;
    tagger.keep(view);
    return true;
  }

  /** Tags that overflow their frame get a whole page, and failing that share several. */
  function tagInDetail(spots: readonly Spot[], shown: readonly Spot[], scale: Scale): void {
    if (spots.length === 0) return;
    const { mmPerPixel, ratio } = scale;
    const covers = boundsAround(shown);
    const frames = [frameFor(covers, spots.length, mmPerPixel, room), largestFrame(room)];
    for (const frame of spots.length > mostTags ? [] : frames) {
      const placement = placementIn(frame, covers, drawing, mmPerPixel);
      const view = tagger.attempt(spots, { ratio, frame, placement, covers });
      if (view.tags.length === spots.length) return tagger.keep(view);
    }
    if (spots.length === 1) throw new RangeError('The room is too small for a tag.');
    for (const half of split(spots, (_, index) => index < spots.length / 2))
      tagInDetail(half, half, scale);
  }

  /** Knots are left to larger details, which follow the others. */
  function tagInDetails(spots: readonly Spot[], scale: Scale): void {
    const { mmPerPixel } = scale;
    const knots = partition(spots, mmPerPixel, span).flatMap((piece) => {
      const small = piece.filter((spot) => largestScaleFor(spot) >= mmPerPixel * KNOT_ENLARGEMENT);
      const found = knotsAmong(small, mmPerPixel);
      const knotted = new Set(found.flat());
      const rest = piece.filter((spot) => !knotted.has(spot));
      tagInDetail(rest, piece, scale);
      return found;
    });
    for (const knot of knots) {
      const least = Math.max(roomyScale(knot, scales) ?? 0, mmPerPixel * KNOT_ENLARGEMENT);
      const larger = scaleBetween(scales, least, largestScaleForAll(knot));
      for (const piece of partition(knot, larger.mmPerPixel, span))
        tagInDetail(piece, piece, larger);
    }
  }

  function pageCountAt(spots: readonly Spot[], { mmPerPixel }: Scale): number {
    const frames = partition(spots, mmPerPixel, span).map((piece) =>
      frameFor(boundsAround(piece), piece.length, mmPerPixel, room),
    );
    return arrange(frames, room)[frames.length - 1].page;
  }

  /** A larger scale, where that takes no more paper. */
  function fillingPages(spots: readonly Spot[], needed: Scale): Scale {
    const most = Math.min(
      needed.mmPerPixel * MOST_SPARE_ENLARGEMENT,
      SHARP_MM_PER_PIXEL,
      largestScaleForAll(spots),
    );
    const pageCount = pageCountAt(spots, needed);
    const larger = scales.filter(
      ({ mmPerPixel }) => mmPerPixel > needed.mmPerPixel && mmPerPixel <= most,
    );
    return larger.reverse().find((scale) => pageCountAt(spots, scale) <= pageCount) ?? needed;
  }

  /** Plots too large for the scale that the rest need are dealt with first, by the same rule. */
  function tagAll(spots: readonly Spot[]): void {
    if (spots.length === 0 || tagOnWhole(spots)) return;
    const limits = spots.map(largestScaleFor).sort((a, b) => a - b);
    const least = Math.max(roomyScale(spots, scales) ?? 0, fitted * LEAST_ENLARGEMENT);
    const scale = scaleBetween(scales, least, limits[Math.floor(limits.length / 2)]);
    const [small, large] = split(spots, (spot) => largestScaleFor(spot) >= scale.mmPerPixel);
    if (small.length === 0) return tagInDetails(large, scale);
    tagAll(large);
    tagInDetails(small, fillingPages(small, scale));
  }

  tagAll(tagger.spots);
  const [wholes, details] = split(tagger.views, ({ placement }) => placement === whole.placement);
  return [...wholes.map((view) => pageOf([view])), ...fillPages(details, room)];
}
