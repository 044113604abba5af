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

/** The types to tell `type` from. An archived one is among them, since its plots stay drawn. */
export const rivalsOf = <T extends Styled>(type: Pick<Styled, 'id'>, types: readonly T[]): T[] =>
  types.filter((other) => type.id === undefined || other.id !== type.id);

export const sameColour = (a: string, b: string): boolean => a.toUpperCase() === b.toUpperCase();

export const sameLook = (a: Styled, b: Styled): boolean =>
  a.shape === b.shape && a.symbol === b.symbol && sameColour(a.colour, b.colour);

type Named = Styled & { name: string };

const activeRivalsOf = <T extends Styled>(type: Styled, types: readonly T[]): T[] =>
  type.archived ? [] : rivalsOf(type, types).filter(({ archived }) => !archived);

export function isNameTaken(type: Named, types: readonly Named[]): boolean {
  const name = normaliseText(type.name);
  return activeRivalsOf(type, types).some((rival) => normaliseText(rival.name) === name);
}

export const isLookTaken = (type: Styled, types: readonly Styled[]): boolean =>
  activeRivalsOf(type, types).some((rival) => sameLook(type, rival));

/** Why `type` cannot be active beside `others`, which may include itself and archived types. */
export function typeConflict(type: Named, others: readonly Named[]): TypeConflict | null {
  if (isNameTaken(type, others)) return 'name-taken';
  return isLookTaken(type, others) ? 'look-taken' : null;
}
