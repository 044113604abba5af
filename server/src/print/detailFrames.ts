import {
  boundsOf,
  meet,
  screenBounds,
  type Box,
  type PaperView,
  type Placement,
} from '@repair-record/core';
import type { SheetPlan } from './layout';
import { WHITE, type Paper } from './Paper';
import { POINT_MM, textWidth } from './text';

// All in millimetres.
export const BADGE_HEIGHT = 4.6;
const BADGE = { size: 9 * POINT_MM, bold: true, colour: WHITE, align: 'center' } as const;
const FRAME_MARGIN = 1.2;

const badgeWidth = (text: string) => Math.max(BADGE_HEIGHT, textWidth(text, BADGE) + 2.4);

/** White on black, so that a detail's letter is never taken for a key letter. Gives its width. */
export function paintBadge(paper: Paper, text: string, at: Pick<Box, 'left' | 'top'>): number {
  const box = { ...at, width: badgeWidth(text), height: BADGE_HEIGHT };
  paper.outline(box, 0.4, WHITE);
  paper.fill(box);
  paper.write(text, box.left + box.width / 2, box.top + 3.45, BADGE);
  return box.width;
}

/** Around a detail's plots, on the whole drawing placed so. */
function frameOn({ drawing }: SheetPlan, { covers }: PaperView, whole: Placement): Box {
  const mmPerPixel = whole.width / drawing.widthPx;
  return {
    left: whole.left + covers.left * mmPerPixel - FRAME_MARGIN,
    top: whole.top + covers.top * mmPerPixel - FRAME_MARGIN,
    width: (covers.right - covers.left) * mmPerPixel + 2 * FRAME_MARGIN,
    height: (covers.bottom - covers.top) * mmPerPixel + 2 * FRAME_MARGIN,
  };
}

/** Something that a badge had better not cover, and how much that matters. */
interface Obstacle {
  readonly bounds: ReturnType<typeof boundsOf>;
  readonly weight: number;
}

const WEIGHTS = { label: 1000, plot: 10, otherFrame: 1 };
const obstacleOf = (box: Box, weight: number): Obstacle => ({ bounds: boundsOf(box), weight });

/** At whichever corner or side of its frame it hides least. */
function badgePlace(text: string, frame: Box, obstacles: readonly Obstacle[]): Box {
  const [width, height] = [badgeWidth(text), BADGE_HEIGHT];
  const along = (start: number, room: number) => [start, start + room, start + room / 2];
  const places = [
    ...[frame.top - height, frame.top + frame.height].flatMap((top) =>
      along(frame.left, frame.width - width).map((left) => ({ left, top, width, height })),
    ),
    ...[frame.left - width, frame.left + frame.width].flatMap((left) =>
      along(frame.top, frame.height - height).map((top) => ({ left, top, width, height })),
    ),
  ];
  const hidden = places.map((place) => {
    const inside = boundsOf(place, -0.1);
    return obstacles.reduce(
      (sum, { bounds, weight }) => sum + (meet(bounds, inside) ? weight : 0),
      0,
    );
  });
  return places[hidden.indexOf(Math.min(...hidden))];
}

function paintFrames(paper: Paper, framed: { frame: Box; text: string }[], given: Obstacle[]) {
  const frames = framed.map(({ frame }) => frame);
  for (const frame of frames) paper.outline(frame, 0.7, WHITE);
  for (const frame of frames) paper.outline(frame, 0.35);
  const obstacles = [...given, ...frames.map((frame) => obstacleOf(frame, WEIGHTS.otherFrame))];
  for (const { frame, text } of framed) {
    const place = badgePlace(text, frame, obstacles);
    obstacles.push(obstacleOf(place, WEIGHTS.label));
    paintBadge(paper, text, place);
  }
}

/** What lies outside a view, where a badge would be cut off. */
const beyond = ({ left, top, width, height }: Box): Obstacle[] =>
  [
    { left: left - width, top, width, height },
    { left: left + width, top, width, height },
    { left, top: top - height, width, height },
    { left, top: top + height, width, height },
  ].map((box) => obstacleOf(box, WEIGHTS.label));

/** Frames the details that `isShown`, each with its letter and its page. */
export function paintDetailFrames(
  paper: Paper,
  plan: SheetPlan,
  { frame, placement, tags }: Pick<PaperView, 'frame' | 'placement' | 'tags'>,
  isShown: (detail: PaperView) => boolean = () => true,
): void {
  const framed = plan.pages.slice(1).flatMap(({ views }, index) =>
    views.filter(isShown).map((view) => ({
      frame: frameOn(plan, view, placement),
      text: `${view.letter}  p.${index + 2}`,
    })),
  );
  if (framed.length === 0) return;
  paintFrames(paper, framed, [
    ...beyond(frame),
    ...tags.map(({ box }) => obstacleOf(box, WEIGHTS.label)),
    ...plan.plots.map(({ points }) => ({
      bounds: screenBounds(points, placement),
      weight: WEIGHTS.plot,
    })),
  ]);
}

/** One page's details, on a small copy of the drawing. */
export function paintKeyFrames(
  paper: Paper,
  plan: SheetPlan,
  views: readonly PaperView[],
  small: Placement,
): void {
  const framed = views.map((view) => ({
    frame: frameOn(plan, view, small),
    text: view.letter ?? '',
  }));
  paintFrames(paper, framed, []);
}
