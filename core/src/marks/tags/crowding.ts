import type { Bounds } from '../bounds';
import type { Figure } from '../figures';

/** Gives how many of these figures lie in the nine squares of this side around any one. */
export function crowdingAmong(
  figures: readonly Figure[],
  view: Bounds,
  side: number,
): (figure: Figure) => number {
  const lastColumn = Math.floor((view.right - view.left) / side);
  const lastRow = Math.floor((view.bottom - view.top) / side);
  const stride = lastColumn + 3;
  const squareOf = ({ bounds }: Figure): number => {
    const column = Math.floor(((bounds.left + bounds.right) / 2 - view.left) / side);
    const row = Math.floor(((bounds.top + bounds.bottom) / 2 - view.top) / side);
    return (
      (Math.max(0, Math.min(row, lastRow)) + 1) * stride +
      Math.max(0, Math.min(column, lastColumn)) +
      1
    );
  };
  const counts = new Int32Array(stride * (lastRow + 3));
  for (let i = 0; i < figures.length; i++) counts[squareOf(figures[i])]++;
  const threeAt = (at: number) => counts[at - 1] + counts[at] + counts[at + 1];
  return (figure) => {
    const at = squareOf(figure);
    return threeAt(at - stride) + threeAt(at) + threeAt(at + stride);
  };
}

export const crowdedFirst = (
  figures: readonly Figure[],
  crowding: (figure: Figure) => number,
): Figure[] =>
  figures
    .map((figure) => ({ figure, crowd: crowding(figure) }))
    .sort((a, b) => b.crowd - a.crowd || (a.figure.plot.id < b.figure.plot.id ? -1 : 1))
    .map(({ figure }) => figure);
