export {
  cellsOf,
  factorProblem,
  isNumberField,
  ITEM_FIELDS,
  itemCellsSchema,
  typedFactorField,
  type ItemCells,
  type ItemField,
} from './cells';
export type { Columns } from './columns';
export { differingCells } from './existing';
export { settlementFigures, type SettlementFigures } from './figures';
export type { Layout as PasteLayout } from './layout';
export * from './link';
export * from './outcome';
export { parseBreakdown, type Breakdown } from './parse';
export { matchText, proposeType } from './propose';
export * from './review';
