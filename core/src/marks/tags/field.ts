import { toScreen, type ScreenPoint } from '../../model/points';
import { symbolPlaces } from '../anchors';
import {
  boundsOf,
  clipSegment,
  holdsBox,
  holdsPoint,
  meet,
  type Bounds,
  type Box,
} from '../bounds';
import type { Figure, Framing } from '../figures';
import { leaderEnd, rootOf, type Tag } from './tag';

// What a cell holds. Above these bits is the serial of the first plot drawn through it.
export const TAG = 1;
export const LEADER = 2;
export const PLOT = 4;
/** A leader that passed here would seem to end here: at a point's dot, or just beside a tag. */
export const FALSE_END = 8;
const SEVERAL_PLOTS = 16;
const SERIAL_SHIFT = 5;

/** In symbol sizes. The gap is the wider, so that what is apart stays apart on a shifted grid. */
const CELL = 0.2;
const GAP = 0.26;

const markOf = ({ serial }: Figure): number => (serial << SERIAL_SHIFT) | PLOT;

/** A fine grid of what is already drawn, in which a test costs the same however full it is. */
export class Field {
  /** Tags stay within these. */
  readonly bounds: Bounds;
  /** The least room around a tag. */
  readonly gap: number;
  private readonly gridded: Bounds;
  private readonly perCell: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Int32Array;

  constructor(
    room: Box,
    readonly framing: Framing,
    private readonly controls?: Box,
  ) {
    const { symbolSize } = framing.metrics;
    this.bounds = boundsOf(room);
    this.gap = symbolSize * GAP;
    this.gridded = boundsOf(room, symbolSize);
    this.perCell = 1 / (symbolSize * CELL);
    this.columns = Math.ceil((room.width + 2 * symbolSize) * this.perCell) + 1;
    this.rows = Math.ceil((room.height + 2 * symbolSize) * this.perCell) + 1;
    this.cells = new Int32Array(this.columns * this.rows);
    if (controls) this.fill(boundsOf(controls), 0, TAG);
  }

  /** Whether all of a tag and its leader would be seen. Half of "×12" reads as "×1". */
  shows(tag: Tag): boolean {
    const isCovered = this.controls && meet(boundsOf(tag.box, this.gap), boundsOf(this.controls));
    return !isCovered && holdsBox(this.bounds, tag.box) && holdsPoint(this.bounds, rootOf(tag));
  }

  addFigure(figure: Figure): void {
    const { plot, pen, bounds, isLarge } = figure;
    const { placement, metrics } = this.framing;
    const mark = markOf(figure);
    if (pen.shape === 'point') return this.fill(bounds, metrics.dotRadius, mark | FALSE_END);
    if (pen.shape === 'area' && !isLarge) return this.fill(bounds, 0, mark);

    const { points } = plot;
    const closed = pen.shape === 'area';
    let from = toScreen(points[closed ? points.length - 1 : 0], placement);
    for (let i = closed ? 0 : 1; i < points.length; i++) {
      const to = toScreen(points[i], placement);
      this.trace(from, to, mark);
      from = to;
    }
    if (closed || !isLarge) return;
    for (const { x, y } of symbolPlaces(points, this.framing))
      this.fill({ left: x, top: y, right: x, bottom: y }, metrics.symbolSize / 2, mark);
  }

  addTag({ box, leaderFrom }: Tag): void {
    this.fill(boundsOf(box), 0, TAG);
    this.fill(boundsOf(box), this.gap / 2, FALSE_END);
    if (leaderFrom) this.trace(leaderFrom, leaderEnd(leaderFrom, box), LEADER);
  }

  /** Whether the box and its margin hold none of `kinds`, apart from the plot that it sits on. */
  isClear(box: Box, margin: number, kinds: number, seat?: Figure): boolean {
    const { cells, columns } = this;
    const own = seat ? markOf(seat) : 0;
    const ignored = ~((TAG | LEADER | FALSE_END) & ~kinds);
    const first = this.column(box.left - margin);
    const span = this.column(box.left + box.width + margin) - first;
    const lastRow = this.row(box.top + box.height + margin);
    for (let row = this.row(box.top - margin); row <= lastRow; row++) {
      for (let at = row * columns + first, end = at + span; at <= end; at++) {
        if (cells[at] & kinds && (cells[at] & ignored) !== own) return false;
      }
    }
    return true;
  }

  /** Whether another plot is drawn at this spot too. */
  isShared({ x, y }: ScreenPoint): boolean {
    return (this.cells[this.row(y) * this.columns + this.column(x)] & SEVERAL_PLOTS) !== 0;
  }

  /** How far a leader would run over other plots and leaders. Infinity if it meets any of `kinds`. */
  crossing(from: ScreenPoint, to: ScreenPoint, kinds: number, figure: Figure): number {
    const { cells, columns } = this;
    const own = markOf(figure);
    const dx = to.x - from.x;
    const dy = to.y - from.y;
    const steps = Math.ceil(Math.sqrt(dx * dx + dy * dy) * this.perCell * 1.5);
    let crossed = 0;
    let onOwn = 0;
    // It starts on its own dot, and stacked plots share the start of their leaders.
    for (let step = 5; step <= steps; step++) {
      const share = step / steps;
      const cell =
        cells[this.row(from.y + dy * share) * columns + this.column(from.x + dx * share)];
      if (cell & kinds) return Infinity;
      if (cell === own) onOwn++;
      else if (cell !== 0) crossed++;
    }
    // One that runs along its own crack would pass for more of the crack.
    return kinds && figure.pen.shape === 'line' && onOwn > 4 ? Infinity : crossed;
  }

  private column(x: number): number {
    const column = ((x - this.gridded.left) * this.perCell) | 0;
    return column < 0 ? 0 : column < this.columns ? column : this.columns - 1;
  }

  private row(y: number): number {
    const row = ((y - this.gridded.top) * this.perCell) | 0;
    return row < 0 ? 0 : row < this.rows ? row : this.rows - 1;
  }

  private put(at: number, mark: number): void {
    const cell = this.cells[at];
    const meetsPlot = mark & cell & PLOT && mark >> SERIAL_SHIFT !== cell >> SERIAL_SHIFT;
    this.cells[at] = cell | (meetsPlot ? SEVERAL_PLOTS | (mark & FALSE_END) : mark);
  }

  private fill({ left, top, right, bottom }: Bounds, margin: number, mark: number): void {
    const first = this.column(left - margin);
    const span = this.column(right + margin) - first;
    const lastRow = this.row(bottom + margin);
    for (let row = this.row(top - margin); row <= lastRow; row++)
      for (let at = row * this.columns + first, end = at + span; at <= end; at++)
        this.put(at, mark);
  }

  private trace(start: ScreenPoint, end: ScreenPoint, mark: number): void {
    const within = clipSegment(start, end, this.gridded);
    if (!within) return;
    const from = within[0];
    const dx = within[1].x - from.x;
    const dy = within[1].y - from.y;
    const steps = Math.ceil((Math.abs(dx) + Math.abs(dy)) * this.perCell * 1.7) || 1;
    for (let step = 0; step <= steps; step++) {
      const share = step / steps;
      this.put(
        this.row(from.y + dy * share) * this.columns + this.column(from.x + dx * share),
        mark,
      );
    }
  }
}
