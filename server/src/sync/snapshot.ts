import {
  bySortOrder,
  byTypeOrder,
  type Drawing,
  type Plot,
  type Property,
  type RepairType,
  type SettlementItem,
} from '@repair-record/core';
import type { AppContext } from '../context';
import type { Database } from '../db/tables';
import { readConsistently } from '../db/transactions';
import { notFound } from '../http/apiError';
import { findRow, liveChildren } from './records';

/** Live rows only, in the order that the app lists them. Archived types are included. */
export interface PropertySnapshot {
  property: Property;
  types: RepairType[];
  drawings: Drawing[];
  plots: Plot[];
  settlementItems: SettlementItem[];
}

/** Throws `not-found` unless the company has that property. */
export async function readProperty(
  db: Database,
  companyId: string,
  propertyId: string,
): Promise<Property> {
  const property = await findRow(db, companyId, 'property', propertyId);
  if (!property || property.deleted) throw notFound();
  return property;
}

export function readPropertySnapshot(
  { db }: AppContext,
  companyId: string,
  propertyId: string,
): Promise<PropertySnapshot> {
  return readConsistently(db, async (tx) => {
    const property = await readProperty(tx, companyId, propertyId);
    const types = (await liveChildren(tx, companyId, 'repairType')).sort(byTypeOrder);
    const drawings = (await liveChildren(tx, propertyId, 'drawing')).sort(bySortOrder);
    const items = await liveChildren(tx, propertyId, 'settlementItem');
    const plots: Plot[][] = [];
    for (const drawing of drawings) plots.push(await liveChildren(tx, drawing.id, 'plot'));
    const settlementItems = items.sort(bySortOrder);
    return { property, types, drawings, plots: plots.flat(), settlementItems };
  });
}
