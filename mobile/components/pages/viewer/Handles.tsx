import type { ScreenPoint } from '@repair-record/core';
import { Path } from 'react-native-svg';
import { colours } from '@/constants/theme';

export const pathThrough = (points: readonly ScreenPoint[]): string =>
  points.map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x} ${y}`).join('');

export const HANDLE_RADIUS = 13;

/** A soft disc with a pinpoint on each vertex, which no symbol resembles. */
export function Handles({ points }: { points: readonly ScreenPoint[] }) {
  const dots = points.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  return (
    <>
      <Path
        d={dots}
        stroke={colours.selectionGlow}
        strokeWidth={2 * HANDLE_RADIUS}
        strokeLinecap="round"
      />
      <Path d={dots} stroke={colours.card} strokeWidth={8} strokeLinecap="round" />
      <Path d={dots} stroke={colours.primary} strokeWidth={5} strokeLinecap="round" />
    </>
  );
}
