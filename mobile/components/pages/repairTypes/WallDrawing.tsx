import type { Viewport } from '@repair-record/core';
import Svg, { Path } from 'react-native-svg';
import { colours } from '@/constants/theme';
import type { Bay } from './wallLayout';

const TILE = { width: 36, height: 12 };

const steps = (length: number, step: number): number[] =>
  Array.from({ length: Math.ceil(length / step) + 1 }, (_, index) => index * step);

/** Facing tiles in a running bond. */
const joints = ({ width, height }: Viewport): string =>
  steps(height, TILE.height)
    .map((y, course) => {
      const shift = (course % 2) * (TILE.width / 2);
      const perpends = steps(width, TILE.width).map((x) => `M${x + shift} ${y}v${TILE.height}`);
      return `M0 ${y}H${width}${perpends.join('')}`;
    })
    .join('');

/** A sliding window with its sill. */
function windowIn({ left, top, width, height }: Bay): string {
  const [x, y, w, h] = [left + width * 0.2, top + height * 0.22, width * 0.6, height * 0.5];
  const box = (inset: number) =>
    `M${x + inset} ${y + inset}h${w - 2 * inset}v${h - 2 * inset}H${x + inset}z`;
  return `${box(0)}${box(3)}M${x + w / 2} ${y + 3}v${h - 6}M${x - 4} ${y + h}h${w + 8}v3H${x - 4}z`;
}

/** A piece of an elevation, in line work as on a real drawing. */
export function WallDrawing({ wall, windows }: { wall: Viewport; windows: readonly Bay[] }) {
  return (
    <Svg width={wall.width} height={wall.height}>
      <Path d={joints(wall)} stroke={colours.secondaryText} strokeOpacity={0.22} fill="none" />
      <Path d={windows.map(windowIn).join('')} stroke={colours.secondaryText} fill={colours.card} />
    </Svg>
  );
}
