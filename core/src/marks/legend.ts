export * from '../legend';
