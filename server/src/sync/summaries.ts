import {
  sumTotals,
  totalsByType,
  type Summary,
  type TypeTotal,
  type Unit,
  type UnitChange,
} from '@repair-record/core';
import type { Database } from '../db/tables';
import { notFound } from '../http/apiError';
import { childRecords, findRow, liveChildren, readRow } from './records';

// What a device needs to know of the properties that it does not hold.

const rowsOf = (db: Database, companyId: string, propertyId: string) =>
  db.selectFrom('records').where('companyId', '=', companyId).where('scope', '=', propertyId);

async function summarise(db: Database, companyId: string, id: string, seq: number) {
  const groups = await rowsOf(db, companyId, id)
    .select(({ fn }) => [
      'parentId',
      'lookup',
      fn.countAll<number>().as('count'),
      fn.max('updatedAt').as('updatedAt'),
    ])
    .groupBy(['parentId', 'lookup'])
    .execute();
  const summary: Summary = { id, seq, updatedAt: '', plots: {} };
  for (const { parentId, lookup, count, updatedAt } of groups) {
    if (updatedAt > summary.updatedAt) summary.updatedAt = updatedAt;
    if (lookup) (summary.plots[parentId] ??= {})[lookup] = count;
  }
  return summary;
}

/** Of the properties whose plots and items last changed in this range of sequence numbers. */
export async function summariesBetween(db: Database, companyId: string, from: number, to: number) {
  const properties = await childRecords(db, companyId, 'property')
    .select(({ selectFrom }) => [
      'id',
      selectFrom('records as held')
        .select(({ fn }) => fn.max('held.seq').as('seq'))
        .where('held.companyId', '=', companyId)
        .whereRef('held.scope', '=', 'records.id')
        .as('lastSeq'),
    ])
    .execute();
  const summaries: Summary[] = [];
  for (const { id, lastSeq } of properties) {
    if (lastSeq && lastSeq > from && lastSeq <= to) {
      summaries.push(await summarise(db, companyId, id, lastSeq));
    }
  }
  return summaries;
}

/** The total of a type in two units, for each property that has it. */
export async function unitChanges(
  db: Database,
  companyId: string,
  { id, from, to }: { id: string; from: Unit; to: Unit },
): Promise<UnitChange[]> {
  const type = await findRow(db, companyId, 'repairType', id);
  if (!type) throw notFound();
  const changes: UnitChange[] = [];
  for (const { id: propertyId } of await liveChildren(db, companyId, 'property')) {
    const totals: TypeTotal[][][] = [[], []];
    for (const drawing of await liveChildren(db, propertyId, 'drawing')) {
      const records = await rowsOf(db, companyId, propertyId)
        .select('body')
        .where('parentId', '=', drawing.id)
        .where('lookup', '=', id)
        .execute();
      const plots = records.map(({ body }) => readRow('plot', body));
      [from, to].forEach((unit, side) =>
        totals[side].push(totalsByType([{ ...type, unit }], [drawing], plots)),
      );
    }
    const [before, after] = totals.flatMap((perDrawing) => sumTotals([type], perDrawing));
    if (before) changes.push({ propertyId, before, after });
  }
  return changes;
}
