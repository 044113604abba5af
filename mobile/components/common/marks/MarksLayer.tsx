import {
  MARK_SIZES,
  createCanvasSceneBuilder,
  type CanvasSceneInput,
  type MarkSize,
} from '@repair-record/core';
import { memo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SceneView } from './SceneView';

interface Props extends Omit<CanvasSceneInput, 'metrics'> {
  markSize: MarkSize;
}

/** The marks of a drawing. It stays the size of the viewport, which Android backs with a bitmap. */
export const MarksLayer = memo(function MarksLayer({ markSize, ...input }: Props) {
  const [buildScenes] = useState(createCanvasSceneBuilder);
  const { settled, fresh } = buildScenes({ ...input, metrics: MARK_SIZES[markSize] });
  const { width, height } = input.viewport;
  return (
    <View aria-hidden testID="marks" style={[styles.layer, { width, height }]}>
      {[settled, fresh].map(
        (scene, index) =>
          scene.paths.length + scene.faded.length > 0 && (
            <View key={index} style={[styles.layer, styles.ownSurface]}>
              <SceneView scene={scene} width={width} height={height} />
            </View>
          ),
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: 0, top: 0, pointerEvents: 'none' },
  // Or a browser repaints these marks under whatever changes above them.
  ownSurface: Platform.select<object>({ web: { willChange: 'transform' }, default: {} }),
});
