import { FADED_OPACITY, STROKE_STYLE, type ScenePath } from '@repair-record/core';
import { memo } from 'react';
import type { SceneViewProps } from './SceneView';

const STYLE = { flex: 'none', pointerEvents: 'none' } as const;

const draw = ({ key, fill = 'none', ...path }: ScenePath) => (
  <path key={key} fill={fill} {...path} />
);

/** The browser's own elements, which mount several times faster than react-native-svg's. */
export const SceneView = memo(function SceneView({ scene, testID, ...size }: SceneViewProps) {
  return (
    <svg
      aria-hidden
      data-testid={testID}
      style={STYLE}
      strokeLinecap={STROKE_STYLE.cap}
      strokeLinejoin={STROKE_STYLE.join}
      strokeMiterlimit={STROKE_STYLE.mitreLimit}
      {...size}
    >
      {scene.faded.length > 0 && <g opacity={FADED_OPACITY}>{scene.faded.map(draw)}</g>}
      {scene.paths.map(draw)}
    </svg>
  );
});
