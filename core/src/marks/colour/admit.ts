import type { RepairType } from '../../model/entities';
import { LIMITS } from '../../model/limits';
import { isLookTaken, isNameTaken } from './conflicts';
import { suggestLook } from './suggest';

// Two administrators who cannot see each other's new type are offered the same look, and may think
// of the same name. Refusing the later type would refuse its plots too, so it is changed instead.

/** The type as it is or, if its look is taken, with the one that would be suggested now. */
export const withFreeLook = (type: RepairType, others: readonly RepairType[]): RepairType =>
  isLookTaken(type, others) ? { ...type, ...suggestLook(type.shape, others) } : type;

/** The type as it is or, if its name is taken, as "Name (2)". */
export function withFreeName(type: RepairType, others: readonly RepairType[]): RepairType {
  let named = type;
  for (let copy = 2; isNameTaken(named, others); copy++) {
    const suffix = ` (${copy})`;
    const stem = type.name.slice(0, LIMITS.nameLength - suffix.length);
    named = { ...type, name: stem.replace(/[\uD800-\uDBFF]$/, '') + suffix };
  }
  return named;
}
