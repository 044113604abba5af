export * from './entries';
export { companyKeyLetters, keyIndexesOnSaving } from './keyLetters';
export { shortLabels } from './shortLabels';
export { fitsIn, type TextRoom } from './textRoom';
