import * as v from 'valibot';
import { colourField, nameField } from '../fields';
import { rowFields, wholeNumber } from './shared';

/** In the order that types are listed. */
export const SHAPES = ['line', 'area', 'point'] as const;
export const SYMBOLS = ['circle', 'triangle', 'square', 'cross', 'diamond'] as const;
export const UNITS = ['count', 'sheet', 'm', 'm2'] as const;

export type Shape = (typeof SHAPES)[number];
export type MarkSymbol = (typeof SYMBOLS)[number];
export type Unit = (typeof UNITS)[number];

export const UNITS_BY_SHAPE: Record<Shape, readonly [Unit, ...Unit[]]> = {
  point: ['count', 'sheet'],
  line: ['m'],
  area: ['m2', 'count'],
};

/** What a black-and-white copy shows of a type. */
export type Mark = `${Shape}/${MarkSymbol}`;

export const markOf = ({ shape, symbol }: { shape: Shape; symbol: MarkSymbol }): Mark =>
  `${shape}/${symbol}`;

const MARKS = SHAPES.flatMap((shape) => SYMBOLS.map((symbol) => markOf({ shape, symbol })));

/** A type's key letter under each mark that it has had: 0 is A. */
const keyIndexesField = v.record(
  v.picklist(MARKS),
  v.pipe(wholeNumber, v.minValue(0), v.maxValue(9999)),
);

export type KeyIndexes = v.InferOutput<typeof keyIndexesField>;

export const repairTypeSchema = v.pipe(
  v.object({
    ...rowFields,
    name: nameField,
    shape: v.picklist(SHAPES),
    colour: colourField,
    symbol: v.picklist(SYMBOLS),
    unit: v.picklist(UNITS),
    archived: v.optional(v.boolean(), false),
    sortOrder: v.optional(wholeNumber, 0),
    keyIndexes: v.optional(keyIndexesField),
  }),
  v.check(({ shape, unit }) => UNITS_BY_SHAPE[shape].includes(unit), 'unit-not-for-shape'),
);
