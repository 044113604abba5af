import * as v from 'valibot';
import { decimalField, idField, labelField, nameField } from '../fields';
import { deletableRowFields, wholeNumber } from './shared';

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
