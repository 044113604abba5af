import * as v from 'valibot';
import { countField, idField, noteField } from '../fields';
import { LIMITS } from '../limits';
import { SHAPES } from './repairType';
import { deletableRowFields, sheetPoint } from './shared';

export const tapedMetresField = v.pipe(
  v.number('size-out-of-range'),
  v.gtValue(0, 'size-out-of-range'),
  v.maxValue(LIMITS.tapedMetres, 'size-out-of-range'),
);

const measuredSchema = v.union([
  v.strictObject({ length: tapedMetresField }),
  v.strictObject({ width: tapedMetresField, height: tapedMetresField }),
]);

/** A size from the tape, in metres. It replaces the drawn one. */
export type Measured = v.InferOutput<typeof measuredSchema>;

export const plotSchema = v.object({
  ...deletableRowFields,
  drawingId: idField,
  repairTypeId: idField,
  // What was drawn. Three vertices alone cannot tell a line from an area if the type changes.
  shape: v.optional(v.picklist(SHAPES)),
  points: v.pipe(v.array(sheetPoint), v.maxLength(LIMITS.verticesPerPlot, 'too-many-points')),
  count: v.optional(countField, 1),
  measured: v.optional(v.nullable(measuredSchema), null),
  note: v.optional(noteField, ''),
});
