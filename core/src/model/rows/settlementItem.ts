import * as v from 'valibot';
import { decimalField, idField, labelField, nameField } from '../fields';
import { UNITS } from './repairType';
import { deletableRowFields, wholeNumber } from './shared';

export const factorField = v.pipe(
  decimalField,
  v.check((factor) => Number(factor) > 0, 'factor-not-positive'),
);

export const settlementItemSchema = v.object({
  ...deletableRowFields,
  propertyId: idField,
  item: nameField,
  spec: v.optional(labelField, ''),
  unit: v.optional(labelField, ''),
  contractQty: v.optional(v.nullable(decimalField), null),
  unitPrice: v.optional(v.nullable(decimalField), null),
  repairTypeId: v.optional(v.nullable(idField), null),
  /** Where the item's unit is not its type's: how many of its units one of the type's makes. */
  factor: v.optional(v.nullable(factorField)),
  /** The type's unit when the factor was given. Once that changes, the factor no longer holds. */
  factorPer: v.optional(v.nullable(v.picklist(UNITS))),
  source: v.optional(v.picklist(['manual', 'import']), 'manual'),
  sortOrder: v.optional(wholeNumber, 0),
});
