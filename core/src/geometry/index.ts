export * from './measure';
export * from './validity';
