import {
  haloColour,
  MARK_SIZES,
  toScreen,
  type ScreenPoint,
  type SheetPoint,
} from '@repair-record/core';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { MarksLayer } from '@/components/common/marks/MarksLayer';
import { Handles, pathThrough } from '@/components/pages/viewer/Handles';
import { colours } from '@/constants/theme';
import { useObservable } from '@/services/observable';
import { useCanvas } from '@/services/store/canvasStore';
import { useKeyLetters, useRepairType, useSelectedPlot } from './canvasHooks';
import type { LayerProps } from './PlotsLayer';

const round = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function Stroke({
  d,
  colour,
  width,
  dashed,
}: {
  d: string;
  colour: string;
  width: number;
  dashed?: boolean;
}) {
  return (
    <>
      <Path d={d} {...round} stroke={haloColour(colour)} strokeWidth={width + 3} />
      <Path
        d={d}
        {...round}
        stroke={colour}
        strokeWidth={width}
        strokeDasharray={dashed ? [7, 6] : undefined}
      />
    </>
  );
}

/** Four corners, which leave a selected point's symbol and colour in plain view. */
function cornersAround({ x, y }: ScreenPoint, reach: number): string {
  const corner = (across: number, down: number) =>
    `M${x + across * reach} ${y + (down * reach) / 2}v${(down * reach) / 2}h${(-across * reach) / 2}`;
  return corner(1, 1) + corner(1, -1) + corner(-1, 1) + corner(-1, -1);
}

/** The plot being drawn or edited, apart from the rest so that a finger repaints little. */
export function EditingLayer({ drawingId, markSize, placement, viewport, ...props }: LayerProps) {
  const preview = useObservable(props.preview);
  const draft = useCanvas((state) => state.draft);
  const selected = useSelectedPlot(drawingId);
  const keyLetters = useKeyLetters(drawingId);
  const stroke = preview?.kind === 'stroke' ? preview.stroke : null;
  const type = useRepairType((stroke ?? draft ?? selected)?.repairTypeId);
  if (!type) return null;

  const { strokeWidth, symbolRadius } = MARK_SIZES[markSize];
  const onScreen = (points: readonly SheetPoint[]) =>
    points.map((point) => toScreen(point, placement));
  const dragged = preview?.kind === 'stroke' ? null : preview;
  const vertices = onScreen(
    dragged?.points ?? draft?.points ?? (stroke ? [] : (selected?.points ?? [])),
  );
  const outline = pathThrough([...vertices, ...onScreen(stroke?.points ?? [])]);

  return (
    <>
      {selected && dragged?.kind === 'plot' && (
        <MarksLayer
          types={[type]}
          plots={[{ ...selected, points: dragged.points }]}
          {...{ placement, viewport, markSize, keyLetters }}
        />
      )}
      <Svg testID="editing" {...viewport} style={StyleSheet.absoluteFill}>
        {draft?.shape === 'area' && <Path d={outline} fill={type.colour} fillOpacity={0.15} />}
        {(draft ?? stroke) && (
          <Stroke d={outline} colour={type.colour} width={strokeWidth} dashed={!stroke} />
        )}
        {!draft && type.shape === 'point' ? (
          <Stroke
            d={cornersAround(vertices[0], symbolRadius + 6)}
            colour={colours.primary}
            width={2}
          />
        ) : (
          <Handles points={vertices} />
        )}
      </Svg>
    </>
  );
}
