export { pageCountOf, planSheet, type SheetPlan } from './layout';
export type { PrintedImage } from './Paper';
export { printSheets } from './printSheets';
export { renderSwatch } from './swatch';
export { paperWords, type PaperWords } from './words';
