import type { Drawing, Placement, ScreenPoint, Viewport } from '@repair-record/core';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Notice } from '@/components/common/Notice';
import { useDrawingImage } from '@/services/sync/drawingImages';
import { FIT, middleOf, SHEET, transformBetween, type Camera } from './camera';
import { DrawingImage } from './DrawingImage';
import { ownLayer } from './ownLayer';
import type { Drag } from './touchTracker';
import { useCamera } from './useCamera';
import { useViewerTouches } from './useViewerTouches';
import { useBrowserInput } from './useBrowserInput';
import { useViewport } from './useViewport';
import { ZoomButtons } from './ZoomButtons';

/** What a layer needs to draw in register with the drawing. */
export interface Frame {
  placement: Placement;
  viewport: Viewport;
}

export interface ViewerHandle {
  jump: (camera: Camera, shiftX?: number) => void;
  current: () => Placement;
}

interface Props {
  drawing: Drawing;
  onTap: (at: ScreenPoint, placement: Placement, long: boolean) => void;
  claimDrag: (from: ScreenPoint, placement: Placement) => Drag | null;
  children: (frame: Frame) => ReactNode;
  ref?: Ref<ViewerHandle>;
}

function MeasuredViewer({
  drawing,
  onTap,
  claimDrag,
  children,
  ref,
  viewport,
}: Props & { viewport: Viewport }) {
  const { t } = useTranslation();
  const image = useDrawingImage(drawing.imageRef);
  const { resting, placement, live, controls } = useCamera(drawing, viewport);
  const surface = useRef<View>(null);
  useImperativeHandle(ref, () => controls, [controls]);
  useBrowserInput(surface, controls);
  const gesture = useViewerTouches({
    tap: (at, long) => onTap(at, controls.current(), long),
    claimDrag: (from) => claimDrag(from, controls.current()),
    moveCamera: controls.move,
    settleCamera: controls.settle,
    restoreCamera: () => controls.follow(resting),
  });
  const followsFingers = useAnimatedStyle(() => ({
    transform: transformBetween(SHEET, live.get()),
  }));

  const zoom = (scale: number) => {
    controls.move({ from: middleOf(viewport), to: middleOf(viewport), scale });
    controls.settle();
  };

  // The layers undo the sheet's transform as it stood when they were drawn. At rest the two cancel
  // out; in a gesture the layers ride along; and a redraw swaps both in one frame, with no flicker.
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          ref={surface}
          testID="viewer"
          aria-label={drawing.name}
          collapsable={false}
          style={styles.surface}
        >
          <Animated.View testID="sheet" style={[styles.sheet, followsFingers]}>
            <View
              testID="layers"
              style={[styles.layers, viewport, { transform: transformBetween(placement, SHEET) }]}
            >
              <DrawingImage uri={image.uri} placement={placement} />
              {children({ placement, viewport })}
            </View>
          </Animated.View>
        </View>
      </GestureDetector>
      {image.status === 'missing' && (
        <View style={styles.notice}>
          <Notice text={t('drawings.notDownloaded')} />
        </View>
      )}
      <ZoomButtons onZoom={zoom} onFit={() => controls.jump(FIT)} />
    </>
  );
}

/** The zoomable drawing, with whatever a screen draws over it. */
export function Viewer(props: Props) {
  const { stage, viewport, onLayout } = useViewport();
  return (
    <View ref={stage} testID="stage" onLayout={onLayout} style={styles.surface}>
      {viewport && <MeasuredViewer {...props} viewport={viewport} />}
    </View>
  );
}

const pinned = {
  ...ownLayer,
  position: 'absolute',
  left: 0,
  top: 0,
  transformOrigin: 'left top',
  pointerEvents: 'none',
} as const;

const styles = StyleSheet.create({
  surface: { flex: 1, overflow: 'hidden' },
  sheet: { ...pinned, width: SHEET.width, height: SHEET.height },
  layers: pinned,
  notice: {
    position: 'absolute',
    top: 8,
    alignSelf: 'center',
    maxWidth: '70%',
    pointerEvents: 'none',
  },
});
