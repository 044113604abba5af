export * from './readNumber';
export * from './rounding';
export * from './settlement';
export * from './totals';
export * from './units';
export * from './scale';
