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

/** Holds the `exact` number, in a format that makes it read as `shown`. */
export function numberCell(shown: string, exact: number | string = shown): CellObject {
  // _) pads the right edge. An indent would too, but LibreOffice drops it from some numbers.
  const format = `#,##0${/\.\d+/.exec(shown)?.[0].replace(/\d/g, '0') ?? ''}_)`;
  return { type: Number, value: Number(exact), format, align: 'right' };
}

export function signedCell(shown: string, exact: string): CellObject {
  // Otherwise a tiny difference would read as -0.00.
  const cell = numberCell(shown, Number(shown) === 0 ? 0 : exact);
  return { ...cell, format: `+${cell.format};-${cell.format};${cell.format}` };
}
