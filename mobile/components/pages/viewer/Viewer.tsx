import type { Drawing, Placement, Viewport } from '@repair-record/core';
import { useImperativeHandle, useMemo, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Notice } from '@/components/common/Notice';
import { useDrawingImage } from '@/services/sync/drawingImages';
import { placeDrawing, SHEET, transformBetween } from './camera';
import { DrawingImage } from './DrawingImage';
import { ownLayer } from './ownLayer';
import { TouchSurface } from './TouchSurface';
import { useCamera, type CameraControls, type CameraOptions } from './useCamera';
import { useViewport } from './useViewport';
import { ZoomButtons } from './ZoomButtons';

/** What a layer needs to draw in register with the drawing. */
export interface Frame {
  placement: Placement;
  viewport: Viewport;
}

export type ViewerHandle = Pick<CameraControls, 'jump' | 'show' | 'current'>;

interface Props extends CameraOptions {
  drawing: Drawing;
  children: (frame: Frame) => ReactNode;
  ref?: Ref<ViewerHandle>;
}

function MeasuredViewer({
  drawing: { name, imageRef, widthPx, heightPx },
  children,
  ref,
  viewport,
  ...options
}: Props & { viewport: Viewport }) {
  const { t } = useTranslation();
  const image = useDrawingImage(imageRef);
  const size = useMemo(() => ({ ...viewport, widthPx, heightPx }), [viewport, widthPx, heightPx]);
  const { placement, controls } = useCamera(size, options);
  useImperativeHandle(ref, () => controls, [controls]);
  const { camera, room } = controls;
  const followsFingers = useAnimatedStyle(() => ({
    transform: transformBetween(SHEET, placeDrawing(camera.get(), room.get())),
  }));

  // The layers undo the sheet's transform as it stood when they were drawn. At rest the two cancel
  // out; in a gesture the layers ride along; and a redraw swaps both in one frame, with no flicker.
  return (
    <>
      <TouchSurface controls={controls} testID="viewer" aria-label={name} style={styles.surface}>
        <Animated.View testID="sheet" style={[styles.sheet, followsFingers]}>
          <View
            testID="layers"
            style={[styles.layers, viewport, { transform: transformBetween(placement, SHEET) }]}
          >
            <DrawingImage uri={image.uri} placement={placement} />
            {children({ placement, viewport })}
          </View>
        </Animated.View>
      </TouchSurface>
      {image.status === 'missing' && (
        <View style={styles.notice}>
          <Notice text={t('drawings.notDownloaded')} />
        </View>
      )}
      <ZoomButtons controls={controls} viewport={viewport} />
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
