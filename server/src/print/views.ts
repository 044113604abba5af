import type { Image } from '@napi-rs/canvas';
import {
  buildScene,
  CAPTION_MM,
  markMetrics,
  moveTags,
  PAPER_TYPE_MM,
  wholePlacement,
  type Box,
  type PaperView,
  type Placement,
} from '@repair-record/core';
import { BADGE_HEIGHT, paintBadge, paintDetailFrames } from './detailFrames';
import type { SheetPlan } from './layout';
import { inPixels, PX_PER_MM, type Paper } from './Paper';
import { paintScaleBar } from './scaleBar';
import { POINT_MM } from './text';

const METRICS = markMetrics(PAPER_TYPE_MM * PX_PER_MM);
/** Plots that only have to show where they are. */
const OVERVIEW_METRICS = markMetrics(1.8 * PX_PER_MM);
const NEIGHBOUR_STRENGTH = 0.3;
// Enlarging thickens the drawing's lines, and in black and white they must not pass for cracks.
const OVERVIEW_OPACITY = 0.75;
const DETAIL_OPACITY = 0.55;
const CAPTION = { size: 9 * POINT_MM };

export const metresPerMm = ({ drawing }: SheetPlan, placement: Placement): number | null =>
  drawing.metresPerPixel && (drawing.metresPerPixel * drawing.widthPx) / placement.width;

/** "#1–#48". */
export const numbersOf = ({ tags }: Pick<PaperView, 'tags'>): string =>
  [...new Set([tags[0], tags[tags.length - 1]])].map(({ label }) => label.number).join('–');

function sceneFor(plan: SheetPlan, placement: Placement, frame: Box) {
  return {
    types: plan.entries.map(({ type }) => type),
    placement: inPixels(placement),
    viewport: inPixels({
      ...frame,
      width: frame.left + frame.width,
      height: frame.top + frame.height,
    }),
    metrics: METRICS,
  };
}

const tagsInPixels = ({ tags, placement }: PaperView) =>
  moveTags(tags, placement, inPixels(placement));

/** The whole drawing with every plot, the tags that it holds itself, and a frame for each detail. */
export function paintOverview(paper: Paper, plan: SheetPlan, image: Image): void {
  const [view] = plan.pages[0].views;
  const placement = wholePlacement(plan.drawing, plan.room);
  const frame = { ...plan.room, left: 0, top: 0 };
  const scene = { ...sceneFor(plan, placement, frame), plots: plan.plots };
  paper.picture(image, placement, OVERVIEW_OPACITY);
  if (!view) paper.marks(buildScene({ ...scene, metrics: OVERVIEW_METRICS }));
  paintDetailFrames(paper, plan, view ?? { frame, placement, tags: [] });
  if (view) paper.marks(buildScene({ ...scene, tags: tagsInPixels(view) }));
}

const isKnotOf = (view: PaperView, { placement, covers }: PaperView): boolean =>
  placement.width > view.placement.width &&
  covers.left >= view.covers.left &&
  covers.top >= view.covers.top &&
  covers.right <= view.covers.right &&
  covers.bottom <= view.covers.bottom;

export function paintDetail(paper: Paper, plan: SheetPlan, view: PaperView, image: Image): void {
  const { frame, placement, tags, neighbours, ratio } = view;
  const scene = sceneFor(plan, placement, frame);
  const ownIds = new Set(tags.map(({ plotId }) => plotId));
  const plots = plan.plots.filter(({ id }) => ownIds.has(id));
  paper.within(frame, () => {
    paper.picture(image, placement, DETAIL_OPACITY);
    paper.marks(buildScene({ ...scene, plots: neighbours }), NEIGHBOUR_STRENGTH);
    paintDetailFrames(paper, plan, view, (other) => isKnotOf(view, other));
    paper.marks(buildScene({ ...scene, plots, tags: tagsInPixels(view) }));
  });
  paper.outline(frame, 0.3);

  const top = frame.top - (CAPTION_MM + BADGE_HEIGHT) / 2;
  const baseline = frame.top - 1.8;
  const badgeWidth = paintBadge(paper, view.letter ?? '', { left: frame.left, top });
  const caption = [...(ratio ? [`1:${ratio}`] : []), numbersOf(view)].join('    ');
  paper.write(caption, frame.left + badgeWidth + 2, baseline, CAPTION);
  const bar = {
    right: frame.left + frame.width,
    baseline,
    longestMm: Math.min(70, frame.width / 3),
  };
  paintScaleBar(paper, metresPerMm(plan, placement), bar, plan.words);
}
