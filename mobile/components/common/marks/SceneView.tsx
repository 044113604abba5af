import {
  FADED_OPACITY,
  STROKE_STYLE,
  type Scene,
  type ScenePath,
  type Viewport,
} from '@repair-record/core';
import { memo } from 'react';
import Svg, { G, Path } from 'react-native-svg';

export interface SceneViewProps extends Viewport {
  scene: Scene;
  testID?: string;
}

const MarkPath = memo(function MarkPath({ fill = 'none', ...path }: Omit<ScenePath, 'key'>) {
  return <Path fill={fill} {...path} />;
});

const draw = ({ key, ...path }: ScenePath) => <MarkPath key={key} {...path} />;

/** It is hidden from screen readers, since the legend and the totals say the same in words. */
export const SceneView = memo(function SceneView({ scene, ...picture }: SceneViewProps) {
  return (
    <Svg
      aria-hidden
      pointerEvents="none"
      strokeLinecap={STROKE_STYLE.cap}
      strokeLinejoin={STROKE_STYLE.join}
      strokeMiterlimit={STROKE_STYLE.mitreLimit}
      {...picture}
    >
      {scene.faded.length > 0 && <G opacity={FADED_OPACITY}>{scene.faded.map(draw)}</G>}
      {scene.paths.map(draw)}
    </Svg>
  );
});
