import * as v from 'valibot';
import { idField, timeField } from '../fields';
import type { SheetPoint } from '../points';

export const wholeNumber = v.pipe(v.number(), v.safeInteger());
export const positiveWholeNumber = v.pipe(wholeNumber, v.minValue(1));

const fraction = v.pipe(v.number(), v.minValue(0), v.maxValue(1));
export const sheetPoint: v.GenericSchema<SheetPoint> = v.object({ x: fraction, y: fraction });

/** About a row, not part of its content. The server fills in all but the id. */
export const rowFields = {
  id: idField,
  updatedAt: timeField,
  createdAt: v.optional(timeField),
  createdBy: v.optional(idField),
  /** When each field was last written, for those that were written after `createdAt`. */
  fieldTimes: v.optional(v.record(v.string(), timeField)),
  /** The property whose deletion took this row along. */
  deletedWith: v.optional(idField),
};
export const deletableRowFields = { ...rowFields, deleted: v.optional(v.boolean(), false) };
