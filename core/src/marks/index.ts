export { screenBounds, symbolAnchors } from './anchors';
export * from './colour';
export { haloColour, type Hatch, type MarkLook, type ScenePath } from './inks';
export * from './legend';
export * from './metrics';
export * from './scene';
export * from './swatch';
