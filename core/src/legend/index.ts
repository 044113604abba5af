export * from './entries';
export { companyKeyLetters, keyIndexesOnSaving } from './keyLetters';
export { shortLabels } from './shortLabels';
export { brokenAtSpace, fitsIn, type TextRoom } from './textRoom';
