export * from './breakdown';
export * from './geometry';
export * from './legend';
export * from './marks';
export * from './model';
export * from './paper';
export * from './quantities';
