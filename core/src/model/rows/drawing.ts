import * as v from 'valibot';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { deletableRowFields, positiveWholeNumber, sheetPoint, wholeNumber } from './shared';

export const DRAWING_KINDS = ['elevation', 'plan'] as const;
export type DrawingKind = (typeof DRAWING_KINDS)[number];

const positiveNumber = v.pipe(v.number(), v.gtValue(0), v.finite());

const paperSchema = v.object({
  widthMm: positiveNumber,
  heightMm: positiveNumber,
  mmPerPixel: positiveNumber,
});

/** The whole PDF page that a drawing was cut from, and how much of it one pixel covers. */
export type Paper = v.InferOutput<typeof paperSchema>;

const calibrationSchema = v.union([
  v.strictObject({ points: v.strictTuple([sheetPoint, sheetPoint]), metres: positiveNumber }),
  v.strictObject({ ratio: positiveNumber }),
]);

/** How a scale was set. Quantities use `metresPerPixel` alone. */
export type Calibration = v.InferOutput<typeof calibrationSchema>;

export const drawingSchema = v.object({
  ...deletableRowFields,
  propertyId: idField,
  name: nameField,
  kind: v.picklist(DRAWING_KINDS),
  imageRef: v.pipe(v.string(), v.maxLength(LIMITS.nameLength)),
  widthPx: positiveWholeNumber,
  heightPx: positiveWholeNumber,
  sourcePage: v.optional(v.nullable(positiveWholeNumber), null),
  paper: v.optional(v.nullable(paperSchema), null),
  metresPerPixel: v.optional(
    v.nullable(v.pipe(v.number(), v.gtValue(0), v.maxValue(1_000_000))),
    null,
  ),
  calibration: v.optional(v.nullable(calibrationSchema), null),
  sortOrder: v.optional(wholeNumber, 0),
});
