export * from './entries';
export { companyKeyLetters, keyIndexesOnSaving } from './keyLetters';
