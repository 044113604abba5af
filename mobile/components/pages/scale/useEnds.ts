import {
  distance,
  lengthPx,
  toScreen,
  toSheet,
  type Drawing,
  type Placement,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { useState } from 'react';
import { clampToSheet } from '@/components/pages/viewer/camera';
import { dragVertex, spotUnder } from '@/components/pages/viewer/pointing';

/** How far a careful finger misses its mark, in screen points. */
const MISS = 2;

/** The error in lengths that a scale may bring. */
export const TRUSTED_ERROR = 0.01;

interface End {
  at: SheetPoint;
  /** How far off it may be, in the drawing's pixels, at the zoom at which it was last placed. */
  doubtPx: number;
  /** It has been shown close up, or was saved before. */
  checked: boolean;
}

export type Ends = ReturnType<typeof useEnds>;

/** The two ends of a known distance, and how far they can be trusted. */
export function useEnds(drawing: Drawing, saved: readonly SheetPoint[]) {
  const [ends, setEnds] = useState<End[]>(saved.map((at) => ({ at, doubtPx: 0, checked: true })));
  const [dragged, setDragged] = useState<SheetPoint[] | null>(null);
  const [active, setActive] = useState(0);
  const [visiting, setVisiting] = useState(false);
  const points = ends.map(({ at }) => at);
  const doubtAt = ({ width }: Placement) => (MISS * drawing.widthPx) / width;

  const replace = (index: number, end: End) => {
    setEnds(Object.assign([...ends], { [index]: end }));
    setActive(index);
  };
  const put = (index: number, at: SheetPoint, placement: Placement) => {
    const doubtPx = doubtAt(placement);
    // Moving an end from further away undoes its check.
    const checked = !!ends[index]?.checked && doubtPx <= ends[index].doubtPx;
    replace(index, { at, doubtPx, checked });
  };

  const error =
    ends.length < 2 ? 0 : (ends[0].doubtPx + ends[1].doubtPx) / lengthPx(points, drawing);
  const unchecked =
    visiting || error > TRUSTED_ERROR ? ends.findIndex(({ checked }) => !checked) : -1;

  return {
    points: dragged ?? points,
    /** The one that the arrows move. */
    active,
    error,
    /** The ends are being shown close up. */
    visiting,
    /** The end that must be seen close up before the scale is saved. */
    toCheck: unchecked < 0 ? undefined : unchecked,
    /** The drawing's width on screen at which both ends can be placed with room to spare. */
    closeWidth: () => (drawing.widthPx * 4 * MISS) / TRUSTED_ERROR / lengthPx(points, drawing),
    markChecked(index: number, placement: Placement) {
      replace(index, { ...ends[index], doubtPx: doubtAt(placement), checked: true });
      setVisiting(true);
    },
    clear() {
      setEnds([]);
      setVisiting(false);
    },
    tap(at: ScreenPoint, placement: Placement) {
      const spot = spotUnder(at, placement);
      if (!spot) return;
      const gaps = points.map((point) => distance(toScreen(point, placement), at));
      put(ends.length < 2 ? ends.length : gaps.indexOf(Math.min(...gaps)), spot, placement);
    },
    claimDrag: (from: ScreenPoint, placement: Placement) =>
      dragVertex(points, from, placement, {
        preview: setDragged,
        drop(moved) {
          const index = moved.findIndex((point, place) => point !== points[place]);
          if (index >= 0) put(index, moved[index], placement);
        },
      }),
    nudge(by: ScreenPoint, placement: Placement) {
      const { x, y } = toScreen(points[active], placement);
      put(active, clampToSheet(toSheet({ x: x + by.x, y: y + by.y }, placement)), placement);
    },
  };
}
