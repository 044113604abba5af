export * from './measure';
export * from './validity';
export * from './trace';
export * from './hitTest';
export * from './camera';
export * from './doubtfulSize';
