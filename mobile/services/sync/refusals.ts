import {
  ENTITY_TABLE,
  isDeleted,
  parentIdOf,
  plotSchema,
  totalsByType,
  type Drawing,
  type Entity,
  type Fields,
  type Plot,
  type RepairType,
} from '@repair-record/core';
import uuid from 'react-native-uuid';
import * as v from 'valibot';
import type { Replica } from './replica/Replica';
import type { Refusal, RefusalReason } from './replica/types';

export type RefusalGroup = readonly [Refusal, ...Refusal[]];

const CURABLE: readonly RefusalReason[] = ['parent-deleted', 'shape-changed', 'not-found'];
const CHOOSABLE: readonly RefusalReason[] = [
  'overruled',
  'replaced',
  'edited-deleted',
  'deleted-edited',
];

/** The member can still have the value that was not kept. */
export const offersChoice = ({ reason }: Refusal): boolean => CHOOSABLE.includes(reason);

export const isEdit = ({ change }: Refusal): boolean => Object.keys(change.base ?? {}).length > 0;

/** The row with the values that were not kept, as far as it is known. */
export const rowOf = ({ row, change }: Refusal): Fields & { id: string } => ({
  ...row,
  ...change.payload,
});

/** Plots of one type and drawing that were refused for one reason are dealt with together. */
export function groupRefusals(refusals: readonly Refusal[]): RefusalGroup[] {
  const groups = new Map<unknown, [Refusal, ...Refusal[]]>();
  for (const refusal of refusals) {
    const { drawingId, repairTypeId, shape, deleted } = rowOf(refusal);
    const key =
      refusal.change.entity === 'plot' && !offersChoice(refusal)
        ? [refusal.reason, drawingId, repairTypeId, shape, !deleted].join()
        : refusal;
    if (!groups.get(key)?.push(refusal)) groups.set(key, [refusal]);
  }
  return [...groups.values()];
}

/** The row as it is known here. One that the server never took is known only from its refusal. */
export function knownRow(replica: Replica, entity: Entity, id: string): Fields | undefined {
  const refusal = () => replica.refused().find(({ change }) => change.payload.id === id);
  const latest = replica.latest(entity, id);
  const refused = latest ? undefined : refusal();
  return latest ?? (refused && rowOf(refused));
}

/** The deleted drawing or property that stands in the way of a row. */
export function deletedAround(replica: Replica, entity: Entity, row: Fields): string | undefined {
  const { parent, children } = ENTITY_TABLE[entity];
  const id = String(row.id);
  if (children.length > 0 && isDeleted(replica.rows.get(entity, id))) return id;
  const above = parent && knownRow(replica, parent.entity, parentIdOf(entity, row) ?? '');
  return above && deletedAround(replica, parent.entity, above);
}

/** Saves the value that was not kept, as a new edit. `agrees` is asked with the plots at hand. */
export function takeOtherValue(replica: Replica, refusal: Refusal, agrees = async () => true) {
  const { entity, payload } = refusal.change;
  return withProperty(replica, replica.propertyOf(entity, rowOf(refusal)), async () => {
    if (!(await agrees())) return;
    // Should the plot not be on the device, its parent still tells where the change belongs.
    const field = ENTITY_TABLE[entity].parent?.field;
    replica.saveAll(entity, [{ ...payload, ...(field && { [field]: rowOf(refusal)[field] }) }]);
    replica.dismiss([refusal]);
  });
}

async function withProperty(replica: Replica, propertyId: string | undefined, work: () => unknown) {
  const opened = propertyId ? replica.open(propertyId) : undefined;
  try {
    await opened?.loaded;
    await work();
  } finally {
    opened?.release();
  }
}

export const plotsToPutBack = (group: readonly Refusal[]): Plot[] =>
  group.flatMap((refusal) => {
    if (refusal.change.entity !== 'plot' || !CURABLE.includes(refusal.reason)) return [];
    // The server keeps an edited plot with its deleted drawing, so a copy could count twice.
    if (refusal.reason === 'parent-deleted' && isEdit(refusal)) return [];
    const plot = v.safeParse(plotSchema, rowOf(refusal));
    return plot.success && !plot.output.deleted ? plot.output : [];
  });

export interface Target {
  drawing: Drawing;
  type: RepairType;
}

/** What the plots add up to where they were drawn, and at the target. */
export function totalsBeforeAndAfter(replica: Replica, plots: Plot[], { drawing, type }: Target) {
  const totalOn = (sheet: Drawing) => {
    const moved = plots.map((plot) => ({ ...plot, drawingId: sheet.id, repairTypeId: type.id }));
    return totalsByType([type], [{ ...sheet, deleted: false }], moved)[0];
  };
  // An erased drawing no longer has its size and scale.
  const origin = v.safeParse(
    ENTITY_TABLE.drawing.schema,
    knownRow(replica, 'drawing', plots[0].drawingId),
  );
  return {
    before: origin.success ? totalOn(origin.output as Drawing) : undefined,
    after: totalOn(drawing),
  };
}

export function putBack(replica: Replica, group: readonly Refusal[], { drawing, type }: Target) {
  // A plot never leaves its drawing, so a moved one needs a new id. Deriving it keeps two devices
  // that put the same plot on the same drawing from doubling it.
  const idOf = ({ id, drawingId }: Plot) =>
    drawingId === drawing.id ? id : String(uuid.v5(id, drawing.id));
  const place = { drawingId: drawing.id, repairTypeId: type.id };
  return withProperty(replica, drawing.propertyId, () => {
    replica.saveAll(
      'plot',
      plotsToPutBack(group).map((plot) => ({ ...plot, ...place, id: idOf(plot) })),
    );
    replica.dismiss(group);
  });
}
