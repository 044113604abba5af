import * as v from 'valibot';
import {
  colourField,
  countField,
  decimalField,
  idField,
  labelField,
  nameField,
  noteField,
  timeField,
} from './fields';
import { LIMITS } from './limits';
import type { SheetPoint } from './points';

/** In the order that types are listed. */
export const SHAPES = ['line', 'area', 'point'] as const;
export const SYMBOLS = ['circle', 'triangle', 'square', 'cross', 'diamond'] as const;
export const UNITS = ['count', 'sheet', 'm', 'm2'] as const;
export const DRAWING_KINDS = ['elevation', 'plan'] as const;

export type Shape = (typeof SHAPES)[number];
export type MarkSymbol = (typeof SYMBOLS)[number];
export type Unit = (typeof UNITS)[number];
export type DrawingKind = (typeof DRAWING_KINDS)[number];

export const UNITS_BY_SHAPE: Record<Shape, readonly [Unit, ...Unit[]]> = {
  point: ['count', 'sheet'],
  line: ['m'],
  area: ['m2', 'count'],
};

const wholeNumber = v.pipe(v.number(), v.safeInteger());
const positiveWholeNumber = v.pipe(wholeNumber, v.minValue(1));
const fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
const sheetPoint: v.GenericSchema<SheetPoint> = v.object({ x: fraction, y: fraction });

const rowFields = { id: idField, updatedAt: timeField };
const deletableRowFields = { ...rowFields, deleted: v.optional(v.boolean(), false) };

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

export const propertySchema = v.object({
  ...deletableRowFields,
  name: nameField,
  siteLabel: v.optional(labelField, ''),
  notes: v.optional(noteField, ''),
});

export const drawingSchema = v.object({
  ...deletableRowFields,
  propertyId: idField,
  name: nameField,
  kind: v.picklist(DRAWING_KINDS),
  imageRef: v.pipe(v.string(), v.maxLength(LIMITS.nameLength)),
  widthPx: positiveWholeNumber,
  heightPx: positiveWholeNumber,
  sourcePage: v.optional(v.nullable(positiveWholeNumber), null),
  metresPerPixel: v.optional(
    v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(1_000_000))),
    null,
  ),
  sortOrder: v.optional(wholeNumber, 0),
});

export const plotSchema = v.object({
  ...deletableRowFields,
  drawingId: idField,
  repairTypeId: idField,
  // What was drawn. Three vertices alone cannot tell a line from an area if the type changes.
  shape: v.optional(v.picklist(SHAPES)),
  points: v.pipe(v.array(sheetPoint), v.maxLength(LIMITS.verticesPerPlot, 'too-many-points')),
  count: v.optional(countField, 1),
  note: v.optional(noteField, ''),
});

export const settlementItemSchema = v.object({
  ...deletableRowFields,
  propertyId: idField,
  item: nameField,
  spec: v.optional(labelField, ''),
  unit: v.optional(labelField, ''),
  contractQty: v.optional(v.nullable(decimalField), null),
  unitPrice: v.optional(v.nullable(decimalField), null),
  repairTypeId: v.optional(v.nullable(idField), null),
  source: v.optional(v.picklist(['manual', 'import']), 'manual'),
  sortOrder: v.optional(wholeNumber, 0),
});

export const assignmentFeedbackSchema = v.object({
  ...rowFields,
  normalisedText: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.noteLength)),
  repairTypeId: v.nullable(idField),
  hits: v.optional(positiveWholeNumber, 1),
});

/** Parents come before their children. */
export const ENTITY_SCHEMAS = {
  repairType: repairTypeSchema,
  property: propertySchema,
  drawing: drawingSchema,
  plot: plotSchema,
  settlementItem: settlementItemSchema,
  assignmentFeedback: assignmentFeedbackSchema,
} as const;

export type Entity = keyof typeof ENTITY_SCHEMAS;
export const ENTITIES = Object.keys(ENTITY_SCHEMAS) as Entity[];

/** The server adds `companyId` and `createdBy` to each row that it sends. */
export type Row<E extends Entity = Entity> = v.InferOutput<(typeof ENTITY_SCHEMAS)[E]>;

export type RepairType = Row<'repairType'>;
export type Property = Row<'property'>;
export type Drawing = Row<'drawing'>;
export type Plot = Row<'plot'>;
export type SettlementItem = Row<'settlementItem'>;
export type AssignmentFeedback = Row<'assignmentFeedback'>;
