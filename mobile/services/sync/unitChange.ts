import { totalsByType, type RepairType, type Unit, type UnitChange } from '@repair-record/core';
import { api } from '../api/client';
import { currentReplica, syncNow } from './current';
import type { Replica } from './replica/Replica';

async function measureHere(replica: Replica, propertyId: string, type: RepairType, unit: Unit) {
  const { holdings } = replica;
  const release = holdings.use(propertyId);
  try {
    await holdings.load(propertyId);
    const drawings = replica.drawingsOf(propertyId);
    const plots = drawings.flatMap(({ id }) => replica.plotsOf(id));
    const [before] = totalsByType([type], drawings, plots);
    const [after] = totalsByType([{ ...type, unit }], drawings, plots);
    return before ? [{ propertyId, before, after }] : [];
  } finally {
    release();
    holdings.unloadUnused();
  }
}

async function unitChanges(type: RepairType, unit: Unit): Promise<UnitChange[]> {
  const replica = currentReplica();
  const touched = replica
    .properties()
    .filter((property) =>
      replica.drawingsOf(property.id).some(({ id }) => replica.plotCountsOf(id)[type.id]),
    );
  if (!replica.downloaded || touched.some(({ id }) => replica.rows.isBehind(id))) {
    await syncNow();
    const params = { from: type.unit, to: unit };
    const url = `/repair-types/${type.id}/totals`;
    return (await api.get<{ totals: UnitChange[] }>(url, { params })).data.totals;
  }
  const changes: UnitChange[] = [];
  for (const { id } of touched) changes.push(...(await measureHere(replica, id, type, unit)));
  return changes;
}

/** Each property's total of a type, in two units. It needs the server if one is not on the device. */
export async function previewUnitChange(type: RepairType, unit: Unit) {
  const byProperty = new Map(
    (await unitChanges(type, unit)).map((each) => [each.propertyId, each]),
  );
  return currentReplica()
    .properties()
    .flatMap((property) => {
      const change = byProperty.get(property.id);
      return change ? { property, before: change.before, after: change.after } : [];
    });
}
