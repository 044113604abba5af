import { useLayoutEffect, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { trackTouches, type TouchListener } from './touchTracker';

/** One gesture for the viewer's life, so that a render never interrupts a finger. */
export function useViewerTouches(listener: TouchListener) {
  const latest = useRef(listener);
  useLayoutEffect(() => {
    latest.current = listener;
  });

  // eslint-disable-next-line react-hooks/refs -- read by touches only, never while rendering.
  const [gesture] = useState(() => {
    const tracker = trackTouches(() => latest.current);
    // Pan only carries the raw touches: it lasts from the first finger down to the last one up.
    return Gesture.Pan()
      .withTestId('viewer')
      .runOnJS(true)
      .onTouchesDown((event) => tracker.down(event.changedTouches))
      .onTouchesMove((event) => tracker.move(event.changedTouches))
      .onTouchesUp((event) => tracker.up(event.changedTouches))
      .onTouchesCancelled(tracker.cancel);
  });
  return gesture;
}
