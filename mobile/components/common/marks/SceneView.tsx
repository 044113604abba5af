import {
  FADED_OPACITY,
  STROKE_STYLE,
  type Hatch,
  type Scene,
  type ScenePath,
  type Viewport,
} from '@repair-record/core';
import { memo, useId } from 'react';
import Svg, { Defs, G, Path, Pattern } from 'react-native-svg';

interface Props extends Viewport {
  scene: Scene;
}

const STROKE = {
  strokeLinecap: STROKE_STYLE.cap,
  strokeLinejoin: STROKE_STYLE.join,
  strokeMiterlimit: STROKE_STYLE.mitreLimit,
};

export const SceneView = memo(function SceneView({ scene, width, height }: Props) {
  // On the web all pictures share one set of ids, and a hidden screen's hatch paints nothing.
  const scope = useId().replace(/\W/g, '');
  const draw = (path: ScenePath) => <MarkPath key={path.key} path={path} scope={scope} />;
  return (
    <Svg width={width} height={height}>
      {scene.hatches.length > 0 && (
        <Defs>
          {scene.hatches.map((hatch) => (
            <HatchPattern key={hatch.key} hatch={hatch} scope={scope} />
          ))}
        </Defs>
      )}
      {scene.faded.length > 0 && <G opacity={FADED_OPACITY}>{scene.faded.map(draw)}</G>}
      {scene.paths.map(draw)}
    </Svg>
  );
});

const MarkPath = memo(function MarkPath({ path, scope }: { path: ScenePath; scope: string }) {
  const { d, fill = 'none', hatch, stroke, strokeWidth, opacity } = path;
  return (
    <Path
      d={d}
      fill={hatch ? `url(#${scope}-${hatch})` : fill}
      {...(stroke && { stroke, strokeWidth, ...STROKE })}
      {...(opacity && { fillOpacity: opacity, strokeOpacity: opacity })}
    />
  );
});

const HatchPattern = memo(function HatchPattern({ hatch, scope }: { hatch: Hatch; scope: string }) {
  const { key, size, paths } = hatch;
  return (
    <Pattern id={`${scope}-${key}`} width={size} height={size} patternUnits="userSpaceOnUse">
      {paths.map((path) => (
        <MarkPath key={path.key} path={path} scope={scope} />
      ))}
    </Pattern>
  );
});
