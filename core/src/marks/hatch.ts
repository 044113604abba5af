import { signedArea } from '../geometry/measure';
import type { MarkSymbol } from '../model/entities';
import type { SheetPoint } from '../model/points';
import type { Bounds } from './bounds';
import type { Framing } from './figures';
import { moveTo, numbers, position } from './pathText';

type Rings = readonly (readonly SheetPoint[])[];

/** In eighths of a turn, clockwise from level. The circle's lines are rows of dots. */
const SLOPES: Record<MarkSymbol, readonly number[]> = {
  circle: [0],
  triangle: [-1],
  square: [0, 2],
  cross: [-1, 1],
  diamond: [1],
};

/** Evenly spaced lines of one slope, where they lie within `view` and any of the rings. */
function rule(rings: Rings, slope: number, dotted: boolean, view: Bounds, framing: Framing) {
  const { left, top, width, height } = framing.placement;
  const spacing = framing.metrics.hatchSpacing;
  // Measured in spacings from the drawing's corner, so that a pan leaves the hatch on the wall.
  const cos = Math.cos((slope * Math.PI) / 4);
  const sin = Math.sin((slope * Math.PI) / 4);
  const turned = (x: number, y: number) => ({
    along: (x * cos + y * sin) / spacing,
    across: (y * cos - x * sin) / spacing,
  });
  const corners = [view.left, view.right].flatMap((x) =>
    [view.top, view.bottom].map((y) => turned(x - left, y - top)),
  );
  const [alongs, acrosses] = [corners.map((c) => c.along), corners.map((c) => c.across)];
  const [firstLine, lastLine] = [Math.ceil(Math.min(...acrosses)), Math.max(...acrosses)];
  const [viewStart, viewEnd] = [Math.min(...alongs), Math.max(...alongs)];

  const crossings: { along: number; winding: number }[][] = [];
  for (const ring of rings) {
    const sense = Math.sign(signedArea(ring));
    let from = turned(ring[ring.length - 1].x * width, ring[ring.length - 1].y * height);
    for (const { x, y } of ring) {
      const to = turned(x * width, y * height);
      const rise = to.across - from.across;
      const end = Math.min(Math.max(from.across, to.across), lastLine);
      let line = Math.max(Math.ceil(Math.min(from.across, to.across)), firstLine);
      for (; line < end; line++) {
        const along = from.along + ((line - from.across) / rise) * (to.along - from.along);
        (crossings[line - firstLine] ??= []).push({ along, winding: Math.sign(rise) * sense });
      }
      from = to;
    }
  }

  const nextDot = `m${numbers(spacing - 0.01)} 0h.01`;
  let d = '';
  crossings.forEach((met, index) => {
    const across = firstLine + index;
    const xAt = (along: number) => left + (along * cos - across * sin) * spacing;
    const yAt = (along: number) => top + (along * sin + across * cos) * spacing;
    let depth = 0;
    let start = 0;
    for (const { along, winding } of met.sort((a, b) => a.along - b.along)) {
      if (depth === 0) start = Math.max(along, viewStart);
      depth += winding;
      if (dotted) start = Math.ceil(start);
      const end = Math.min(along, viewEnd);
      if (depth !== 0 || end <= start) continue;
      d += moveTo(xAt(start), yAt(start));
      d += dotted ? 'h.01' + nextDot.repeat(end - start) : position(xAt(end), yAt(end));
    }
  });
  return d;
}

/** A symbol's own hatch as plain strokes, laid once where rings overlap. */
export const hatchPath = (symbol: MarkSymbol, rings: Rings, view: Bounds, framing: Framing) =>
  SLOPES[symbol].map((slope) => rule(rings, slope, symbol === 'circle', view, framing)).join('');
