import {
  MARK_SIZES,
  createSceneBuilder,
  type MarkSize,
  type SceneInput,
} from '@repair-record/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SceneView } from './SceneView';

interface Props extends Omit<SceneInput, 'metrics'> {
  markSize: MarkSize;
}

/** The marks of a drawing. It stays the size of the viewport, which Android backs with a bitmap. */
export const MarksLayer = memo(function MarksLayer({ markSize, ...input }: Props) {
  const [buildScene] = useState(createSceneBuilder);
  const scene = buildScene({ ...input, metrics: MARK_SIZES[markSize] });
  return (
    <View aria-hidden testID="marks" style={styles.layer}>
      <SceneView scene={scene} viewport={input.viewport} />
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
});
