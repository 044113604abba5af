import type { Bounds, Box, Viewport } from '../marks/bounds';
import type { ImageSize, Placement } from '../model/points';
import { middleX, middleY } from './spots';

// All in millimetres.
/** Above each detail, for its letter and scale. */
export const CAPTION_MM = 6;
export const GUTTER_MM = 4;
/** Around a whole drawing, for the tags of plots on its very edge. */
const EDGE_ROOM = 6;
/** Around a detail's plots: at least enough for their tags, and if it can, enough to know the place. */
const LEAST_MARGIN = { width: 12, height: 7 };
const USUAL_MARGIN = { width: 24, height: 26 };
const SMALLEST_DETAIL = { width: 96, height: 50 };
/** The paper that a tag needs if its leader is to stay clear of the others. */
export const ROOM_PER_TAG = 220;

/** The whole drawing, as large as the room allows. */
export function wholePlacement({ widthPx, heightPx }: ImageSize, room: Viewport): Placement {
  const mmPerPixel = Math.min(
    (room.width - 2 * EDGE_ROOM) / widthPx,
    (room.height - 2 * EDGE_ROOM) / heightPx,
  );
  const [width, height] = [widthPx * mmPerPixel, heightPx * mmPerPixel];
  return { left: (room.width - width) / 2, top: (room.height - height) / 2, width, height };
}

export const largestFrame = ({ width, height }: Viewport): Box => ({
  left: 0,
  top: 0,
  width,
  height: height - CAPTION_MM,
});

/** The most that one detail's plots may span. */
export const largestSpan = (room: Viewport): Viewport => ({
  width: room.width - 2 * LEAST_MARGIN.width,
  height: room.height - CAPTION_MM - 2 * LEAST_MARGIN.height,
});

/** Up to `wanted`, as far as that leaves as many details to a page as `least` would. */
function share(room: number, least: number, wanted: number): number {
  const count = Math.max(1, Math.floor((room + GUTTER_MM) / (least + GUTTER_MM)));
  return Math.min(wanted, (room + GUTTER_MM) / count - GUTTER_MM);
}

export function frameFor(
  covers: Bounds,
  tagCount: number,
  mmPerPixel: number,
  room: Viewport,
): Box {
  const { left, top, right, bottom } = covers;
  const [width, height] = [(right - left) * mmPerPixel, (bottom - top) * mmPerPixel];
  const forTags = tagCount * ROOM_PER_TAG;
  const leastWidth = Math.max(
    width + 2 * LEAST_MARGIN.width,
    Math.sqrt(forTags),
    SMALLEST_DETAIL.width,
  );
  const across = share(room.width, leastWidth, leastWidth + 2 * USUAL_MARGIN.width);
  const leastHeight =
    Math.max(height + 2 * LEAST_MARGIN.height, forTags / across, SMALLEST_DETAIL.height) +
    CAPTION_MM;
  const down = share(room.height, leastHeight, leastHeight + 2 * USUAL_MARGIN.height);
  return { left: 0, top: 0, width: across, height: down - CAPTION_MM };
}

/** The drawing placed so that `centred`, in its pixels, lies in the middle of the frame. */
export const placementIn = (
  frame: Box,
  centred: Bounds,
  { widthPx, heightPx }: ImageSize,
  mmPerPixel: number,
): Placement => ({
  left: frame.left + frame.width / 2 - middleX(centred) * mmPerPixel,
  top: frame.top + frame.height / 2 - middleY(centred) * mmPerPixel,
  width: widthPx * mmPerPixel,
  height: heightPx * mmPerPixel,
});
