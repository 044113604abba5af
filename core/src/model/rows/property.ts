import * as v from 'valibot';
import { labelField, nameField, noteField } from '../fields';
import { deletableRowFields } from './shared';

export const propertySchema = v.object({
  ...deletableRowFields,
  name: nameField,
  siteLabel: v.optional(labelField, ''),
  notes: v.optional(noteField, ''),
});
