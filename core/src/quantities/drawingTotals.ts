import type { Drawing, Plot, RepairType } from '../model/entities';
import { sameItems } from '../model/sameItems';
import { sumTotals, totalsByType, type TypeTotal } from './totals';

const RUN_LENGTH = 500;

/** By a run's first plot. */
const measured = new WeakMap<Plot, { inputs: unknown[]; totals: TypeTotal[] }>();

/**
 * One drawing's totals, for rows that keep their identity until they change. Runs of plots are
 * remembered, so that a tap measures a few hundred again, however many there are.
 */
export function totalsOfDrawing(
  types: readonly RepairType[],
  drawing: Drawing,
  plots: readonly Plot[],
): TypeTotal[] {
  const runs: TypeTotal[][] = [];
  for (let from = 0; from < plots.length; from += RUN_LENGTH) {
    const run = plots.slice(from, from + RUN_LENGTH);
    const inputs = [types, drawing, ...run];
    let known = measured.get(run[0]);
    if (!known || !sameItems(known.inputs, inputs)) {
      known = { inputs, totals: totalsByType(types, [drawing], run) };
      measured.set(run[0], known);
    }
    runs.push(known.totals);
  }
  return sumTotals(types, runs);
}
