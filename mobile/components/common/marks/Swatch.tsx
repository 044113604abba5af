import { MARK_SIZES, swatchScene, swatchSize, type MarkLook } from '@repair-record/core';
import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneView } from './SceneView';

interface Props {
  type: MarkLook;
  keyLetter?: string | null;
}

const SIZE = swatchSize(MARK_SIZES.medium);

/** A type's mark. It is hidden from screen readers, since the row beside it says it in words. */
export const Swatch = memo(function Swatch({ type: { shape, colour, symbol }, keyLetter }: Props) {
  const scene = useMemo(
    () => swatchScene({ shape, colour, symbol }, MARK_SIZES.medium, keyLetter),
    [shape, colour, symbol, keyLetter],
  );
  return (
    <View aria-hidden testID="swatch" style={styles.swatch}>
      <SceneView scene={scene} {...SIZE} />
    </View>
  );
});

const styles = StyleSheet.create({
  swatch: { ...SIZE, pointerEvents: 'none' },
});
