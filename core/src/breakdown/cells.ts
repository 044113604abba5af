import * as v from 'valibot';
import { labelField, nameField } from '../model/fields';
import { factorField } from '../model/rows/settlementItem';
import { readNumber } from '../quantities/readNumber';

const typedNumberField = v.pipe(
  v.string(),
  v.rawTransform(({ dataset, addIssue, NEVER }) => {
    const reading = readNumber(dataset.value);
    if (!reading.problem) return reading.value;
    addIssue({ message: reading.problem });
    return NEVER;
  }),
);

export const typedFactorField = v.pipe(typedNumberField, v.nullable(factorField));

/** The cells of a settlement item, whether they are typed into its form or pasted. */
export const itemCellsSchema = v.object({
  item: nameField,
  spec: labelField,
  unit: labelField,
  contractQty: typedNumberField,
  unitPrice: typedNumberField,
});

export type ItemCells = v.InferInput<typeof itemCellsSchema>;
export type ItemValues = v.InferOutput<typeof itemCellsSchema>;
export type ItemField = keyof ItemCells;

export const ITEM_FIELDS = Object.keys(itemCellsSchema.entries) as ItemField[];

export const isNumberField = (field: ItemField): field is 'contractQty' | 'unitPrice' =>
  field === 'contractQty' || field === 'unitPrice';

export const cellsOf = ({ item, spec, unit, contractQty, unitPrice }: ItemValues): ItemCells => ({
  item,
  spec,
  unit,
  contractQty: contractQty ?? '',
  unitPrice: unitPrice ?? '',
});

/** The code of the first rule that a cell's text breaks. */
export const cellProblem = (field: ItemField, text: string): string | undefined =>
  v.safeParse(itemCellsSchema.entries[field], text).issues?.[0].message;

export const factorProblem = (text: string): string | undefined =>
  v.safeParse(typedFactorField, text).issues?.[0].message;

/** The decimal that a cell holds, or null if it is blank or holds anything else. */
export function numberIn(cell: string | undefined): string | null {
  const reading = readNumber(cell ?? '');
  return reading.problem ? null : reading.value;
}
