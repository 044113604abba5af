import {
  MARK_SIZES,
  createCanvasMarks,
  type CanvasMarksInput,
  type MarkSize,
  type Tag,
} from '@repair-record/core';
import { memo, useDeferredValue, useLayoutEffect, useState, type RefObject } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SceneView } from './SceneView';

interface Props extends Omit<CanvasMarksInput, 'metrics'> {
  markSize: MarkSize;
  /** Holds the tags that were last drawn. */
  shownTags?: RefObject<readonly Tag[]>;
}

/** The marks of a drawing. It stays the size of the viewport, which Android backs with a bitmap. */
export const MarksLayer = memo(function MarksLayer({ markSize, shownTags, ...input }: Props) {
  const [marksOf] = useState(createCanvasMarks);
  // A new plot is painted first, and the tags that must give way to it follow.
  const hurried = useDeferredValue(input.plots) !== input.plots;
  const { tags, settled, fresh } = marksOf({ ...input, hurried, metrics: MARK_SIZES[markSize] });
  useLayoutEffect(() => {
    if (shownTags) shownTags.current = tags;
  }, [shownTags, tags]);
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
