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
  }),
  v.check(({ shape, unit }) => UNITS_BY_SHAPE[shape].includes(unit), 'unit-not-for-shape'),
);
