export { pageCountOf, planSheet, type SheetPlan } from './layout';
export type { PrintedImage } from './Paper';
export { printSheet } from './sheet';
export { renderSwatch } from './swatch';
export { paperWords, type PaperWords } from './words';
