import { toScreen, type SheetPoint } from '@repair-record/core';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Handles, pathThrough } from '@/components/pages/viewer/Handles';
import type { Frame } from '@/components/pages/viewer/Viewer';
import { colours } from '@/constants/theme';

const CROSSHAIR = 30;

export function ScaleRuler({
  points,
  placement,
  viewport,
}: Frame & { points: readonly SheetPoint[] }) {
  const ends = points.map((point) => toScreen(point, placement));
  const crosshairs = ends.map(
    ({ x, y }) => `M${x - CROSSHAIR} ${y}H${x + CROSSHAIR}M${x} ${y - CROSSHAIR}V${y + CROSSHAIR}`,
  );
  const ruler = pathThrough(ends) + crosshairs.join('');
  return (
    <Svg {...viewport} style={StyleSheet.absoluteFill}>
      <Path d={ruler} fill="none" stroke={colours.card} strokeWidth={3.5} />
      <Path d={ruler} fill="none" stroke={colours.link} strokeWidth={1.5} />
      <Handles points={ends} />
    </Svg>
  );
}
