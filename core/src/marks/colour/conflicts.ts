import type { MarkSymbol, RepairType } from '../../model/entities';
import { normaliseText } from '../../model/text';

export interface Look {
  colour: string;
  symbol: MarkSymbol;
}

/** As much of a type as decides how it is drawn. One that is not saved yet has no id. */
export type Styled = Look &
  Pick<RepairType, 'shape'> &
  Partial<Pick<RepairType, 'id' | 'archived'>>;

type TypeConflict = 'name-taken' | 'look-taken';

/** The active types that `type` must differ from. */
export const rivalsOf = <T extends Styled>(type: Pick<Styled, 'id'>, types: readonly T[]): T[] =>
  types.filter((other) => !other.archived && (type.id === undefined || other.id !== type.id));

export const sameColour = (a: string, b: string): boolean => a.toUpperCase() === b.toUpperCase();

export const sameLook = (a: Styled, b: Styled): boolean =>
  a.shape === b.shape && a.symbol === b.symbol && sameColour(a.colour, b.colour);

/** Why `type` cannot be active beside `others`, which may include itself and archived types. */
export function typeConflict(
  type: Styled & { name: string },
  others: readonly (Styled & { name: string })[],
): TypeConflict | null {
  if (type.archived) return null;
  const rivals = rivalsOf(type, others);
  const name = normaliseText(type.name);
  if (rivals.some((rival) => normaliseText(rival.name) === name)) return 'name-taken';
  return rivals.some((rival) => sameLook(type, rival)) ? 'look-taken' : null;
}
