import { distance, type ScreenPoint } from '@repair-record/core';
import type { CameraMove } from './camera';

const PAN_AFTER = 6;
export const TAP_TOLERANCE = 10;
const LONG_PRESS_MS = 500;

export interface Finger extends ScreenPoint {
  id: number;
}

/** A one-finger drag that a tool has taken in place of a pan. */
export interface Drag {
  move: (to: ScreenPoint) => void;
  finish: () => void;
  /** A second finger or the system interrupted: nothing may be left behind. */
  cancel: () => void;
}

export interface TouchListener {
  tap: (at: ScreenPoint, long: boolean) => void;
  claimDrag: (from: ScreenPoint) => Drag | null;
  moveCamera: (move: CameraMove) => void;
  settleCamera: () => void;
  restoreCamera: () => void;
}

type Touch =
  | { kind: 'pressing'; start: ScreenPoint; since: number }
  // A pan that has not left the tap tolerance, and may yet turn out to be a tap.
  | { kind: 'slipping'; start: ScreenPoint; since: number }
  | { kind: 'dragging'; drag: Drag }
  | { kind: 'navigating' };

function grip([first, second = first]: Finger[]) {
  const middle = { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
  return { middle, spread: Math.max(1, distance(first, second)) };
}

/**
 * Turns raw touches into taps, drags and camera moves. Nothing is placed until the last finger
 * lifts, so a pinch or a pan can never leave a vertex.
 */
export function trackTouches(listener: () => TouchListener, now: () => number = Date.now) {
  const fingers = new Map<number, Finger>();
  let touch: Touch | null = null;

  function down(landed: readonly Finger[]) {
    for (const finger of landed) fingers.set(finger.id, finger);
    if (!touch && fingers.size === 1) {
      touch = { kind: 'pressing', start: landed[0], since: now() };
      return;
    }
    if (touch?.kind === 'dragging') touch.drag.cancel();
    touch = { kind: 'navigating' };
  }

  function move(moved: readonly Finger[]) {
    if (!touch) return;
    const before = grip([...fingers.values()]);
    for (const finger of moved) if (fingers.has(finger.id)) fingers.set(finger.id, finger);
    const { middle, spread } = grip([...fingers.values()]);
    let from: ScreenPoint = before.middle;

    if (touch.kind === 'pressing') {
      if (distance(touch.start, middle) <= PAN_AFTER) return;
      from = touch.start;
      const drag = listener().claimDrag(from);
      touch = drag ? { kind: 'dragging', drag } : { ...touch, kind: 'slipping' };
    }
    if (touch.kind === 'dragging') return touch.drag.move(middle);
    if (touch.kind === 'slipping' && distance(touch.start, middle) > TAP_TOLERANCE) {
      touch = { kind: 'navigating' };
    }
    listener().moveCamera({ from, to: middle, scale: spread / before.spread });
  }

  function up(lifted: readonly Finger[]) {
    for (const finger of lifted) fingers.delete(finger.id);
    if (!touch || fingers.size > 0) return;
    const ended = touch;
    touch = null;
    if (ended.kind === 'dragging') return ended.drag.finish();
    if (ended.kind === 'navigating') return listener().settleCamera();
    if (ended.kind === 'slipping') listener().restoreCamera();
    listener().tap({ x: ended.start.x, y: ended.start.y }, now() - ended.since >= LONG_PRESS_MS);
  }

  function cancel() {
    if (touch?.kind === 'dragging') touch.drag.cancel();
    else if (touch) listener().settleCamera();
    touch = null;
    fingers.clear();
  }

  return { down, move, up, cancel };
}
