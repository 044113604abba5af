import type { Plot } from '@repair-record/core';
import uuid from 'react-native-uuid';
import type { Replica } from './replica/Replica';
import type { Refusal, RefusalReason } from './replica/types';

export type RefusalGroup = readonly [Refusal, ...Refusal[]];

const CURABLE: readonly RefusalReason[] = ['parent-deleted', 'shape-changed', 'not-found'];

/** Plots of one type and drawing that were refused for one reason are dealt with together. */
export function groupRefusals(refusals: readonly Refusal[]): RefusalGroup[] {
  const groups = new Map<string, [Refusal, ...Refusal[]]>();
  for (const refusal of refusals) {
    const { id, entity, payload } = refusal.change;
    const key =
      entity === 'plot'
        ? [refusal.reason, payload.drawingId, payload.repairTypeId, payload.shape].join()
        : id;
    const group = groups.get(key);
    if (group) group.push(refusal);
    else groups.set(key, [refusal]);
  }
  return [...groups.values()];
}

export const plotsToPutBack = (group: readonly Refusal[]): Plot[] =>
  group.flatMap(({ change, reason }) =>
    change.entity === 'plot' && CURABLE.includes(reason) ? change.payload : [],
  );

export function putBack(
  replica: Replica,
  group: readonly Refusal[],
  target: Pick<Plot, 'drawingId' | 'repairTypeId'>,
): void {
  // A plot never leaves its drawing, so a moved one needs a new id. Deriving it keeps two devices
  // that put the same plot on the same drawing from doubling it.
  const idOf = ({ id, drawingId }: Plot) =>
    drawingId === target.drawingId ? id : String(uuid.v5(id, target.drawingId));
  replica.saveAll(
    'plot',
    plotsToPutBack(group).map((plot) => ({ ...plot, ...target, id: idOf(plot) })),
  );
  replica.dismiss(group);
}
