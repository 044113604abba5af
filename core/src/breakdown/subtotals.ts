import { numberIn } from './cells';
import { isTotalLine, type Line } from './lines';

const amountOf = (line: Line): number => Number(numberIn(line.amount));

const isLump = (line: Line): boolean => line.unitPrice === '' && amountOf(line) !== 0;

/**
 * The lines whose only figure is the sum of the items just below or above them, whatever they are
 * called. Saved as lump sums, they would count those items twice.
 */
export function subtotalsIn(lines: readonly Line[]): Set<Line> {
  const counted = lines.filter((line) => !isTotalLine(line) && amountOf(line) !== 0);
  const amounts = counted.map(amountOf);
  const lumps = [...counted.keys()].filter((at) => isLump(counted[at]));

  function find(fewestItems: number): number[] {
    const found = new Set<number>();
    const sumsUp = (at: number, step: number): boolean => {
      let [sum, count, hasRate] = [0, 0, false];
      for (let next = at + step; next in counted; next += step) {
        if (found.has(next)) continue;
        sum += amounts[next];
        hasRate ||= counted[next].unitPrice !== '';
        if (++count >= fewestItems && hasRate && Math.abs(sum - amounts[at]) < 1) return true;
      }
      return false;
    };
    // Inner groups first, so that outer ones pass over their subtotals.
    for (const at of [...lumps].reverse()) if (sumsUp(at, 1)) found.add(at);
    for (const at of lumps) if (sumsUp(at, -1)) found.add(at);
    return [...found];
  }

  // One equal neighbour is chance, unless the paste is known to carry its subtotals this way.
  const subtotals = find(2).length > 0 ? find(1) : [];
  return new Set(subtotals.map((at) => counted[at]));
}
