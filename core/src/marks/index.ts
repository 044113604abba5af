export { screenBounds, symbolAnchors } from './anchors';
export * from './canvasScenes';
export * from './colour';
export { haloColour, STROKE_STYLE, type Hatch, type MarkLook, type ScenePath } from './inks';
export * from './legend';
export * from './metrics';
export { buildScene, FADED_OPACITY, type KeyLetters, type Scene, type SceneType } from './scene';
export * from './swatch';
export type { ScenePlot, Viewport } from './tiles';
