export {
  cellsOf,
  isNumberField,
  ITEM_FIELDS,
  itemCellsSchema,
  type ItemCells,
  type ItemField,
} from './cells';
export { parseBreakdown } from './parse';
export { proposeType } from './propose';
export * from './review';
export { settlementFigures, type SettlementFigures } from './figures';
