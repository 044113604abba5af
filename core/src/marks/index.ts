export { symbolAnchors } from './anchors';
export * from './colour';
export type { Hatch, MarkLook, ScenePath } from './inks';
export * from './legend';
export * from './metrics';
export * from './scene';
export * from './swatch';
