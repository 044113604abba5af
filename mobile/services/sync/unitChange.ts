import { totalsByType, type RepairType, type Unit } from '@repair-record/core';
import { currentReplica } from './current';

/** Each property's total of a type, in its unit and in another. Rejects if it needs a connection. */
export async function previewUnitChange(type: RepairType, unit: Unit) {
  const replica = currentReplica();
  return replica.properties().flatMap((property) => {
    const drawings = replica.drawingsOf(property.id);
    const plots = drawings.flatMap(({ id }) => replica.plotsOf(id));
    const [before] = totalsByType([type], drawings, plots);
    const [after] = totalsByType([{ ...type, unit }], drawings, plots);
    return before && after ? { property, before, after } : [];
  });
}
