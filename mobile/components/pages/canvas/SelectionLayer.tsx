import { MARK_SIZES, toScreen } from '@repair-record/core';
import { useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { HANDLE_RADIUS, pathThrough } from '@/components/pages/viewer/Handles';
import { colours } from '@/constants/theme';
import { useRepairType, useSelectedPlot } from './canvasHooks';
import type { LayerProps } from './PlotsLayer';

const round = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** A glow, and a ring around each vertex. It lies under the marks, so it never covers a figure. */
export function SelectionLayer({ drawingId, markSize, placement, viewport, preview }: LayerProps) {
  const plot = useSelectedPlot(drawingId);
  const shape = useRepairType(plot?.repairTypeId)?.shape;
  const dragging = useSyncExternalStore(preview.subscribe, () => preview.get()?.kind === 'plot');
  if (!plot || dragging) return null;

  const vertices = plot.points.map((point) => toScreen(point, placement));
  const outline = pathThrough(vertices) + (shape === 'area' ? 'Z' : '');
  const dots = vertices.map(({ x, y }) => `M${x} ${y}h0.01`).join('');
  const ring = shape === 'point' ? 2 * MARK_SIZES[markSize].symbolRadius + 10 : HANDLE_RADIUS + 2;
  return (
    <Svg testID="selection" {...viewport} style={StyleSheet.absoluteFill}>
      <Path
        d={outline + dots}
        {...round}
        stroke={colours.selectionGlow}
        strokeWidth={ring + HANDLE_RADIUS}
      />
      <Path d={dots} {...round} stroke={colours.primary} strokeWidth={ring} />
      <Path d={dots} {...round} stroke={colours.card} strokeWidth={ring - 4} />
    </Svg>
  );
}
