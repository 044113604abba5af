import { weakMapMemoize } from '@reduxjs/toolkit';
import {
  MARK_SIZES,
  swatchScene,
  swatchSize,
  type MarkLook,
  type MarkSymbol,
  type Shape,
} from '@repair-record/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneView } from './SceneView';

interface Props {
  type: MarkLook;
  keyLetter?: string | null;
}

const SIZE = swatchSize(MARK_SIZES.medium);

// The palette, the legend and the totals all show the same few.
const sceneOf = weakMapMemoize(
  (shape: Shape, colour: string, symbol: MarkSymbol, keyLetter: string | null) =>
    swatchScene({ shape, colour, symbol }, MARK_SIZES.medium, keyLetter),
);

/** A type's mark. It is hidden from screen readers, since the row beside it says it in words. */
export const Swatch = memo(function Swatch({ type: { shape, colour, symbol }, keyLetter }: Props) {
  const scene = sceneOf(shape, colour, symbol, keyLetter ?? null);
  return (
    <View aria-hidden testID="swatch" style={styles.swatch}>
      <SceneView scene={scene} {...SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: { ...SIZE, pointerEvents: 'none' },
});
