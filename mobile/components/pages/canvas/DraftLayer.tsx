import { haloColour, MARK_SIZES, toScreen, type SheetPoint } from '@repair-record/core';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Handles, pathThrough } from '@/components/pages/viewer/Handles';
import { useObservable } from '@/services/observable';
import { useCanvas } from '@/services/store/canvasStore';
import { useRepairType, useSelectedPlot } from './canvasHooks';
import type { LayerProps } from './PlotsLayer';

const round = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface OutlineProps extends Pick<LayerProps, 'markSize' | 'placement'> {
  of: { repairTypeId: string; points: readonly SheetPoint[] };
  state: 'unfinished' | 'traced' | 'dragged';
}

function Outline({ of, state, markSize, placement }: OutlineProps) {
  const type = useRepairType(of.repairTypeId);
  if (!type) return null;
  const { colour, shape } = type;
  const { strokeWidth } = MARK_SIZES[markSize];
  const vertices = of.points.map((point) => toScreen(point, placement));
  const d = pathThrough(vertices) + (shape === 'area' && state === 'dragged' ? 'Z' : '');
  return (
    <>
      <Path d={d} {...round} stroke={haloColour(colour)} strokeWidth={strokeWidth + 3} />
      <Path
        d={d}
        {...round}
        fill={shape === 'area' ? colour : 'none'}
        fillOpacity={0.15}
        stroke={colour}
        strokeWidth={strokeWidth}
        strokeDasharray={state === 'unfinished' ? [7, 6] : undefined}
      />
      {state !== 'traced' && <Handles points={vertices} />}
    </>
  );
}

/** What is being drawn or dragged, apart from the marks so that a finger repaints little. */
export function DraftLayer({ drawingId, viewport, preview: underFinger, ...look }: LayerProps) {
  const preview = useObservable(underFinger);
  const draft = useCanvas((state) => state.draft);
  const selected = useSelectedPlot(drawingId);
  if (!draft && !preview) return null;
  return (
    <Svg testID="editing" {...viewport} style={StyleSheet.absoluteFill}>
      {draft && (
        <Outline
          state="unfinished"
          of={preview?.kind === 'draft' ? { ...draft, points: preview.points } : draft}
          {...look}
        />
      )}
      {preview?.kind === 'stroke' && <Outline state="traced" of={preview.stroke} {...look} />}
      {preview?.kind === 'plot' && selected && (
        <Outline state="dragged" of={{ ...selected, points: preview.points }} {...look} />
      )}
    </Svg>
  );
}
