import type { Placement, ScreenPoint } from '@repair-record/core';
import type { ToolSignal } from './touchTracker';

/** A one-finger drag that a tool has taken in place of a pan. */
export interface Drag {
  move: (to: ScreenPoint) => void;
  finish: () => void;
  /** A second finger or the system interrupted: nothing may be left behind. */
  cancel: () => void;
}

export interface Tools {
  onTap: (at: ScreenPoint, placement: Placement) => void;
  /** Asked when a finger lands, so it must change nothing until the drag moves. */
  claimDrag: (from: ScreenPoint, placement: Placement) => Drag | null;
}

/** Hands the tracker's signals to the tools, and reports each press whose drag they decline. */
export function relayToTools(decline: (press: number) => void) {
  let drag: Drag | null = null;
  let moved = false;

  function release(how: 'finish' | 'cancel') {
    if (moved) drag?.[how]();
    drag = null;
    moved = false;
  }

  return (signal: ToolSignal, tools: Tools, placement: Placement): void => {
    if (signal.kind === 'drag') {
      moved = true;
      return signal.path.forEach((to) => drag?.move(to));
    }
    release(signal.kind === 'drop' ? 'finish' : 'cancel');
    if (signal.kind === 'tap') tools.onTap(signal.at, placement);
    if (signal.kind === 'press') {
      drag = tools.claimDrag(signal.at, placement);
      if (!drag) decline(signal.number);
    }
  };
}
