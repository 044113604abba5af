import type { Bounds } from './anchors';
import type { Framing } from './tiles';

/** Anything narrower than a cell that peeps out between marks is too small to see. */
const CELLS_PER_SYMBOL = 7;
/** How far a footprint reaches from its centre, in cells. A row of it fits one 32-bit word. */
const REACH = 11;
const BORDER = 32;

/** A figure as one bit a cell, in rows from `top` downward. */
export interface Footprint {
  readonly top: number;
  readonly rows: Int32Array;
}

/** Which cells of the viewport are not yet under an opaque mark, as one bit each. */
export class Cover {
  readonly cellSize: number;
  private readonly columns: number;
  private readonly stride: number;
  private readonly open: Int32Array;

  constructor({ viewport, metrics }: Framing) {
    this.cellSize = metrics.symbolSize / CELLS_PER_SYMBOL;
    this.columns = Math.ceil(viewport.width / this.cellSize);
    this.stride = Math.ceil((this.columns + 2 * BORDER) / 32) + 1;
    const row = new Int32Array(this.stride);
    for (let bit = BORDER; bit < BORDER + this.columns; bit++) row[bit >> 5] |= 1 << bit;
    this.open = new Int32Array(this.stride * Math.ceil(viewport.height / this.cellSize));
    for (let at = 0; at < this.open.length; at += this.stride) this.open.set(row, at);
  }

  /** `contains` tests a point that is measured from the figure's centre. */
  footprint(contains: (x: number, y: number) => boolean): Footprint {
    const rows = Array.from({ length: 2 * REACH + 1 }, (_, row) => {
      let bits = 0;
      for (let column = 0; column <= 2 * REACH; column++) {
        const inside = contains((column - REACH) * this.cellSize, (row - REACH) * this.cellSize);
        if (inside) bits |= 1 << column;
      }
      return bits;
    });
    return { top: rows.findIndex(Boolean) - REACH, rows: Int32Array.from(rows.filter(Boolean)) };
  }

  /** Whether any of the figure is open, with its centre here. With `close`, it is then covered. */
  meets(x: number, y: number, { top, rows }: Footprint, close = false): boolean {
    const { open, stride, cellSize } = this;
    const column = Math.floor(x / cellSize);
    if (column < -REACH || column >= this.columns + REACH) return false;
    const bit = column - REACH + BORDER;
    const shift = bit & 31;
    let at = (Math.floor(y / cellSize) + top) * stride + (bit >> 5);
    let met = false;
    for (let row = 0; row < rows.length && at < open.length; row++, at += stride) {
      if (at < 0) continue;
      const low = open[at] & (rows[row] << shift);
      const high = open[at + 1] & ((rows[row] >>> 1) >>> (31 - shift));
      if (!(low | high)) continue;
      if (!close) return true;
      met = true;
      open[at] ^= low;
      open[at + 1] ^= high;
    }
    return met;
  }

  /** Whether any cell is open within `margin` of the box. */
  meetsBox({ left, top, right, bottom }: Bounds, margin: number): boolean {
    const { open, stride, cellSize } = this;
    const first = Math.max(0, Math.floor((left - margin) / cellSize)) + BORDER;
    const last = Math.min(this.columns, Math.floor((right + margin) / cellSize)) + BORDER;
    const from = Math.max(0, Math.floor((top - margin) / cellSize)) * stride;
    const to = Math.min(open.length, (Math.floor((bottom + margin) / cellSize) + 1) * stride);
    for (let word = first >> 5; word <= last >> 5; word++) {
      const fromFirst = word === first >> 5 ? -1 << first : -1;
      const upToLast = word === last >> 5 ? -1 >>> (31 - (last & 31)) : -1;
      const mask = fromFirst & upToLast;
      for (let at = from + word; at < to; at += stride) if (open[at] & mask) return true;
    }
    return false;
  }
}
