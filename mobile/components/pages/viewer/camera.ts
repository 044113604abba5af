import {
  screenBounds,
  toSheet,
  type ImageSize,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
  type Viewport,
} from '@repair-record/core';

/** What is looked at, free of the viewport's size, so turning the tablet keeps the spot. */
export interface Camera {
  /** 1 fits the whole drawing. */
  zoom: number;
  centre: SheetPoint;
}

// The image is laid out once at this size, a whole number of pixels at every screen density, and
// only transformed after that. A rounded layout would drift from the marks at high zoom.
export const SHEET: Placement = { left: 0, top: 0, width: 960, height: 960 };

export const FIT: Camera = { zoom: 1, centre: { x: 0.5, y: 0.5 } };
const ZOOM_RANGE = { min: 0.8, max: 15 };
const FIT_MARGIN = 12;
/** How far past the drawing's edge the centre may go, as a share of the viewport. */
const OVERSHOOT = 0.35;

const clamp = (value: number, min: number, max: number) => Math.min(max, Math.max(min, value));

export const clampToSheet = ({ x, y }: SheetPoint): SheetPoint => ({
  x: clamp(x, 0, 1),
  y: clamp(y, 0, 1),
});

export const middleOf = ({ width, height }: Viewport): ScreenPoint => ({
  x: width / 2,
  y: height / 2,
});

export function placeDrawing(
  { zoom, centre }: Camera,
  image: ImageSize,
  viewport: Viewport,
): Placement {
  const room = (length: number) => Math.max(1, length - 2 * FIT_MARGIN);
  const scale =
    zoom * Math.min(room(viewport.width) / image.widthPx, room(viewport.height) / image.heightPx);
  const width = image.widthPx * scale;
  const height = image.heightPx * scale;
  return {
    left: viewport.width / 2 - centre.x * width,
    top: viewport.height / 2 - centre.y * height,
    width,
    height,
  };
}

/** What was under `from` goes under `to`, and grows by `scale`. */
export interface CameraMove {
  from: ScreenPoint;
  to: ScreenPoint;
  scale: number;
}

export function moveCamera(
  camera: Camera,
  move: CameraMove,
  image: ImageSize,
  viewport: Viewport,
): Camera {
  const held = toSheet(move.from, placeDrawing(camera, image, viewport));
  const zoom = clamp(camera.zoom * move.scale, ZOOM_RANGE.min, ZOOM_RANGE.max);
  const { width, height } = placeDrawing({ ...camera, zoom }, image, viewport);
  // The drawing can be drawn out from under the legend, but never pushed out of sight.
  const spareX = (OVERSHOOT * viewport.width) / width;
  const spareY = (OVERSHOOT * viewport.height) / height;
  const centre = {
    x: clamp(held.x + (viewport.width / 2 - move.to.x) / width, -spareX, 1 + spareX),
    y: clamp(held.y + (viewport.height / 2 - move.to.y) / height, -spareY, 1 + spareY),
  };
  return { zoom, centre };
}

const VISITING_ZOOM = 3;

/** Close enough to see a plot, and far enough to see all of it. */
export function cameraOn(points: readonly SheetPoint[]): Camera {
  const { left, top, right, bottom } = screenBounds(points, {
    left: 0,
    top: 0,
    width: 1,
    height: 1,
  });
  const zoom = clamp(0.5 / Math.max(right - left, bottom - top), FIT.zoom, VISITING_ZOOM);
  return { zoom, centre: { x: (left + right) / 2, y: (top + bottom) / 2 } };
}

/** The transform, about the top left corner, that carries one placement onto another. */
export function transformBetween(from: Placement, to: Placement) {
  'worklet';
  const scaleX = to.width / from.width;
  const scaleY = to.height / from.height;
  return [
    { translateX: to.left - from.left * scaleX },
    { translateY: to.top - from.top * scaleY },
    { scaleX },
    { scaleY },
  ];
}
