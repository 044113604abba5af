import { formatDecimal } from '@repair-record/core';
import type { CellObject } from 'write-excel-file/node';

/** Users' text, which stays text also when the cell is edited. */
export function textCell(text: string, style?: CellObject): CellObject {
  // A spreadsheet reads _x0041_ as a character's code unless its underscore is itself coded.
  const literal = text.replace(/_(?=x[\da-f]{4}_)/gi, '_x005F_');
  // write-excel-file keys its strings in a plain object, where "constructor" is already taken.
  // It strips the NUL when it writes.
  const value = literal in Object.prototype ? `${literal}\0` : literal;
  return { wrap: true, ...style, ...(text !== '' && { value, type: String, format: '@' }) };
}

/** Holds the unrounded number, and shows it rounded as the screen does. */
export function numberCell(exact: string, decimals: number, { signed = false } = {}): CellObject {
  const digits = decimals === 0 ? '#,##0' : `#,##0.${'0'.repeat(decimals)}`;
  // Otherwise a tiny difference would show as -0.00.
  const showsZero = Number(formatDecimal(exact, decimals)) === 0;
  return {
    type: Number,
    value: signed && showsZero ? 0 : Number(exact),
    format: signed ? `+${digits};-${digits};${digits}` : digits,
    align: 'right',
  };
}
