import * as v from 'valibot';
import { idField } from '../fields';
import { LIMITS } from '../limits';
import { positiveWholeNumber, rowFields } from './shared';

export const assignmentFeedbackSchema = v.object({
  ...rowFields,
  normalisedText: v.pipe(v.string(), v.nonEmpty(), v.maxLength(LIMITS.noteLength)),
  repairTypeId: v.nullable(idField),
  hits: v.optional(positiveWholeNumber, 1),
});
