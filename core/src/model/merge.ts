import type { Plot, Row } from './entities';

/** The time of an edit: now, but later than the version it edits, whatever the clock says. */
export function stampAfter(previous: string | undefined, now: number): string {
  return new Date(previous ? Math.max(now, Date.parse(previous) + 1) : now).toISOString();
}

/** A fast clock must not win every later conflict, so the server pulls a future time back. */
export function acceptedStamp(sent: string, stored: string | undefined, now: number): string {
  return Date.parse(sent) > now ? stampAfter(stored, now) : sent;
}

const tieBreakKey = (plot: Plot): string =>
  JSON.stringify([plot.deleted, plot.repairTypeId, plot.count, plot.note, plot.points]);

/** The last write wins. Equal times are settled by content, so arrival order never matters. */
export function plotWins(incoming: Plot, stored: Plot): boolean {
  const lead = Date.parse(incoming.updatedAt) - Date.parse(stored.updatedAt);
  return lead === 0 ? tieBreakKey(incoming) >= tieBreakKey(stored) : lead > 0;
}

/** Lays changed fields over a row other than a plot. A deleted row stays as it is. */
export function mergeFields<R extends Row>(stored: R | undefined, changed: Partial<R>): R {
  if (stored && 'deleted' in stored && stored.deleted) return stored;
  return { ...stored, ...changed } as R;
}
