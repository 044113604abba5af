import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';
import {
  Gesture,
  GestureDetector,
  PointerType,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import type { TouchInput } from './touchTracker';
import type { CameraControls } from './useCamera';

export type SurfaceProps = ViewProps & { controls: CameraControls };

export function TouchSurface({ controls: { touch }, ...view }: SurfaceProps) {
  const gesture = useMemo(() => {
    const { STYLUS } = PointerType;
    const pass = (phase: TouchInput['phase']) => (event: GestureTouchEvent) => {
      'worklet';
      const pen = event.pointerType === STYLUS;
      touch({ phase, contacts: event.changedTouches, pen, time: Date.now() });
    };
    // Pan only carries the raw touches: it lasts from the first finger down to the last one up.
    return Gesture.Pan()
      .withTestId('viewer')
      .onTouchesDown(pass('down'))
      .onTouchesMove(pass('move'))
      .onTouchesUp(pass('up'))
      .onTouchesCancelled(pass('cancel'));
  }, [touch]);
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} {...view} />
    </GestureDetector>
  );
}
