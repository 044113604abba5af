import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  markMetrics,
  swatchScene,
  swatchSize,
  type MarkLook,
  type MarkSymbol,
  type Shape,
} from '@repair-record/core';
import { SceneView } from './SceneView';

interface Props {
  type: MarkLook;
  keyLetter?: string | null;
}

const METRICS = markMetrics(17);
export const SWATCH_SIZE = swatchSize(METRICS);

// The palette, the legend and the totals all show the same few.
const sceneOf = weakMapMemoize(
  (shape: Shape, colour: string, symbol: MarkSymbol, keyLetter: string | null) =>
    swatchScene({ shape, colour, symbol }, METRICS, keyLetter),
);

/** A type's mark. */
export function Swatch({ type: { shape, colour, symbol }, keyLetter }: Props) {
  const scene = sceneOf(shape, colour, symbol, keyLetter ?? null);
  return <SceneView testID="swatch" scene={scene} {...SWATCH_SIZE} />;
}
