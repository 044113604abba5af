import { UNITS, type Unit } from '../model/entities';
import { normaliseText } from '../model/text';

// In normalised form, where ㎡ and m² are both m2.
const SPELLINGS: Record<Unit, RegExp> = {
  m: /^(m|lm|metres?|meters?|メートル)$/,
  m2: /^(m\^?2|sq\.?m|square(metres?|meters?)|平米|平方メートル)$/,
  sheet: /^(sheets?|tiles?|枚)$/,
  count: /^(count|nos?|nr|pcs?|pieces?|each|ea|places?|[箇ヶケかカヵ個]所|個)$/,
};

/** The unit that an estimate's spelling stands for, if it is one of ours. */
export function readUnit(written: string): Unit | null {
  const spelling = normaliseText(written).replace(/\.$/, '');
  return UNITS.find((unit) => SPELLINGS[unit].test(spelling)) ?? null;
}

/** Whether an estimate's unit is a type's. A blank one is. */
export const unitsAgree = (written: string, unit: Unit): boolean =>
  written.trim() === '' || readUnit(written) === unit;

/** Whether two estimates' spellings stand for one unit. */
export const sameUnit = (a: string, b: string): boolean =>
  (readUnit(a) ?? normaliseText(a)) === (readUnit(b) ?? normaliseText(b));
