import * as v from 'valibot';
import { idField, nameField } from '../fields';
import { LIMITS } from '../limits';
import { deletableRowFields, positiveWholeNumber, wholeNumber } from './shared';

export const DRAWING_KINDS = ['elevation', 'plan'] as const;
export type DrawingKind = (typeof DRAWING_KINDS)[number];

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
