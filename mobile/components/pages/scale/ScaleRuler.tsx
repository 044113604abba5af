import { toScreen, type ScreenPoint, type SheetPoint } from '@repair-record/core';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { pathThrough } from '@/components/pages/viewer/Handles';
import type { Frame } from '@/components/pages/viewer/Viewer';
import { colours } from '@/constants/theme';

const [GAP, RING, ARM] = [4, 14, 30];

/** Open in the middle, so that it never hides the mark that it is put on. */
const crosshair = ({ x, y }: ScreenPoint) =>
  [1, -1]
    .map((way) => `M${x + way * GAP} ${y}H${x + way * ARM}M${x} ${y + way * GAP}V${y + way * ARM}`)
    .join('');

interface Props extends Frame {
  points: readonly SheetPoint[];
  active: number;
}

export function ScaleRuler({ points, active, placement, viewport }: Props) {
  const ends = points.map((point) => toScreen(point, placement));
  return (
    <Svg {...viewport} style={StyleSheet.absoluteFill}>
      <Path d={pathThrough(ends)} stroke={colours.selectionGlow} strokeWidth={6} />
      <Path d={ends.map(crosshair).join('')} stroke={colours.link} strokeWidth={1.5} />
      {ends.map(({ x, y }, index) => (
        <Circle
          key={index}
          testID="scale-end"
          cx={x}
          cy={y}
          r={RING}
          fill="none"
          stroke={colours.link}
          strokeWidth={index === active ? 3 : 1}
        />
      ))}
    </Svg>
  );
}
