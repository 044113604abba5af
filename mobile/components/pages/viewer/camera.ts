import {
  toScreen,
  type Camera,
  type ImageSize,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
  type Viewport,
} from '@repair-record/core';

// A worklet runs on the UI thread, and can call only the worklets that stand above it.

/** All that a camera needs to place a drawing. */
export type Room = ImageSize & Viewport;

// The image is laid out once at this size, a whole number of pixels at every screen density, and
// only transformed after that. A rounded layout would drift from the marks at high zoom.
export const SHEET: Placement = { left: 0, top: 0, width: 960, height: 960 };

export const FIT: Camera = { zoom: 1, centre: { x: 0.5, y: 0.5 } };
const ZOOM_RANGE = { min: 0.8, max: 15 };
const FIT_MARGIN = 12;
/** How far past the drawing's edge the centre may go, as a share of the viewport. */
const OVERSHOOT = 0.35;
const VISITING_ZOOM = 4;

function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(max, Math.max(min, value));
}

export const clampToSheet = ({ x, y }: SheetPoint): SheetPoint => ({
  x: clamp(x, 0, 1),
  y: clamp(y, 0, 1),
});

export function placeDrawing({ zoom, centre }: Camera, room: Room): Placement {
  'worklet';
  const fitted = Math.min(
    Math.max(1, room.width - 2 * FIT_MARGIN) / room.widthPx,
    Math.max(1, room.height - 2 * FIT_MARGIN) / room.heightPx,
  );
  const width = room.widthPx * fitted * zoom;
  const height = room.heightPx * fitted * zoom;
  return {
    left: room.width / 2 - centre.x * width,
    top: room.height / 2 - centre.y * height,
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

export function moveCamera(camera: Camera, { from, to, scale }: CameraMove, room: Room): Camera {
  'worklet';
  const before = placeDrawing(camera, room);
  const zoom = clamp(camera.zoom * scale, ZOOM_RANGE.min, ZOOM_RANGE.max);
  const after = placeDrawing({ zoom, centre: camera.centre }, room);
  const centreAlong = (axis: 'x' | 'y', edge: 'left' | 'top', side: 'width' | 'height') => {
    const held = (from[axis] - before[edge]) / before[side];
    const spare = (OVERSHOOT * room[side]) / after[side];
    return clamp(held + (room[side] / 2 - to[axis]) / after[side], -spare, 1 + spare);
  };
  const centre = { x: centreAlong('x', 'left', 'width'), y: centreAlong('y', 'top', 'height') };
  return { zoom, centre };
}

export function zoomCamera(camera: Camera, scale: number, room: Room): Camera {
  const middle = { x: room.width / 2, y: room.height / 2 };
  return moveCamera(camera, { from: middle, to: middle, scale }, room);
}

export function extentOf(points: readonly SheetPoint[]) {
  const along = (axis: 'x' | 'y') => points.map((point) => point[axis]);
  const [xs, ys] = [along('x'), along('y')];
  return {
    min: { x: Math.min(...xs), y: Math.min(...ys) },
    max: { x: Math.max(...xs), y: Math.max(...ys) },
  };
}

/**
 * A camera that shows these points. Unless it is to look `closely`, it stays as it is while one of
 * them is in view, and never zooms in.
 */
export function cameraShowing(
  { points, closely }: { points: readonly SheetPoint[]; closely: boolean },
  camera: Camera,
  room: Room,
): Camera {
  const placement = placeDrawing(camera, room);
  const inView = ({ x, y }: ScreenPoint) => x >= 0 && y >= 0 && x <= room.width && y <= room.height;
  if (!closely && points.some((point) => inView(toScreen(point, placement)))) return camera;
  const { min, max } = extentOf(points);
  const closest = closely ? Math.max(camera.zoom, VISITING_ZOOM) : camera.zoom;
  return {
    zoom: clamp(0.5 / Math.max(max.x - min.x, max.y - min.y), FIT.zoom, closest),
    centre: { x: (min.x + max.x) / 2, y: (min.y + max.y) / 2 },
  };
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
