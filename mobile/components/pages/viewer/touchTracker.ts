import type { ScreenPoint } from '@repair-record/core';
import type { CameraMove } from './camera';

// Worklets on plain data, so that the UI thread can tell a pan from a tap while the app is busy.

const TAP_TOLERANCE = 10;
/** With a pen in use, a hand that lands this soon after it, or rests this long, is a palm. */
const PALM_MS = { afterPen: 1000, resting: 500 };

export interface Contact extends ScreenPoint {
  id: number;
}

export interface TouchInput {
  phase: 'down' | 'move' | 'up' | 'cancel';
  contacts: readonly Contact[];
  pen: boolean;
  time: number;
}

/** What the tools hear. A `press` is answered by taking its drag, or by declining its number. */
export type ToolSignal =
  | { kind: 'press'; at: ScreenPoint; number: number }
  | { kind: 'drag'; path: ScreenPoint[] }
  | { kind: 'tap'; at: ScreenPoint }
  | { kind: 'drop' | 'abandon' };

export type Signal = ToolSignal | { kind: 'move'; move: CameraMove } | { kind: 'rest' };

export interface Tracker {
  phase: 'idle' | 'pressing' | 'dragging' | 'navigating';
  /** Those that count: a palm is not among them. */
  contacts: readonly Contact[];
  /** Where the contact has been while it could still be a tap. */
  trail: ScreenPoint[];
  presses: number;
  since: number;
  pen: boolean;
  penLiftedAt: number | null;
}

export const NO_TOUCH: Tracker = {
  phase: 'idle',
  contacts: [],
  trail: [],
  presses: 0,
  since: 0,
  pen: false,
  penLiftedAt: null,
};

type Outcome = [Tracker, ...Signal[]];

function grip(contacts: readonly Contact[]) {
  'worklet';
  const first = contacts[0];
  const second = contacts[1] ?? first;
  return {
    middle: { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 },
    spread: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

function followsPen({ pen, penLiftedAt, since }: Tracker): boolean {
  'worklet';
  return !pen && penLiftedAt !== null && since - penLiftedAt < PALM_MS.afterPen;
}

function land(tracker: Tracker, { contacts, pen, time }: TouchInput): Outcome {
  'worklet';
  if (tracker.pen) return [tracker];
  const all = pen ? contacts.slice(0, 1) : [...tracker.contacts, ...contacts];
  if (all.length > 1) {
    return [{ ...tracker, phase: 'navigating', contacts: all }, { kind: 'abandon' }];
  }
  const at = grip(all).middle;
  const presses = tracker.presses + 1;
  const pressing: Tracker = {
    ...tracker,
    phase: 'pressing',
    contacts: all,
    trail: [at],
    presses,
    since: time,
    pen,
  };
  const press: Signal = { kind: 'press', at, number: presses };
  // A pen takes over from the hand that holds it.
  return tracker.phase === 'navigating' ? [pressing, { kind: 'rest' }, press] : [pressing, press];
}

function travel(tracker: Tracker, moved: readonly Contact[], mayDrag: boolean): Outcome {
  'worklet';
  const contacts = tracker.contacts.map((held) => moved.find(({ id }) => id === held.id) ?? held);
  const { middle, spread } = grip(contacts);
  if (tracker.phase === 'navigating') {
    const before = grip(tracker.contacts);
    const move = { from: before.middle, to: middle, scale: spread / before.spread };
    return [
      { ...tracker, contacts },
      { kind: 'move', move },
    ];
  }
  const start = tracker.trail[0];
  const pressing = tracker.phase === 'pressing';
  if (pressing && Math.hypot(middle.x - start.x, middle.y - start.y) <= TAP_TOLERANCE) {
    return [{ ...tracker, contacts, trail: [...tracker.trail, middle] }];
  }
  if (mayDrag && !followsPen(tracker)) {
    const path = pressing ? [...tracker.trail.slice(1), middle] : [middle];
    return [
      { ...tracker, contacts, phase: 'dragging' },
      { kind: 'drag', path },
    ];
  }
  const move = { from: start, to: middle, scale: 1 };
  return [
    { ...tracker, contacts, phase: 'navigating' },
    { kind: 'move', move },
  ];
}

function lift(tracker: Tracker, { phase, contacts: lifted, time }: TouchInput): Outcome {
  'worklet';
  const contacts = tracker.contacts.filter((held) => !lifted.some(({ id }) => id === held.id));
  if (contacts.length > 0) return [{ ...tracker, contacts }];
  const penLiftedAt = tracker.pen ? time : tracker.penLiftedAt;
  const idle: Tracker = { ...tracker, phase: 'idle', contacts, pen: false, penLiftedAt };
  if (tracker.phase === 'navigating') return [idle, { kind: 'rest' }];
  if (phase === 'cancel') return [idle, { kind: 'abandon' }];
  if (tracker.phase === 'dragging') return [idle, { kind: 'drop' }];
  const rested = !tracker.pen && penLiftedAt !== null && time - tracker.since > PALM_MS.resting;
  return rested || followsPen(tracker) ? [idle] : [idle, { kind: 'tap', at: tracker.trail[0] }];
}

/**
 * Turns raw touches into taps, drags and camera moves. Nothing is placed until the last finger
 * lifts, so a pinch or a pan can never leave a vertex. `mayDrag` is false once it is known that no
 * tool wants this press.
 */
export function track(tracker: Tracker, input: TouchInput, mayDrag: boolean): Outcome {
  'worklet';
  if (input.phase === 'down') return land(tracker, input);
  if (tracker.phase === 'idle') return [tracker];
  return input.phase === 'move' ? travel(tracker, input.contacts, mayDrag) : lift(tracker, input);
}
