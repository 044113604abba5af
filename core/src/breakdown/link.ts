import * as v from 'valibot';
import type { RepairType, SettlementItem } from '../model/entities';
import { unitsAgree } from '../quantities/units';
import { typedFactorField } from './cells';

export type Link = Required<Pick<SettlementItem, 'repairTypeId' | 'factor' | 'factorPer'>>;

export const asksFactor = (unit: string, type: RepairType | undefined): type is RepairType =>
  type !== undefined && !unitsAgree(unit, type.unit);

/** What an item stores of its type. A factor is kept only where the units differ. */
export function linkTo(type: RepairType | undefined, unit: string, typedFactor: string): Link {
  const factor = asksFactor(unit, type) ? v.parse(typedFactorField, typedFactor) : null;
  return { repairTypeId: type?.id ?? null, factor, factorPer: type && factor ? type.unit : null };
}
